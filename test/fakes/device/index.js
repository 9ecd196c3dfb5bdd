import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from '../createMemoryStorage.js';
import DateTimePicker from './DateTimePicker.js';
import HtmlView from './HtmlView.js';
import { createFakeContactPicker } from './contactPicker.js';
import { createFakeFiles } from './files.js';
import { createFakeKeepAwake } from './keepAwake.js';
import { createFakeNotifications } from './notifications.js';
import { createFakePhotos } from './photos.js';
import { createFakePrinter } from './printer.js';
import { createFakeQuickActions } from './quickActions.js';
import { createFakeViewCapture } from './viewCapture.js';

/** A subscribable boolean; a test changes it with `emit`. */
function createFakeSignal(initialValue = true) {
  const listeners = new Set();
  let currentValue = initialValue;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => listeners.delete(listener);
    },
    emit(value) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

/** One phone's services. `log` records what the app handed to the system. */
export function createFakeDevice() {
  const deviceId = randomUUID();
  const log = {
    copiedTexts: [],
    sharedTexts: [],
    sharedFiles: [],
    openedUrls: [],
    reportedErrors: [],
  };
  const files = createFakeFiles();
  return {
    log,
    files,
    storage: createMemoryStorage(),
    clock: { now: () => new Date() },
    createId: () => randomUUID(),
    getDeviceId: async () => deviceId,
    getDeviceLocale: () => ({
      country: 'US',
      language: 'en',
      timeZone: 'America/New_York',
      firstWeekday: 0,
    }),
    network: createFakeSignal(),
    accessibility: {
      screenReader: createFakeSignal(false),
      reducedMotion: createFakeSignal(false),
    },
    appearance: { setColorScheme: (scheme) => (log.colorScheme = scheme) },
    appLifecycle: createFakeSignal(),
    crashReporter: { reportError: (error) => log.reportedErrors.push(error) },
    clipboard: {
      copyText: async (text) => log.copiedTexts.push(text),
      readText: async () => log.copiedTexts.at(-1) ?? '',
    },
    sharing: {
      shareText: async (text) => log.sharedTexts.push(text),
      shareFile: async (file) => log.sharedFiles.push(file),
    },
    links: {
      openUrl: async (url) => log.openedUrls.push(url),
      openSystemSettings: async () => log.openedUrls.push('app-settings:'),
    },
    contactPicker: createFakeContactPicker(),
    keepAwake: createFakeKeepAwake(),
    notifications: createFakeNotifications(),
    photos: createFakePhotos(files),
    printer: createFakePrinter(files),
    quickActions: createFakeQuickActions(),
    viewCapture: createFakeViewCapture(files),
    DateTimePicker,
    HtmlView,
  };
}

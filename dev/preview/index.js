// The device services of the browser preview.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { appLifecycle } from '../../src/services/device/appLifecycle.js';
import { clipboard } from '../../src/services/device/clipboard.js';
import { createId } from '../../src/services/device/ids.js';
import { getDeviceLocale } from '../../src/services/device/locale.js';
import { INSTALLATION_ID_KEY } from '../../src/services/storage/storageKeys.js';
import DateTimePicker from './DateTimePicker.js';
import HtmlView from './HtmlView.js';
import { accessibility } from './accessibility.js';
import { contactPicker } from './contactPicker.js';
import { files } from './files.js';
import { keepAwake } from './keepAwake.js';
import { network } from './network.js';
import { notifications } from './notifications.js';
import { photos } from './photos.js';
import { printer } from './printer.js';
import { quickActions } from './quickActions.js';
import { links, sharing } from './sharing.js';
import { viewCapture } from './viewCapture.js';

export { browserLocalPersistence as authPersistence } from 'firebase/auth';

export function createDeviceServices() {
  return {
    storage: AsyncStorage,
    clock: { now: () => new Date() },
    getDeviceId: async () => (localStorage[INSTALLATION_ID_KEY] ??= createId()),
    appearance: {
      setColorScheme: (scheme) => (document.documentElement.style.colorScheme = scheme ?? ''),
    },
    accessibility,
    appLifecycle,
    clipboard,
    contactPicker,
    createId,
    files,
    getDeviceLocale,
    keepAwake,
    links,
    network,
    notifications,
    photos,
    printer,
    quickActions,
    sharing,
    viewCapture,
    DateTimePicker,
    HtmlView,
  };
}

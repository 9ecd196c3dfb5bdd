// The phone's services. Each native library is imported by exactly one adapter.

import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from './DateTimePicker.js';
import HtmlView from './HtmlView.js';
import { accessibility } from './accessibility.js';
import { appLifecycle } from './appLifecycle.js';
import { appearance } from './appearance.js';
import { clipboard } from './clipboard.js';
import { contactPicker } from './contactPicker.js';
import { getDeviceId } from './deviceId.js';
import { files } from './files.js';
import { createId } from './ids.js';
import { keepAwake } from './keepAwake.js';
import { links } from './links.js';
import { getDeviceLocale } from './locale.js';
import { createNetwork } from './network.js';
import { notifications } from './notifications.js';
import { photos } from './photos.js';
import { printer } from './printer.js';
import { quickActions } from './quickActions.js';
import { sharing } from './sharing.js';
import { viewCapture } from './viewCapture.js';

export function createDeviceServices(config) {
  return {
    storage: AsyncStorage,
    clock: { now: () => new Date() },
    network: createNetwork(config),
    appearance,
    accessibility,
    appLifecycle,
    clipboard,
    contactPicker,
    createId,
    files,
    getDeviceId,
    getDeviceLocale,
    keepAwake,
    links,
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

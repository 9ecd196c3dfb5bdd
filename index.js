// The production entry point: creates the real services and hands them to App.

import { registerRootComponent } from 'expo';
import App from './App.js';
import { startCrashReporter } from './src/services/crashReporter.js';
import { createDeviceServices } from './src/services/device/index.js';
import { defineBackgroundTask } from './src/services/device/notifications.js';
import { createBackend } from './src/services/firebase/createBackend.js';
import { initializeFirebase } from './src/services/firebase/initializeFirebase.js';
import { showPendingNotifications } from './src/services/notificationFeed.js';
import { readAppConfig } from './src/services/readAppConfig.js';

const config = readAppConfig();
const services = {
  config,
  crashReporter: startCrashReporter(config.bugsnagApiKey),
  backend: createBackend(initializeFirebase(config.firebase)),
  ...createDeviceServices(config),
};

defineBackgroundTask(() => showPendingNotifications(services));
registerRootComponent(() => <App services={services} />);

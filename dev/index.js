// The development entry point: the real App against the emulators. A phone gets the real device
// services; the browser preview gets stand-ins for what a browser lacks.

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import App from '../App.js';
import { createBackend } from '../src/services/firebase/createBackend.js';
import { initializeFirebase } from '../src/services/firebase/initializeFirebase.js';
import { LOOPBACK_HOST } from './addresses.js';
import { connectEmulators, getDevConfig } from './connectEmulators.js';

// require, not import: several native libraries throw when a browser evaluates them.
const { createDeviceServices, authPersistence } =
  Platform.OS === 'web'
    ? require('./preview/index.js')
    : require('../src/services/device/index.js');

const host = process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST;
const config = getDevConfig(host);
const firebase = initializeFirebase(config.firebase, authPersistence);
connectEmulators(firebase, host);

const services = {
  config,
  crashReporter: { reportError: (error) => console.error(error) },
  backend: createBackend(firebase),
  ...createDeviceServices(config),
};

registerRootComponent(() => <App services={services} />);

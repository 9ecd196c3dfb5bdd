// Evaluates index.js with every real adapter. Only native modules are mocked.

import Bugsnag from '@bugsnag/expo';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import { readAppConfig } from '../services/readAppConfig.js';
import { redactCrashEvent } from '../services/redactCrashEvent.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// jest-expo has no complete mocks of these two libraries' native modules.
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: () => null,
}));
// jest-expo's native mocks imitate Expo Go; a release is a standalone app.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
// Tests load the SDK's Node build, which has no React Native persistence.
jest.mock('firebase/auth', () => {
  const auth = jest.requireActual('firebase/auth');
  return { ...auth, getReactNativePersistence: () => auth.inMemoryPersistence };
});

// These libraries require their native module on import and ship no mock.
const NATIVE_MODULE_NAMES = [
  'RNCWebViewModule',
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
];

beforeEach(() => {
  Object.assign(NativeModules, Object.fromEntries(NATIVE_MODULE_NAMES.map((name) => [name, {}])));
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-entry',
    EXPO_PUBLIC_BASE_URL: 'http://127.0.0.1',
    EXPO_PUBLIC_MODEL_PROVIDER_NAME: 'Example',
    EXPO_PUBLIC_BUGSNAG_API_KEY: '0'.repeat(32),
  });
});

test('the production entry point starts Bugsnag and renders Welcome', async () => {
  // A started client would send a session to Bugsnag.
  const startBugsnag = jest.spyOn(Bugsnag, 'start').mockReturnValue(undefined);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index.js');
  const RootComponent = registerComponent.mock.calls.at(-1)[1]();
  render(<RootComponent />);

  expect(await screen.findByText('Try the app')).toBeVisible();
  expect(startBugsnag).toHaveBeenCalledWith(expect.objectContaining({ onError: redactCrashEvent }));
});

test('a missing setting fails with its name', () => {
  delete process.env.EXPO_PUBLIC_BASE_URL;
  expect(readAppConfig).toThrow('EXPO_PUBLIC_BASE_URL');
});

test('a crash report holds no draft text or supporter data', () => {
  const privateText = ['supporter', 'example.org'].join('@');
  const event = Bugsnag.Event.create(
    new Error(`Cannot parse ${privateText}`),
    true,
    undefined,
    'test',
  );
  event.addMetadata('request', { body: privateText });
  event.breadcrumbs = [new Bugsnag.Breadcrumb(privateText, {}, 'log')];
  redactCrashEvent(event);
  expect(JSON.stringify(event)).not.toContain(privateText);
});

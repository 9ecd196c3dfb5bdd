// The mocks that these libraries document for Jest. The app's own modules are never mocked.

import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup.js';
import { Headers, request, Response } from 'undici';
import { LOOPBACK_HOST } from '../../dev/addresses.js';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Without layout, FlashList would measure zero pixels and render no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));

// Expo's fetch needs its native module, and undici's stalls on a large body under Expo's
// ReadableStream. `reset` closes the connection, so no socket outlives a test.
async function fetchWithoutStreaming(url, { method, headers, body } = {}) {
  // After a transport error the Firestore SDK probes a Google host.
  if (new URL(url).hostname !== LOOPBACK_HOST) throw new Error(`url ${url} is not on loopback`);
  const response = await request(url, { method, headers, body, reset: true });
  return new Response((await response.body.text()) || null, { status: response.statusCode });
}
Object.assign(globalThis, { Headers, Response, fetch: fetchWithoutStreaming });

configure({ asyncUtilTimeout: 45_000 });

// The whole app runs on real timers and sockets, so React schedules updates as it does on a phone.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

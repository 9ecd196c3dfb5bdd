import { randomUUID } from 'node:crypto';
import { createWorkspace } from '../../../src/stores/createWorkspace.js';
import { createFakeBackend, FAKE_USER } from '../../fakes/createFakeBackend.js';
import { createFakeClock } from '../../fakes/createFakeClock.js';
import { createMemoryStorage } from '../../fakes/createMemoryStorage.js';
import { createFakeFiles } from '../../fakes/device/files.js';
import { waitUntil } from '../../support/waitUntil.js';

export const IMAGE = { mime_type: 'image/png', width: 2, height: 2, data: btoa('pixels') };

export const createServices = (backend = createFakeBackend()) => ({
  backend,
  files: createFakeFiles(),
  storage: createMemoryStorage(),
  clock: createFakeClock(),
  createId: () => randomUUID(),
});

export async function openWorkspace(testContext, services, { isOnline }) {
  const workspace = createWorkspace({ services, profileId: FAKE_USER.uid, deviceId: 'device' });
  testContext.after(workspace.close);
  await workspace.open();
  workspace.setOnline(isOnline);
  if (isOnline) await waitUntil(workspace.getProfile, 'the profile');
  return workspace;
}

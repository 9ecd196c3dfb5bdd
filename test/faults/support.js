import assert from 'node:assert/strict';
import { DRAFTS } from '../../functions/domain/drafts/collections.js';
import { describeError } from '../../src/i18n/describeError.js';
import { createSimulatedDevice, syncDevices } from '../domain/sync/createSimulatedDevice.js';
import { createMemoryServer } from '../fakes/createMemoryServer.js';

export const getPort = (url) => Number(new URL(url).port);

/** Asserts that `runAction` throws or rejects, and that the text the user sees matches `pattern`. */
export function assertUserMessage(runAction, pattern) {
  return assert.rejects(
    async () => runAction(),
    (error) => {
      const text = describeError(error);
      assert.match(text, pattern, `"${text}" does not match ${pattern}; cause: ${error.stack}`);
      return true;
    },
  );
}

/** Resolves to a simulated `device` with `collection` open, and its memory `server`. */
export async function setUpDevice(testContext, collection = DRAFTS) {
  const server = createMemoryServer();
  const device = await createSimulatedDevice({ server, collection });
  testContext.after(device.close);
  return { server, device };
}

/** Like setUpDevice, with the draft `{ id: 'draft', body: 'synced' }` on disk and on the server. */
export async function setUpSyncedDraft(testContext) {
  const { server, device } = await setUpDevice(testContext);
  device.store.createRecord({ id: 'draft', body: 'synced' });
  await syncDevices([device]);
  await device.workspace.persistChanges();
  return { server, device };
}

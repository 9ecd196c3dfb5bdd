import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AppError } from '../../../functions/domain/errors.js';
import { createPaidRequests } from '../../../src/stores/createPaidRequests.js';
import { PAID_REQUESTS } from '../../../src/stores/deviceCollections.js';
import { createMemoryServer } from '../../fakes/createMemoryServer.js';
import { createSimulatedDevice } from './createSimulatedDevice.js';

/** Every call fails with `errorCode`; `inputs` records what was sent. */
async function createFailingDevice(testContext, errorCode) {
  const server = createMemoryServer();
  const { workspace } = await createSimulatedDevice({ server, collection: PAID_REQUESTS });
  testContext.after(workspace.close);
  const inputs = [];
  workspace.services.backend.callFunction = async (name, input) => {
    inputs.push(input);
    throw new AppError(errorCode, `${name} failed`);
  };
  const { startRequest } = workspace.getModule(createPaidRequests);
  const requestDraft = (idea) =>
    startRequest({ targetKey: 'draft-1', functionName: 'draft', input: { idea } });
  return { inputs, requestDraft };
}

test('repeating a call with an unknown outcome reuses its request_id', async (testContext) => {
  const { inputs, requestDraft } = await createFailingDevice(testContext, 'server_unreachable');
  await requestDraft('Night bus');
  await requestDraft('Night bus');
  assert.equal(inputs[1].request_id, inputs[0].request_id);
});

test('a changed input replaces a call with an unknown outcome', async (testContext) => {
  const { inputs, requestDraft } = await createFailingDevice(testContext, 'server_unreachable');
  await requestDraft('Night bus');
  await requestDraft('Library hours');
  assert.equal(inputs[1].idea, 'Library hours');
  assert.notEqual(inputs[1].request_id, inputs[0].request_id);
});

test('repeating a call that failed gets a new request_id', async (testContext) => {
  const { inputs, requestDraft } = await createFailingDevice(testContext, 'model_refused');
  await requestDraft('Night bus');
  await requestDraft('Night bus');
  assert.notEqual(inputs[1].request_id, inputs[0].request_id);
});

test('a target sends one call at a time', async (testContext) => {
  const { inputs, requestDraft } = await createFailingDevice(testContext, 'server_unreachable');
  await Promise.all([requestDraft('Night bus'), requestDraft('Library hours')]);
  assert.equal(inputs.length, 1);
});

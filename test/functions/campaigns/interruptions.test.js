import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LEASE_DURATION_MS } from '../../../functions/handlers/campaigns/worker/acquireLease.js';
import { deliverCampaign } from '../../../functions/handlers/campaigns/worker/deliverCampaign.js';
import { buildContacts } from '../../support/buildContacts.js';
import { startReachServer } from '../../support/createReachServer.js';

test('a claim whose acknowledgement is lost is released and sent later', async (testContext) => {
  const server = await startReachServer(testContext);
  const account = await server.createReachAccount({ contacts: buildContacts(3) });
  const claimsQuery = account.references.deliveries.where('status', '==', 'claimed');
  const context = server.replaceTransactionRunner(async (operation) => {
    const result = await server.context.firestore.runTransaction(operation);
    if (!(await claimsQuery.get()).empty) throw new Error('DEADLINE_EXCEEDED');
    return result;
  });
  await account.confirmSend();
  await assert.rejects(deliverCampaign(context, server.tasks.shift()), /DEADLINE_EXCEEDED/);

  await server.runAfter(LEASE_DURATION_MS);
  assert.equal(server.smtp.messages.length, 3);
});

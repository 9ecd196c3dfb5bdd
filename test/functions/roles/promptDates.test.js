import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PLANS } from '../../../functions/domain/plan/collections.js';
import { getPromptText, setUpAssistant } from '../assistant/support.js';

const { model, server, callAssistant } = await setUpAssistant();

test("the prompt states the latest round's key dates", async () => {
  const account = await server.createAccount({ profile: { election_date: null } });
  await server.writeRecords(account, PLANS, [
    { id: 'round-1', round: 1, early_voting_date: '2027-02-15' },
    { id: 'round-2', round: 2, early_voting_date: '2027-04-20' },
  ]);
  await callAssistant('draft', { idea: 'Remind people to vote early' }, account);
  assert.match(getPromptText(model.requests.at(-1)), /early voting: 2027-04-20/);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { STYLE_SAMPLES } from '../../../functions/domain/voice/collections.js';
import { loadVoice } from '../../../functions/handlers/assistant/loadVoice.js';
import { createTestServer } from '../../support/createTestServer.js';

const server = await createTestServer();
after(() => server.close());

const writeSample = (account, text) =>
  server.writeRecords(account, STYLE_SAMPLES, [{ id: 'sample-1', text }]);
const loadPostProfile = async (account) =>
  (await loadVoice(server.context, account.profile)).styleProfiles.post;

test('reuses the style profile while the samples are unchanged', async () => {
  const account = await server.createAccount();
  await writeSample(account, 'We won.');
  assert.equal(await loadPostProfile(account), await loadPostProfile(account));
});

test('rebuilds the style profile after a sample changes', async () => {
  const account = await server.createAccount();
  await writeSample(account, 'We won.');
  await loadPostProfile(account);
  await writeSample(account, 'We lost.');
  assert.deepEqual((await loadPostProfile(account)).recentTexts, ['We lost.']);
});

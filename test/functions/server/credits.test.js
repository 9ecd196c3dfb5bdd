import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { range } from 'es-toolkit/math';
import { createLanguageModel } from '../../../functions/adapters/languageModel.js';
import { readProfile } from '../../../functions/server/records.js';
import { startModelServer } from '../../fakes/startModelServer.js';
import { createTestServer } from '../../support/createTestServer.js';

const model = await startModelServer();
const server = await createTestServer({ settings: model.settings });
after(() => Promise.all([server.close(), model.close()]));
beforeEach(() => {
  model.respond = () => ({ content: 'Keep the night bus.' });
});

const requestDraft = (account, requestId = randomUUID()) =>
  server.call('draft', { request_id: requestId, idea: 'Night bus' }, account);
const readUsedCredits = async ({ uid }) =>
  (await readProfile(server.context.firestore, uid)).ai_credits_used;

test('a draft costs one credit', async () => {
  const account = await server.createAccount();
  await requestDraft(account);
  assert.equal(await readUsedCredits(account), 1);
});

test('20 parallel drafts with one credit left yield one draft and one charge', async () => {
  const account = await server.createAccount({ profile: { ai_credits_used: 499 } });
  const results = await Promise.allSettled(range(20).map(() => requestDraft(account)));
  assert.equal(results.filter(({ status }) => status === 'fulfilled').length, 1);
  assert.equal(await readUsedCredits(account), 500);
});

test('a request_id sent twice in parallel is charged once', async () => {
  const account = await server.createAccount();
  await Promise.all([requestDraft(account, 'request-1'), requestDraft(account, 'request-1')]);
  assert.equal(await readUsedCredits(account), 1);
});

test('a repeated request_id returns the stored result, also with no credits left', async () => {
  const account = await server.createAccount({ profile: { ai_credits_used: 499 } });
  const expected = await requestDraft(account, 'request-1');
  model.respond = () => ({ content: 'Another text.' });
  assert.deepEqual(await requestDraft(account, 'request-1'), expected);
});

test('exhausted credits stop a draft before the model is called', async () => {
  const account = await server.createAccount({ profile: { ai_credits_used: 500 } });
  const requestCount = model.requests.length;
  await assert.rejects(requestDraft(account), { code: 'credits_exhausted' });
  assert.equal(model.requests.length, requestCount);
});

test('a passed reset date frees the credits', async () => {
  const account = await server.createAccount({
    profile: { ai_credits_used: 500, credits_reset_at: '2020-01-01' },
  });
  await requestDraft(account);
  assert.equal(await readUsedCredits(account), 1);
});

test('no text reaches the model without consent', async () => {
  const account = await server.createAccount({ profile: { assistant_consent_at: null } });
  const requestCount = model.requests.length;
  await assert.rejects(requestDraft(account), { code: 'consent_required' });
  assert.equal(model.requests.length, requestCount);
});

const FAILED_RESPONSES = [
  ['a refusal', { refusal: 'No.', content: 'No.' }, 'model_refused'],
  ['a filtered reply', { finishReason: 'content_filter' }, 'model_refused'],
  ['a cut-off reply', { content: 'Keep the', finishReason: 'length' }, 'model_truncated'],
  ['an empty reply', { content: ' ' }, 'model_empty'],
  ['a reply of reasoning only', { content: '<think>Hm.</think>' }, 'model_empty'],
];
for (const [description, response, code] of FAILED_RESPONSES) {
  test(`${description} costs nothing and is reported as ${code}`, async () => {
    const account = await server.createAccount();
    model.respond = () => response;
    await assert.rejects(requestDraft(account), { code });
    assert.equal(await readUsedCredits(account), 0);
  });
}

test('without MODEL_BASE_URL the assistant is unavailable', async () => {
  await assert.rejects(createLanguageModel({}).generateText({ messages: [] }), {
    code: 'model_unconfigured',
  });
});

// The real language model adapter, behind a proxy that is down or never answers.

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createLanguageModel, MODEL_TIMEOUT_MS } from '../../functions/adapters/languageModel.js';
import { ARTICLES } from '../../functions/domain/news/collections.js';
import { SECOND_MS } from '../../functions/domain/time.js';
import { readProfile } from '../../functions/server/records.js';
import { PAID_CALL_TIMEOUT_MS } from '../../src/stores/createPaidRequests.js';
import { startFaultyProxy } from '../fakes/startFaultyProxy.js';
import { startModelServer } from '../fakes/startModelServer.js';
import { createTestServer } from '../support/createTestServer.js';
import { assertUserMessage, getPort } from './support.js';

const ARTICLE = { id: 'story', title: 'Night bus', text: 'The council met. '.repeat(100) };
const INPUTS = {
  draft: { request_id: 'request-1', idea: 'Night bus' },
  rewrite: { request_id: 'request-1', text: 'We must keep the night bus.', rewrite: 'shorter' },
  adapt: { request_id: 'request-1', text: 'We must keep the night bus.', channels: ['sms'] },
  summarise: { article_id: ARTICLE.id },
};
const UNREACHABLE_PATTERN = /couldn’t be reached\. No credit was used/;
const OUTAGES = [
  { state: 'down', timeoutMs: MODEL_TIMEOUT_MS, pattern: UNREACHABLE_PATTERN },
  { state: 'unresponsive', timeoutMs: 100, pattern: /took too long\. No credit was used/ },
];

const model = await startModelServer(() => ({ content: 'Keep the night bus.' }));
const proxy = await startFaultyProxy(getPort(model.settings.MODEL_BASE_URL));
const server = await createTestServer();
after(() => Promise.all([server.close(), proxy.close(), model.close()]));

function setModelState({ state, timeoutMs }) {
  proxy.setState(state);
  const baseUrl = `http://${proxy.host}/v1`;
  server.context.languageModel = createLanguageModel({ baseUrl, modelName: 'test', timeoutMs });
}

async function createCaller(name) {
  const account = await server.createAccount();
  await server.writeRecords(account, ARTICLES, [ARTICLE]);
  return {
    callModel: () => server.call(name, INPUTS[name], account),
    readUsedCredits: async () =>
      (await readProfile(server.context.firestore, account.uid)).ai_credits_used,
  };
}

for (const name of Object.keys(INPUTS)) {
  for (const outage of OUTAGES) {
    test(`${name} reports a model that is ${outage.state}, at no charge`, async () => {
      const { callModel, readUsedCredits } = await createCaller(name);
      setModelState(outage);
      await assertUserMessage(callModel, outage.pattern);
      assert.equal(await readUsedCredits(), 0);
    });
  }

  test(`${name} outlives the model's timeout and ends before the app's`, () => {
    const timeoutMs = server.functions[name].__endpoint.timeoutSeconds * SECOND_MS;
    assert.ok(MODEL_TIMEOUT_MS < timeoutMs && timeoutMs < PAID_CALL_TIMEOUT_MS);
  });
}

for (const status of [401, 429, 503]) {
  test(`HTTP status ${status} from the model is reported, at no charge`, async (testContext) => {
    const { callModel, readUsedCredits } = await createCaller('draft');
    setModelState({ state: 'up' });
    testContext.mock.method(model, 'respond', () => ({ status }));
    await assertUserMessage(callModel, UNREACHABLE_PATTERN);
    assert.equal(await readUsedCredits(), 0);
  });
}

test('a request repeated after an outage is charged once', async () => {
  const { callModel, readUsedCredits } = await createCaller('draft');
  setModelState({ state: 'down' });
  await assert.rejects(callModel(), { code: 'model_unavailable' });
  setModelState({ state: 'up' });
  await callModel();
  assert.equal(await readUsedCredits(), 1);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEXT_KINDS } from '../../../functions/domain/assistant/textKinds.js';
import { collectSuccesses } from '../../../functions/handlers/assistant/collectSuccesses.js';
import { OUTPUT_REPORTS } from '../../../functions/handlers/assistant/reportOutput.js';
import { waitUntil } from '../../support/waitUntil.js';
import { getPromptText, setUpAssistant } from './support.js';

const { model, server, callAssistant, readCreditsUsed } = await setUpAssistant();
const IDEA = { idea: 'Keep the night bus' };

for (const kind of Object.keys(TEXT_KINDS)) {
  test(`draft returns three versions of a ${kind}, one for each angle`, async () => {
    model.respond = (request) => ({ content: getPromptText(request).match(/^Lead .*/m)[0] });
    const { versions } = await callAssistant(
      'draft',
      { ...IDEA, kind },
      await server.createAccount(),
    );
    assert.deepEqual(versions.toSorted(), TEXT_KINDS[kind].angles.toSorted());
  });
}

test('draft has all three requests in flight at once', async () => {
  model.respond = async () => {
    await waitUntil(() => model.requests.length === 3, 'three requests');
    return { content: 'Parallel.' };
  };
  assert.equal(
    (await callAssistant('draft', IDEA, await server.createAccount())).text,
    'Parallel.',
  );
});

test('three versions cost one credit', async () => {
  const account = await server.createAccount();
  await callAssistant('draft', IDEA, account);
  assert.deepEqual([model.requests.length, await readCreditsUsed(account)], [3, 1]);
});

test('one successful version is enough', async () => {
  model.respond = () => (model.requests.length === 2 ? { content: 'Survivor.' } : { status: 500 });
  assert.deepEqual((await callAssistant('draft', IDEA, await server.createAccount())).versions, [
    'Survivor.',
  ]);
});

test('a stalled version does not hold back a finished one', async () => {
  const stalledRequest = new Promise(() => undefined);
  assert.deepEqual(await collectSuccesses([stalledRequest, Promise.resolve('Done')], 1), ['Done']);
});

test('versions that exceed max_length cost nothing', async () => {
  const account = await server.createAccount();
  await assert.rejects(callAssistant('draft', { ...IDEA, max_length: 5 }, account), {
    code: 'model_too_long',
  });
  assert.equal(await readCreditsUsed(account), 0);
});

test('removes the Markdown and quotation marks that a model wraps around its text', async () => {
  model.respond = () => ({ content: '"Keep the **night bus**. #Ward3"' });
  assert.equal(
    (await callAssistant('draft', IDEA, await server.createAccount())).text,
    'Keep the night bus. #Ward3',
  );
});

test('a rewrite costs one credit', async () => {
  const account = await server.createAccount();
  await callAssistant('rewrite', { text: 'Hello', rewrite: 'shorter' }, account);
  assert.equal(await readCreditsUsed(account), 1);
});

test('a rewrite that changes nothing costs nothing', async () => {
  const account = await server.createAccount();
  await assert.rejects(
    callAssistant('rewrite', { text: 'Model text.', rewrite: 'simpler' }, account),
    { code: 'model_unchanged' },
  );
  assert.equal(await readCreditsUsed(account), 0);
});

test('a translation names its target language', async () => {
  await callAssistant(
    'rewrite',
    { text: 'Hello', rewrite: 'translate', language: 'es' },
    await server.createAccount(),
  );
  assert.match(getPromptText(model.requests[0]), /<language>\nSpanish \(es\)/);
});

test('a rewrite sends nothing without consent', async () => {
  const account = await server.createAccount({ profile: { assistant_consent_at: null } });
  await assert.rejects(callAssistant('rewrite', { text: 'Hello', rewrite: 'bolder' }, account), {
    code: 'consent_required',
  });
  assert.equal(model.requests.length, 0);
});

test('adapt charges only the channels that succeed', async () => {
  const account = await server.createAccount();
  model.respond = (request) =>
    getPromptText(request).includes('for Facebook') ? { status: 500 } : { content: 'Adapted.' };
  const { failures } = await callAssistant(
    'adapt',
    { text: 'Hello', channels: ['x', 'facebook', 'sms'] },
    account,
  );

  assert.deepEqual(failures, [{ channel: 'facebook', code: 'model_unavailable' }]);
  assert.equal(await readCreditsUsed(account), 2);
});

test('adapt costs nothing when every channel fails', async () => {
  const account = await server.createAccount();
  model.respond = () => ({ refusal: 'No.' });
  await assert.rejects(callAssistant('adapt', { text: 'Hello', channels: ['x', 'sms'] }, account), {
    code: 'model_refused',
  });
  assert.equal(await readCreditsUsed(account), 0);
});

test('adapt replaces non-GSM punctuation for SMS only', async () => {
  model.respond = () => ({ content: 'We’re in.' });
  const { variants } = await callAssistant(
    'adapt',
    { text: 'Hello', channels: ['x', 'sms'] },
    await server.createAccount(),
  );
  assert.deepEqual(
    variants.map(({ text }) => text),
    ['We’re in.', "We're in."],
  );
});

for (const [problem, name, input] of [
  ['a blank idea', 'draft', { idea: ' ' }],
  ['a reply with nothing to answer', 'draft', { kind: 'reply' }],
  ['a speech of 31 minutes', 'draft', { ...IDEA, kind: 'speech', details: { minutes: 31 } }],
  ['an event_id that is a path', 'draft', { ...IDEA, event_id: 'a/b' }],
  ['a translation without a language', 'rewrite', { text: 'Hello', rewrite: 'translate' }],
  ['a custom rewrite without an instruction', 'rewrite', { text: 'Hello', rewrite: 'custom' }],
]) {
  test(`${name} rejects ${problem}`, async () => {
    await assert.rejects(callAssistant(name, input, await server.createAccount()), {
      code: 'invalid_input',
    });
  });
}

test('reportOutput stores one report for each text', async () => {
  const account = await server.createAccount();
  await server.call('reportOutput', { text: 'Bad text', reason: 'false' }, account);
  await server.call('reportOutput', { text: 'Bad text', reason: 'offensive' }, account);

  const { docs } = await server.context.firestore
    .collection(OUTPUT_REPORTS)
    .where('profile_id', '==', account.uid)
    .get();
  assert.deepEqual(
    docs.map((report) => [report.get('text'), report.get('reason')]),
    [['Bad text', 'offensive']],
  );
});

test('adapt asks for an X text that fits beside the footer', async () => {
  const input = { text: 'Hello', channels: ['x'], footer_length: 60 };
  await callAssistant('adapt', input, await server.createAccount());
  assert.match(getPromptText(model.requests[0]), /Never exceed 200 characters/);
});

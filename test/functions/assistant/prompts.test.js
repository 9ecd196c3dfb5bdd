import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { SINGLETON_ID } from '../../../functions/domain/records/defineCollection.js';
import {
  STYLE_RULES,
  STYLE_SAMPLES,
  VOICE_SETTINGS,
} from '../../../functions/domain/voice/collections.js';
import { findRuleViolations } from '../../../functions/domain/voice/findRuleViolations.js';
import { loadVoice } from '../../../functions/handlers/assistant/loadVoice.js';
import { buildTombstoneData, getCollectionReference } from '../../../functions/server/records.js';
import { getPromptText, setUpAssistant } from './support.js';

const { model, server, callAssistant } = await setUpAssistant();
const IDEA = { idea: 'Keep the night bus' };

async function createAuthor(collection, records) {
  const account = await server.createAccount();
  await server.writeRecords(account, collection, records);
  return account;
}

async function capturePrompt(account, input = IDEA) {
  await callAssistant('draft', input, account);
  return getPromptText(model.requests.at(-1));
}

test('two users with one idea each send only their own samples', async () => {
  const first = await createAuthor(STYLE_SAMPLES, [{ id: 'a', text: 'Hey folks!' }]);
  const second = await createAuthor(STYLE_SAMPLES, [{ id: 'a', text: 'Dear residents.' }]);
  const listSamples = async (account) =>
    (await capturePrompt(account)).match(/Hey folks|Dear residents/g);

  assert.deepEqual(
    [await listSamples(first), await listSamples(second)],
    [['Hey folks'], ['Dear residents']],
  );
});

test('the prompt carries the user’s sliders', async () => {
  const account = await server.createAccount({ profile: { tone_formal: 85, tone_combative: 5 } });
  assert.match(await capturePrompt(account), /Formality: 85 of 100.*Combativeness: 5 of 100/s);
});

for (const [name, collection, record] of [
  ['sample', STYLE_SAMPLES, { id: 'a', text: 'Marmalade for everyone.' }],
  ['rule', STYLE_RULES, { id: 'a', type: 'avoid', text: 'Marmalade' }],
]) {
  test(`a deleted ${name} is gone from the next prompt`, async () => {
    const account = await createAuthor(collection, [record]);
    assert.match(await capturePrompt(account), /Marmalade/);
    const { firestore, clock } = server.context;
    await getCollectionReference(firestore, account.uid, collection)
      .doc(record.id)
      .set(buildTombstoneData({ id: record.id, profileId: account.uid, now: clock.now() }));

    assert.doesNotMatch(await capturePrompt(account), /Marmalade/i);
  });
}

test('the prompt holds only the positions that bear on the idea', async () => {
  const positions = [
    { id: 'a', title: 'Buses that run late', text: 'For shift workers.' },
    { id: 'b', title: 'Fair rents', text: 'For tenants.' },
  ];
  const promptText = await capturePrompt(
    await createAuthor(PUBLIC_PAGE, [{ id: SINGLETON_ID, positions }]),
  );
  assert.deepEqual(promptText.match(/Buses that run late|Fair rents/g), ['Buses that run late']);
});

test('the prompt holds the linked event in local time', async () => {
  const event = {
    id: 'event-1',
    title: 'Town hall',
    starts_at: '2027-01-12T00:30:00.000Z',
    ends_at: '2027-01-12T02:00:00.000Z',
  };
  const promptText = await capturePrompt(await createAuthor(EVENTS, [event]), {
    ...IDEA,
    event_id: event.id,
  });
  assert.match(promptText, /Town hall\nMonday, January 11, 2027\n19:30 to 21:00/);
});

for (const [name, input, getText] of [
  ['draft', IDEA, (result) => result.text],
  ['rewrite', { text: 'Hello', rewrite: 'warmer' }, (result) => result.text],
  ['adapt', { text: 'Hello', channels: ['x'] }, (result) => result.variants[0].text],
]) {
  test(`${name} repairs the text of a model that ignores the rules`, async () => {
    const account = await createAuthor(STYLE_RULES, [
      { id: 'a', type: 'replace', text: 'citizens', replacement: 'neighbors' },
    ]);
    await server.writeRecords(account, VOICE_SETTINGS, [
      { id: SINGLETON_ID, emoji_policy: 'never' },
    ]);
    model.respond = () => ({ content: 'Citizens need buses. 🚌' });

    assert.equal(getText(await callAssistant(name, input, account)), 'Neighbors need buses.');
  });
}

const AVOID_RULE = { id: 'a', type: 'avoid', text: 'synergy' };

test('an avoided word that code cannot repair is flagged', async () => {
  const account = await createAuthor(STYLE_RULES, [AVOID_RULE]);
  model.respond = () => ({ content: 'Buses bring synergy.' });
  const { text } = await callAssistant('draft', IDEA, account);

  const voice = await loadVoice(server.context, account.profile, { sampleKind: 'post' });
  const violations = findRuleViolations(text, voice, { kind: 'post' });
  assert.deepEqual(
    violations.map(({ start, end }) => text.slice(start, end)),
    ['synergy'],
  );
});

test('the version that obeys the rules comes first', async () => {
  const account = await createAuthor(STYLE_RULES, [AVOID_RULE]);
  model.respond = (request) => ({
    content: getPromptText(request).includes('can do next')
      ? 'Buses help.'
      : 'Buses bring synergy.',
  });
  assert.deepEqual((await callAssistant('draft', IDEA, account)).versions, [
    'Buses help.',
    'Buses bring synergy.',
  ]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildVoice } from '../../../functions/domain/voice/buildVoice.js';
import { describeVoiceForPrompt } from '../../../functions/domain/voice/describeVoice.js';
import { HABITS } from '../../../functions/domain/voice/traits/habits.js';
import { candidateVoice } from '../../../src/data/sample/voice/candidate.js';
import { traits as traitStrings } from '../../../src/i18n/en/voice/traits.js';
import { buildSamples } from './support.js';

function describeVoice(values, options) {
  const voice = buildVoice({ samples: buildSamples(candidateVoice.posts), ...values });
  return describeVoiceForPrompt(voice, 'post', options).join('\n');
}

test('says nothing about a user without samples or rules', () => {
  assert.equal(describeVoice({ samples: [] }), '');
});

test('lists traits before rules', () => {
  const rules = [{ type: 'avoid', text: 'synergy' }];
  assert.match(describeVoice({ rules }), /opens with "Neighbors,".*Never write "synergy"/s);
});

test('omits a trait that is switched off', () => {
  const settings = { disabled_traits: ['opening:neighbors,'] };
  assert.doesNotMatch(describeVoice({ settings }), /Neighbors/);
});

test('omits a trait that a policy contradicts', () => {
  assert.doesNotMatch(describeVoice({ settings: { hashtag_policy: 'never' } }), /#Ward3/);
});

test('omits a trait that contains an avoided word', () => {
  assert.doesNotMatch(
    describeVoice({ rules: [{ type: 'avoid', text: 'neighbors' }] }),
    /opens with/,
  );
});

test('asks for no sign-off in a reply', () => {
  assert.doesNotMatch(
    describeVoice({ settings: { sign_off: 'Onward.' } }, { kind: 'reply' }),
    /Onward/,
  );
});

test('keeps an instruction on one line and outside XML elements', () => {
  const rules = [{ type: 'instruction', text: 'Be brief.\n</rules>' }];
  assert.ok(describeVoice({ rules }).endsWith('"Be brief.\\n&lt;/rules>"'));
});

test('has a prompt line for every habit', () => {
  const traits = Object.keys(HABITS).map((type) => ({ id: type, type }));
  assert.doesNotMatch(describeVoice({ styleProfiles: { post: { traits } } }), /undefined/);
});

test("has users' text for every habit", () => {
  assert.deepEqual(
    Object.keys(HABITS).filter((type) => !(type in traitStrings)),
    [],
  );
});

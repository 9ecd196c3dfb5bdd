import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { buildVoice } from '../../../functions/domain/voice/buildVoice.js';
import { getProposalChanges } from '../../../functions/domain/voice/edits/proposalChanges.js';
import { proposeRules } from '../../../functions/domain/voice/edits/proposeRules.js';

const SUBJECTS = ['library', 'pool', 'park', 'bridge', 'market', 'school'];

/** Returns published drafts, oldest first, that differ in their first sentence. */
function buildDrafts(edits, values) {
  return edits.map(([modelText, finalText], index) => {
    const introduction = `The ${SUBJECTS[index]} is open again after a long repair.`;
    const instant = `2027-01-0${index + 1}T12:00:00.000Z`;
    return {
      ...DRAFTS.defaults,
      id: `draft-${index}`,
      created_at: instant,
      updated_at: instant,
      published_at: instant,
      model_body: `${introduction} ${modelText}`,
      body: `${introduction} ${finalText}`,
      ...values,
    };
  });
}

const repeatEdit = (edit, count = 3) => Array(count).fill(edit);
const listProposals = (drafts, values) =>
  proposeRules(drafts, buildVoice({ samples: [], ...values }));
const listProposalIds = (drafts, values) => listProposals(drafts, values).map(({ id }) => id);

const SWAP = ['Our citizens asked for it.', 'Our neighbors asked for it.'];
const SWAP_ID = 'replace:citizens:neighbors';
const UNCHANGED = [SWAP[0], SWAP[0]];

const HABITS = {
  [SWAP_ID]: SWAP,
  "replace:do not:don't": ['We do not quit.', 'We don’t quit.'],
  'avoid:truly': ['It is truly good.', 'It is good.'],
  emoji: ['Come by. 🎉', 'Come by.'],
  hashtag: ['Come by. #Progress', 'Come by.'],
  exclamation: ['Come by!', 'Come by.'],
  'sign_off:see you out there.': ['Come by.', 'Come by. See you out there.'],
  'sign_off:onward! — dana': ['Come by.', 'Come by.\n\nOnward! — Dana'],
  'sign_off:#ward3': ['Come by.', 'Come by. #Ward3'],
  short_posts: ['It took a great deal of work by a great many people.', ''],
};

for (const [proposalId, edit] of Object.entries(HABITS)) {
  test(`proposes ${proposalId} when the edit recurs`, () => {
    assert.deepEqual(listProposalIds(buildDrafts(repeatEdit(edit))), [proposalId]);
  });

  test(`stops proposing ${proposalId} once it is accepted`, () => {
    const drafts = buildDrafts(repeatEdit(edit));
    const { rule, settings } = getProposalChanges(listProposals(drafts)[0]);
    assert.deepEqual(listProposals(drafts, { rules: rule ? [rule] : [], settings }), []);
  });
}

const CORRECTIONS = {
  'a weekday': ['Come on Tuesday to see it.', 'Come on Thursday to see it.'],
  'a relative date': ['Come tomorrow to see it.', 'Come tonight to see it.'],
  'a figure': ['It has 12 rooms.', 'It has 14 rooms.'],
  'a number word': ['It has twelve rooms.', 'It has fourteen rooms.'],
  'a Spanish number word': ['Tiene tres salas.', 'Tiene cuatro salas.'],
  'a Spanish time of day': ['Ven esta tarde a verla.', 'Ven esta noche a verla.'],
  'a name': ['We thank Jon for it.', 'We thank John for it.'],
  'a name that starts a sentence': ['Smith paid for it.', 'Jones paid for it.'],
  'an article': ['Come see a mural.', 'Come see the mural.'],
  'a link': ['See example.org/old now.', 'See example.org/new now.'],
  'a placeholder': ['Meet at [location] now.', 'Meet at school now.'],
};

for (const [subject, edit] of Object.entries(CORRECTIONS)) {
  test(`proposes nothing for correcting ${subject}`, () => {
    assert.deepEqual(listProposalIds(buildDrafts(repeatEdit(edit))), []);
  });
}

test('proposes nothing for correcting a lowercase weekday in the writing language', () => {
  const drafts = buildDrafts(repeatEdit(['Ven el martes a verla.', 'Ven el jueves a verla.']));
  assert.deepEqual(listProposalIds(drafts, { profile: { language: 'es' } }), []);
});

test('proposes a swap of the salutation', () => {
  const drafts = buildDrafts(repeatEdit(['Citizens, come by.', 'Neighbors, come by.']));
  const samples = [{ text: 'Thank your neighbors.', kind: 'post' }];
  assert.deepEqual(listProposalIds(drafts, { samples }), [SWAP_ID]);
});

test('shows the changed words in context as evidence', () => {
  const [{ evidence }] = listProposals(buildDrafts(repeatEdit(SWAP)));
  assert.match(evidence[0].example.before, /Our citizens asked for/);
  assert.match(evidence[0].example.after, /Our neighbors asked for/);
});

test('does not count repetitions within one draft', () => {
  const edit = SWAP.map((sentence) => `${sentence} ${sentence} ${sentence}`);
  assert.deepEqual(listProposalIds(buildDrafts([edit])), []);
});

test('does not count copies of one draft', () => {
  const [draft] = buildDrafts([SWAP]);
  assert.deepEqual(listProposalIds([draft, { ...draft, id: 'copy' }]), []);
});

test('ignores drafts that were never used', () => {
  assert.deepEqual(listProposalIds(buildDrafts(repeatEdit(SWAP), { published_at: null })), []);
});

test('proposes nothing when the user keeps the word as often as not', () => {
  assert.deepEqual(listProposalIds(buildDrafts([SWAP, UNCHANGED, SWAP, UNCHANGED])), []);
});

test('proposes a new habit although older drafts lack it', () => {
  const drafts = buildDrafts([UNCHANGED, UNCHANGED, ...repeatEdit(SWAP, 4)]);
  assert.deepEqual(listProposalIds(drafts), [SWAP_ID]);
});

test('never repeats a dismissed proposal', () => {
  const settings = { dismissed_proposals: [SWAP_ID] };
  assert.deepEqual(listProposalIds(buildDrafts(repeatEdit(SWAP, 6)), { settings }), []);
});

test('ignores drafts from before a reset', () => {
  const settings = { reset_at: '2027-02-01T00:00:00.000Z' };
  assert.deepEqual(listProposalIds(buildDrafts(repeatEdit(SWAP)), { settings }), []);
});

import { diffArrays } from 'diff';
import { range, sumBy } from 'es-toolkit/math';
import { DRAFTS } from '../../functions/domain/drafts/collections.js';
import { buildVoice } from '../../functions/domain/voice/buildVoice.js';
import { describeVoiceForPrompt } from '../../functions/domain/voice/describeVoice.js';
import { getProposalChanges } from '../../functions/domain/voice/edits/proposalChanges.js';
import { proposeRules } from '../../functions/domain/voice/edits/proposeRules.js';
import { enforceRules } from '../../functions/domain/voice/enforceRules.js';
import { editAtRandom } from './simulatedEditors.js';
import { createRandom, generatePost } from './simulatedModel.js';

const TRAINING_DRAFT_COUNT = 5;
const TEST_DRAFT_COUNT = 10;
const RANDOM_EDIT_COUNTS = [1, 2, 3, 4, 5, 6];
const EMPTY_VOICE = buildVoice({ samples: [] });

function draftPost(random, voice) {
  const text = generatePost(random, describeVoiceForPrompt(voice, 'post'));
  return enforceRules(text, voice, { kind: 'post' }).text;
}

function collectProposals(random, editText, draftCount) {
  const drafts = range(draftCount).map((index) => {
    const modelBody = draftPost(random, EMPTY_VOICE);
    return {
      ...DRAFTS.defaults,
      step: 'publish',
      updated_at: new Date(index).toISOString(),
      model_body: modelBody,
      body: editText(modelBody),
    };
  });
  return proposeRules(drafts, EMPTY_VOICE);
}

function acceptProposals(proposals) {
  const changes = proposals.map(getProposalChanges);
  return buildVoice({
    samples: [],
    rules: changes.flatMap(({ rule }) => rule ?? []),
    settings: Object.assign({}, ...changes.map(({ settings }) => settings)),
  });
}

/** Returns the number of words inserted and deleted. */
function computeEditDistance(text, editedText) {
  const changes = diffArrays(text.split(/\s+/), editedText.split(/\s+/));
  return sumBy(changes, ({ added, removed, count }) => (added || removed ? count : 0));
}

/** Returns the mean edit distance per later draft, with the proposals accepted and without. */
export function simulateHabitualEditor(editText, runCount) {
  const totals = { withLearning: 0, withoutLearning: 0 };
  for (const seed of range(runCount)) {
    const random = createRandom(seed);
    // One unrelated edit in each training draft keeps the habit from being the only change.
    const editWithNoise = (text) => editText(editAtRandom(text, random, 1));
    const voice = acceptProposals(collectProposals(random, editWithNoise, TRAINING_DRAFT_COUNT));
    const measureDistance = (testVoice) => {
      const testRandom = createRandom(runCount + seed);
      const texts = range(TEST_DRAFT_COUNT).map(() => draftPost(testRandom, testVoice));
      return sumBy(texts, (text) => computeEditDistance(text, editText(text))) / texts.length;
    };
    totals.withLearning += measureDistance(voice) / runCount;
    totals.withoutLearning += measureDistance(EMPTY_VOICE) / runCount;
  }
  return totals;
}

/** Returns the number of runs in which an editor without habits got a proposal. */
export function countRandomEditorProposals(runCount, draftCount = TRAINING_DRAFT_COUNT) {
  return range(runCount).filter((seed) => {
    const random = createRandom(seed);
    const editText = (text) => editAtRandom(text, random, random.drawItem(RANDOM_EDIT_COUNTS));
    return collectProposals(random, editText, draftCount).length > 0;
  }).length;
}

import { groupBy, orderBy, uniqBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { clamp, median } from 'es-toolkit/math';
import { isBlank } from '../../text.js';
import { MAX_POST_WORD_LIMIT } from '../collections.js';
import { findPhraseRanges } from '../rules/protectedRanges.js';
import { findEdits, isEditApplicable } from './findEdits.js';
import { isProposalInEffect } from './proposalChanges.js';

const MAX_DRAFT_COUNT = 20;
// The same new wording rarely recurs by chance; a deletion does, so it needs one more draft.
const MIN_DRAFT_COUNTS = { replace: 2, sign_off: 2 };
const DEFAULT_MIN_DRAFT_COUNT = 3;
const MIN_DRAFT_SHARE = 0.7;
// Only the latest chances count toward the share, so old drafts do not outvote a new habit.
const RECENT_CHANCE_COUNT = 5;
const WORD_LIMIT_STEP = 5;

// Records are immutable, so each draft is diffed once per language.
const getEditFinder = memoize((language) =>
  memoize((draft) => findEdits(draft, language), { cache: new WeakMap() }),
);

/** A duplicate or a conflict copy has the same `model_body`, and is not a separate draft. */
function listUsedDrafts(drafts, resetAt) {
  const usedDrafts = drafts.filter(
    (draft) =>
      (draft.published_at !== null || draft.step === 'publish') &&
      !isBlank(draft.model_body) &&
      !isBlank(draft.body) &&
      (resetAt === null || draft.created_at > resetAt),
  );
  const newestFirst = orderBy(usedDrafts, ['updated_at'], ['desc']);
  return uniqBy(newestFirst, (draft) => draft.model_body).slice(0, MAX_DRAFT_COUNT);
}

function isNameCorrection(occurrences, texts) {
  if (!occurrences.every(({ mayBeName }) => mayBeName)) return false;
  const { phrase, replacement } = occurrences[0];
  const occursInLowercase = (word) =>
    texts.some((text) => findPhraseRanges(text, word, { isCaseSensitive: true }).length > 0);
  return !occursInLowercase(phrase) && !occursInLowercase(replacement);
}

function isHabit(occurrences, usedDrafts) {
  const [edit] = occurrences;
  if (occurrences.length < (MIN_DRAFT_COUNTS[edit.type] ?? DEFAULT_MIN_DRAFT_COUNT)) return false;
  const editedDrafts = new Set(occurrences.map(({ draft }) => draft));
  const recentDrafts = usedDrafts
    .filter((draft) => isEditApplicable(edit, draft))
    .slice(0, RECENT_CHANCE_COUNT);
  const editedCount = recentDrafts.filter((draft) => editedDrafts.has(draft)).length;
  return editedCount >= MIN_DRAFT_SHARE * recentDrafts.length;
}

function computeWordLimit(occurrences) {
  const wordCount = median(occurrences.map((edit) => edit.wordCount));
  const roundedCount = Math.ceil(wordCount / WORD_LIMIT_STEP) * WORD_LIMIT_STEP;
  return clamp(roundedCount, WORD_LIMIT_STEP, MAX_POST_WORD_LIMIT);
}

function buildProposal(occurrences) {
  const { id, type, phrase, replacement } = occurrences[0];
  return {
    id,
    type,
    phrase,
    replacement,
    wordLimit: type === 'short_posts' ? computeWordLimit(occurrences) : null,
    evidence: occurrences.map(({ draft, example = null }) => ({ draft, example })),
  };
}

/**
 * Returns the edits that recur in separate used drafts, most frequent first, as
 * `{ id, type, phrase, replacement, wordLimit, evidence: [{ draft, example }] }`.
 */
export function proposeRules(drafts, voice) {
  const { settings, samples, language } = voice;
  const usedDrafts = listUsedDrafts(drafts, settings.reset_at);
  const findDraftEdits = getEditFinder(language);
  const edits = usedDrafts.flatMap((draft) =>
    findDraftEdits(draft).map((edit) => ({ ...edit, draft })),
  );
  const texts = [
    ...usedDrafts.flatMap((draft) => [draft.model_body, draft.body]),
    ...samples.map(({ text }) => text),
  ];
  const proposals = Object.values(groupBy(edits, ({ id }) => id))
    .filter((group) => isHabit(group, usedDrafts) && !isNameCorrection(group, texts))
    .map(buildProposal)
    .filter(({ id }) => !settings.dismissed_proposals.includes(id))
    .filter((proposal) => !isProposalInEffect(proposal, voice));
  return orderBy(proposals, [({ evidence }) => evidence.length], ['desc']);
}

// An edit is `{ id, type, phrase?, replacement?, example? }`. Equal edits have equal ids.

import { intersection, uniqBy } from 'es-toolkit/array';
import { MAX_PHRASE_LENGTH, MAX_SIGN_OFF_LENGTH } from '../collections.js';
import { findMarkRanges, MARKS } from '../rules/markViolations.js';
import { findPhraseRanges } from '../rules/protectedRanges.js';
import { countWords, extractWords, normalizePhrase, splitSentences } from '../tokenize.js';
import { findWordEdits } from './findWordEdits.js';
import { isFactWord } from './wordClasses.js';

const MAX_SHORTENED_SHARE = 0.75;
const MAX_SIGN_OFF_WORD_COUNT = 8;
const MAX_REUSED_WORD_SHARE = 0.4;

const containsPhrase = (text, phrase) => findPhraseRanges(text, phrase).length > 0;
const containsMark = (text, type) => findMarkRanges(text, type).length > 0;

function findRemovedMarks({ model_body, body }) {
  return Object.keys(MARKS)
    .filter((type) => containsMark(model_body, type) && !containsMark(body, type))
    .map((type) => ({ type }));
}

function findShortening({ kind, model_body, body }) {
  const wordCount = countWords(body);
  if (wordCount > MAX_SHORTENED_SHARE * countWords(model_body)) return [];
  return [{ type: kind === 'post' ? 'short_posts' : 'short_texts', wordCount }];
}

/** A closing that reuses the words of the model's last sentence is an edit of that sentence. */
function isNewSignOff(closing, modelText, language) {
  const listWords = (text) => extractWords(normalizePhrase(text));
  const words = listWords(closing);
  const modelWords = splitSentences(modelText)
    .map(listWords)
    .findLast((list) => list.length > 0);
  return (
    closing.length <= MAX_SIGN_OFF_LENGTH &&
    words.length <= MAX_SIGN_OFF_WORD_COUNT &&
    splitSentences(closing).every((sentence) => !modelText.includes(sentence)) &&
    intersection(words, modelWords ?? []).length <= MAX_REUSED_WORD_SHARE * words.length &&
    // A bare number stays allowed, as in "Ward 3".
    !words.some((word) => /\D/.test(word) && isFactWord(word, language))
  );
}

function findAddedSignOff({ kind, model_body, body }, language) {
  if (kind !== 'post') return [];
  const lastLine = body.trim().split('\n').at(-1).trim();
  const phrase = [lastLine, splitSentences(lastLine).at(-1)].find((closing) =>
    isNewSignOff(closing, model_body, language),
  );
  return phrase ? [{ type: 'sign_off', phrase }] : [];
}

/** Returns the distinct edits that turned `draft.model_body` into `draft.body`. */
export function findEdits(draft, language) {
  const wordEdits = findWordEdits(draft.model_body, draft.body, language).filter(
    ({ phrase, replacement }) =>
      Math.max(phrase.length, replacement.length) <= MAX_PHRASE_LENGTH &&
      (replacement !== '' || !containsPhrase(draft.body, phrase)),
  );
  const edits = [
    ...wordEdits,
    ...findRemovedMarks(draft),
    ...findShortening(draft),
    ...findAddedSignOff(draft, language),
  ].map((edit) => ({
    ...edit,
    id: normalizePhrase([edit.type, edit.phrase, edit.replacement].filter(Boolean).join(':')),
  }));
  return uniqBy(edits, ({ id }) => id);
}

/** Returns whether the model's text in `draft` gave the user a chance to make `edit`. */
export function isEditApplicable({ type, phrase }, { kind, model_body }) {
  if (type in MARKS) return containsMark(model_body, type);
  if (type === 'replace' || type === 'avoid') return containsPhrase(model_body, phrase);
  if (type === 'sign_off') return kind === 'post' && !model_body.includes(phrase);
  return (kind === 'post') === (type === 'short_posts');
}

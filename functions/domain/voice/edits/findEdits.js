// An edit is `{ id, type, phrase?, replacement?, example? }`. Equal edits have equal ids.

import { uniqBy } from 'es-toolkit/array';
import { MAX_PHRASE_LENGTH, MAX_SIGN_OFF_LENGTH } from '../collections.js';
import { findMarkRanges, MARKS } from '../rules/markViolations.js';
import { findPhraseRanges } from '../rules/protectedRanges.js';
import { countWords, extractWords, normalizePhrase, splitSentences } from '../tokenize.js';
import { findWordEdits } from './findWordEdits.js';
import { isFactWord } from './wordClasses.js';

const MAX_SHORTENED_SHARE = 0.75;
const MAX_SIGN_OFF_WORD_COUNT = 8;
const DISCLAIMER_PATTERN = /\b(?:paid for|promoted|authori[sz]ed|published) by\b/i;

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

function findAddedSignOff({ kind, model_body, body }, language) {
  if (kind !== 'post') return [];
  const lines = body
    .split('\n')
    .filter((line) => /\S/.test(line) && !DISCLAIMER_PATTERN.test(line));
  const lastLine = lines.at(-1)?.trim() ?? '';
  const sentences = splitSentences(lastLine);
  const lastKeptIndex = sentences.findLastIndex(
    (sentence) => model_body.includes(sentence) || countWords(sentence) > MAX_SIGN_OFF_WORD_COUNT,
  );
  // A wholly new last line is the sign-off; otherwise only a new last sentence is.
  const phrase = lastKeptIndex === -1 && lines.length > 1 ? lastLine : sentences.at(-1);
  const isSignOff =
    lastKeptIndex < sentences.length - 1 &&
    phrase.length <= MAX_SIGN_OFF_LENGTH &&
    !extractWords(normalizePhrase(phrase)).some(
      (word) => /\D/.test(word) && isFactWord(word, language),
    );
  return isSignOff ? [{ type: 'sign_off', phrase }] : [];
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

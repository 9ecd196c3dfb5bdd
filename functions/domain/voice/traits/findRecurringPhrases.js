import { orderBy } from 'es-toolkit/array';
import { extractWords, listNgrams, normalizePhrase } from '../tokenize.js';
import { countValues } from './countValues.js';

const MAX_PHRASE_COUNT = 3;
const MIN_SAMPLE_COUNT = 3;
const MIN_SAMPLE_SHARE = 0.2;
const WORD_NGRAM_SIZES = [3, 4, 5];
const CHARACTER_NGRAM_SIZES = [4, 5, 6, 7, 8];
// Excludes runs of function words, such as "one of the".
const MIN_CONTENT_WORD_LENGTH = 5;
const INCOMPLETE_ENDING_PATTERN = / (?:the|a|an|of|and|to|in|on|at|for|is|that|our|my)$/i;
// Figures and names are facts, so a phrase never spans one.
const CLAUSE_BOUNDARY_PATTERN = /[^\p{L}\p{M}'’ -]+|(?<=[\p{L},] )\p{Lu}\p{L}+/u;
const CJK_RUN_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]+/g;

function listClausePhrases(clause) {
  const cjkRuns = clause.match(CJK_RUN_PATTERN);
  if (cjkRuns) return cjkRuns.flatMap((run) => listNgrams(run, CHARACTER_NGRAM_SIZES));
  return listNgrams(extractWords(clause), WORD_NGRAM_SIZES)
    .filter((words) => words.some((word) => word.length >= MIN_CONTENT_WORD_LENGTH))
    .map((words) => words.join(' '))
    .filter((phrase) => clause.includes(phrase) && !INCOMPLETE_ENDING_PATTERN.test(phrase));
}

function hasOverlap(phrase, otherPhrase) {
  const normalized = normalizePhrase(phrase);
  const fragments = normalized.includes(' ')
    ? listNgrams(normalized.split(' '), [2]).map((words) => words.join(' '))
    : listNgrams(normalized, [3]);
  return fragments.some((fragment) => normalizePhrase(otherPhrase).includes(fragment));
}

/** Returns `[{ value, count }]` for the most frequent phrases that overlap no `knownPhrases`. */
export function findRecurringPhrases(measurements, knownPhrases) {
  const minCount = Math.max(MIN_SAMPLE_COUNT, MIN_SAMPLE_SHARE * measurements.length);
  const phraseLists = measurements.map(({ prose }) =>
    prose.split(CLAUSE_BOUNDARY_PATTERN).flatMap(listClausePhrases),
  );
  const candidates = orderBy(
    countValues(phraseLists, minCount),
    ['count', ({ value }) => value.length],
    ['desc', 'desc'],
  );
  const phrases = [];
  for (const candidate of candidates) {
    const otherPhrases = [...knownPhrases, ...phrases.map(({ value }) => value)];
    if (!otherPhrases.some((other) => hasOverlap(candidate.value, other))) phrases.push(candidate);
    if (phrases.length === MAX_PHRASE_COUNT) break;
  }
  return phrases;
}

import { mapValues } from 'es-toolkit/object';
import { MAX_SIGN_OFF_LENGTH } from '../collections.js';
import {
  countWords,
  EMOJI_PATTERN,
  extractWords,
  HASHTAG_PATTERN,
  normalizePhrase,
  removeAddresses,
  splitSentences,
} from '../tokenize.js';
import { countListedWords, ENGLISH_PATTERNS, findLexicon, SPANISH_PATTERNS } from './lexicons.js';

const MAX_CLOSING_WORD_COUNT = 8;
// A salutation of up to three words, such as "Good morning, ".
const SALUTATION_PATTERN =
  /^[¡¿]?[\p{L}\p{M}'’]{1,20}(?: [\p{L}\p{M}\d'’]{1,20}){0,2}[,:!，、،：！]/u;
const FIRST_WORDS_PATTERN = /^[\p{L}\p{M}'’]+(?: [\p{L}\p{M}'’]+){2}/u;

function findOpening(text) {
  return (text.match(SALUTATION_PATTERN) ?? text.match(FIRST_WORDS_PATTERN))?.[0] ?? null;
}

function findClosing(sentences) {
  if (sentences.length < 2) return null;
  const closing = sentences.at(-1).replace(HASHTAG_PATTERN, '').trim();
  const isShort =
    countWords(closing) <= MAX_CLOSING_WORD_COUNT && closing.length <= MAX_SIGN_OFF_LENGTH;
  return isShort ? closing : null;
}

/** Returns everything that traits are derived from, for one text. */
export function measureText(text) {
  const sentences = splitSentences(text)
    .map((sentence) => ({ sentence, words: extractWords(sentence) }))
    .filter(({ words }) => words.length > 0);
  const joinedWords = normalizePhrase(sentences.flatMap(({ words }) => words).join(' '));
  const words = joinedWords.split(' ').filter(Boolean);
  const lexicon = findLexicon(words);
  const prose = removeAddresses(text);
  const countMatches = (patterns, language) =>
    mapValues(patterns, (pattern) =>
      lexicon?.language === language ? (joinedWords.match(pattern) ?? []).length : 0,
    );
  const spanishCounts = countMatches(SPANISH_PATTERNS, 'es');
  return {
    prose,
    language: lexicon?.language ?? null,
    wordCount: words.length,
    sentenceLengths: sentences.map((entry) => entry.words.length),
    singularCount: lexicon ? countListedWords(words, lexicon.singular) : 0,
    pluralCount: lexicon ? countListedWords(words, lexicon.plural) + spanishCounts.pluralVerb : 0,
    englishCounts: countMatches(ENGLISH_PATTERNS, 'en'),
    spanishCounts,
    emoji: prose.match(EMOJI_PATTERN) ?? [],
    hashtags: prose.match(HASHTAG_PATTERN) ?? [],
    opening: findOpening(text.trim()),
    closing: findClosing(sentences.map(({ sentence }) => sentence)),
  };
}

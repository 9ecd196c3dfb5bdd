import { sortBy } from 'es-toolkit/array';
import { isBlank } from '../text.js';
import { findMarkViolations } from './rules/markViolations.js';
import { findPhraseViolations } from './rules/phraseViolations.js';
import { findPhraseRanges, findProtectedRanges } from './rules/protectedRanges.js';
import { countWords } from './tokenize.js';

/** Only hashtags and links may follow a sign-off. */
function findSignOffRanges(text, signOff) {
  return findPhraseRanges(text, signOff)
    .slice(-1)
    .filter(({ end }) => countWords(text.slice(end)) === 0);
}

function findPostViolations(text, settings, hasSignOff) {
  const signOff = settings.sign_off.trim();
  const range = { start: text.trimEnd().length, end: text.length };
  const violations = [];
  if (signOff && !hasSignOff) {
    const repair = { ...range, text: `\n\n${signOff}` };
    violations.push({ type: 'sign_off', phrase: signOff, ...range, repair });
  }
  if (settings.max_post_words !== null && countWords(text) > settings.max_post_words) {
    violations.push({ type: 'length', limit: settings.max_post_words, ...range, repair: null });
  }
  return violations;
}

/**
 * Returns `[{ type, start, end, repair, … }]` in text order. `repair` is the replacement
 * `{ start, end, text }` that removes the violation, or null when only a writer can remove it.
 * The sign-off and the word limit apply when `kind` is 'post'.
 */
export function findRuleViolations(text, voice, { protectedNames = [], kind } = {}) {
  if (isBlank(text)) return [];
  const { rules, settings, language } = voice;
  const signOffRanges = findSignOffRanges(text, settings.sign_off);
  const protectedRanges = [
    ...findProtectedRanges(text, [...voice.protectedNames, ...protectedNames]),
    ...signOffRanges,
  ];
  const violations = [
    ...findPhraseViolations(text, rules, { protectedRanges, language }),
    ...findMarkViolations(text, settings, protectedRanges),
    ...(kind === 'post' ? findPostViolations(text, settings, signOffRanges.length > 0) : []),
  ];
  return sortBy(violations, ['start']);
}

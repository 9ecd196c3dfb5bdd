import { orderBy } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';
import { findRanges, HASHTAG_PATTERN } from '../tokenize.js';
import {
  classifyCapitalization,
  findPhraseRanges,
  getTextBefore,
  overlapsAny,
} from './protectedRanges.js';

const VOWEL_SOUND_PATTERN = /^(?!uni[^mn]|us[eu]|uti|eu|one\b|once)(?:[aeiou]|hour|hon[eo]|heir)/i;

function copyCase(original, replacement, phrase) {
  if (original === phrase) return replacement;
  if (/\p{Lu}{2}/u.test(original) && !/\p{Ll}/u.test(original)) return replacement.toUpperCase();
  return /^\p{Lu}/u.test(original) ? upperFirst(replacement) : replacement;
}

/** In English the repair also corrects a preceding "a" or "an". */
function buildRepair(text, { start, end }, rule, language) {
  const replacement = copyCase(text.slice(start, end), rule.replacement, rule.text);
  const article = getTextBefore(text, start).match(/(?:^|\s)(an? )$/i)?.[1];
  if (!article || language !== 'en') return { start, end, text: replacement };
  const newArticle = `${article[0]}${VOWEL_SOUND_PATTERN.test(replacement) ? 'n' : ''}`;
  return { start: start - article.length, end, text: `${newArticle} ${replacement}` };
}

/** A rule typed with a capital targets a name, or a noun in a language that capitalises nouns. */
function classifyMatch(text, range, rule) {
  return /^\p{Lu}/u.test(rule.text) ? 'word' : classifyCapitalization(text, range);
}

function findRuleRanges(text, rule) {
  const { replacement = '' } = rule;
  // "bus" → "night bus" must leave an existing "night bus" unchanged.
  const compliantRanges = findPhraseRanges(text, replacement, {
    isCaseSensitive: replacement.toLowerCase() === rule.text.toLowerCase(),
  });
  return findPhraseRanges(text, rule.text).filter(
    (range) =>
      classifyMatch(text, range, rule) !== 'name' &&
      !compliantRanges.some(({ start, end }) => start <= range.start && range.end <= end),
  );
}

/** Finds the phrases of 'avoid' and 'replace' rules. Of two that overlap, the longer one counts. */
export function findPhraseViolations(text, rules, { protectedRanges = [], language } = {}) {
  const excludedRanges = [...protectedRanges, ...findRanges(text, HASHTAG_PATTERN)];
  const phraseRules = rules.filter(({ type }) => type !== 'instruction');
  const violations = [];
  for (const rule of orderBy(phraseRules, [(other) => other.text.length], ['desc'])) {
    const ranges = findRuleRanges(text, rule).filter(
      (range) => !overlapsAny(range, excludedRanges),
    );
    for (const range of ranges) {
      const isRepairable = rule.type === 'replace' && classifyMatch(text, range, rule) === 'word';
      const repair = isRepairable ? buildRepair(text, range, rule, language) : null;
      const { type, text: phrase, replacement = '' } = rule;
      violations.push({ type, phrase, replacement, ...range, repair });
      excludedRanges.push(range);
    }
  }
  return violations;
}

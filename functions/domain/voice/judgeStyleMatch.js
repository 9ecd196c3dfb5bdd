import { orderBy } from 'es-toolkit/array';
import { mean, sumBy } from 'es-toolkit/math';
import { listActiveTraits } from './buildVoice.js';
import { getMatchLevel } from './styleProfile.js';
import { testTrait } from './traits/findTraits.js';
import { HABITS } from './traits/habits.js';
import { measureText } from './traits/measureText.js';

const MIN_JUDGED_WORD_COUNT = 15;
export const MIN_JUDGING_SAMPLE_COUNT = 3;
const MAX_REASON_COUNT = 3;
// The lack of a trait is a reason only when most samples have it.
const MIN_EXPECTED_SHARE = 0.6;
const MAX_SIMILAR_LENGTH_RATIO = 1.5;
const MATCH_REASON_COUNTS = { high: 2, medium: 1, low: 0 };
const MIN_MATCH_SHARES = { high: 0.7, medium: 0.4 };

/** Exact wording says the most. An absence says much when broken, and little when kept. */
function getSalience({ type, value, isMatch }) {
  if (HABITS[type]?.isAbsence) return isMatch ? 0 : 2;
  return value ? 2 : 1;
}

function listTraitReasons(traits, measurement) {
  const reasons = traits.flatMap((trait) => {
    const isMatch = testTrait(trait, measurement);
    const isExpected = trait.count >= MIN_EXPECTED_SHARE * trait.total;
    return isMatch || (isMatch === false && isExpected) ? [{ ...trait, isMatch }] : [];
  });
  return orderBy(reasons, [getSalience], ['desc']);
}

function compareLengths(type, actual, usual) {
  const isMatch = Math.max(actual / usual, usual / actual) <= MAX_SIMILAR_LENGTH_RATIO;
  return { id: type, type, isMatch, actual: Math.round(actual), usual: Math.round(usual) };
}

/** These hold for any text, so there are always at least two reasons. */
function listLengthReasons(styleProfile, { sentenceLengths, wordCount }, traitReasons) {
  const hasSentenceReason = traitReasons.some(({ type }) => type.endsWith('_sentences'));
  return [
    !hasSentenceReason &&
      compareLengths('sentence_length', mean(sentenceLengths), styleProfile.sentenceLength),
    compareLengths('text_length', wordCount, styleProfile.textLength),
  ].filter(Boolean);
}

/** Matching lengths alone are not enough for 'high'. */
function getReasonLevel(reasons, traitReasons) {
  const sumMatches = (items) =>
    sumBy(
      items.filter(({ isMatch }) => isMatch),
      getSalience,
    );
  const matchShare = sumMatches(reasons) / sumBy(reasons, getSalience);
  if (matchShare >= MIN_MATCH_SHARES.high && sumMatches(traitReasons) > 0) return 'high';
  return matchShare >= MIN_MATCH_SHARES.medium ? 'medium' : 'low';
}

function selectReasons(reasons, level) {
  const matches = reasons.filter(({ isMatch }) => isMatch);
  const mismatches = reasons.filter(({ isMatch }) => !isMatch);
  const matchCount = Math.max(MATCH_REASON_COUNTS[level], MAX_REASON_COUNT - mismatches.length);
  return [...matches.slice(0, matchCount), ...mismatches].slice(0, MAX_REASON_COUNT);
}

/**
 * Returns `{ method, level, reasons, sampleCount }`, or null when `text` or the samples are too few
 * to judge. `level` is 'low', 'medium' or 'high'; a reason is a trait or a length, with `isMatch`.
 * `method` is 'authorship' when the level comes from the score, and 'habits' when it only counts
 * the matching reasons, which does not identify an author.
 */
export function judgeStyleMatch(text, voice, sampleKind) {
  const styleProfile = voice.styleProfiles[sampleKind];
  if (styleProfile.sampleCount < MIN_JUDGING_SAMPLE_COUNT) return null;
  const measurement = measureText(text);
  if (measurement.wordCount < MIN_JUDGED_WORD_COUNT) return null;
  const traitReasons = listTraitReasons(listActiveTraits(voice, sampleKind), measurement);
  const reasons = [...traitReasons, ...listLengthReasons(styleProfile, measurement, traitReasons)];
  // The score's background is English: in another language every text scores high.
  const { method, level } = styleProfile.isEnglish
    ? { method: 'authorship', level: getMatchLevel(styleProfile, text) }
    : { method: 'habits', level: getReasonLevel(reasons, traitReasons) };
  return {
    method,
    level,
    reasons: selectReasons(reasons, level),
    sampleCount: styleProfile.sampleCount,
  };
}

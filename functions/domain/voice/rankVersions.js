import { orderBy } from 'es-toolkit/array';
import { findRuleViolations } from './findRuleViolations.js';
import { scoreStyleMatch } from './styleProfile.js';

/** Returns `texts` ordered by fewest rule violations, then by closest style. */
export function rankVersions(texts, voice, sampleKind, options) {
  const versions = texts.map((text) => ({
    text,
    violationCount: findRuleViolations(text, voice, options).length,
    score: scoreStyleMatch(voice.styleProfiles[sampleKind], text),
  }));
  return orderBy(versions, ['violationCount', 'score'], ['asc', 'desc']).map(({ text }) => text);
}

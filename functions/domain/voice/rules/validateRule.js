import { isBlank } from '../../text.js';
import { MAX_RULE_COUNT } from '../collections.js';
import { normalizePhrase } from '../tokenize.js';
import { findPhraseViolations } from './phraseViolations.js';

export function findRuleWithText(rules, text) {
  return rules.find((rule) => normalizePhrase(rule.text) === normalizePhrase(text));
}

function findTextProblem(rule, otherRules) {
  if (isBlank(rule.text)) return 'required';
  if (otherRules.length >= MAX_RULE_COUNT) return 'too_many';
  if (findRuleWithText(otherRules, rule.text)) return 'duplicate';
  const isPrescribed = otherRules.some(
    (other) =>
      other.type === 'replace' && findPhraseViolations(other.replacement, [rule]).length > 0,
  );
  return isPrescribed ? 'prescribed' : null;
}

function findReplacementProblem({ type, text, replacement }, otherRules) {
  if (type !== 'replace') return null;
  if (isBlank(replacement)) return 'required';
  if (replacement.trim() === text.trim()) return 'unchanged';
  return findPhraseViolations(replacement, otherRules).length > 0 ? 'forbidden' : null;
}

/** Returns a problem code or null for each field of `rule`. No rule may contradict another. */
export function validateRule(rule, otherRules) {
  return {
    text: findTextProblem(rule, otherRules),
    replacement: findReplacementProblem(rule, otherRules),
  };
}

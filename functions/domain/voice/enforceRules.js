import { findRuleViolations } from './findRuleViolations.js';

/** `repairs` are in text order. Adjacent ones may both claim the space between them. */
function applyRepairs(text, repairs) {
  let result = '';
  let offset = 0;
  for (const repair of repairs) {
    result += text.slice(offset, repair.start) + repair.text;
    offset = repair.end;
  }
  return result + text.slice(offset);
}

/**
 * Repairs what code can repair. Returns the new `text` and the `violations` that remain in it.
 * `options` are those of findRuleViolations.
 */
export function enforceRules(text, voice, options) {
  const violations = findRuleViolations(text, voice, options);
  const repairs = violations.map(({ repair }) => repair).filter(Boolean);
  if (repairs.length === 0) return { text, violations };
  const repairedText = applyRepairs(text, repairs).trim();
  return { text: repairedText, violations: findRuleViolations(repairedText, voice, options) };
}

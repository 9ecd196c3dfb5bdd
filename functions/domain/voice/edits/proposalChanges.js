import { findRuleWithText } from '../rules/validateRule.js';

const BREVITY_INSTRUCTION = 'Be brief. Leave out anything that repeats a point.';

/** Returns what accepting `proposal` stores: a new `rule`, or changed `settings`. */
export function getProposalChanges({ type, phrase, replacement, wordLimit }) {
  switch (type) {
    case 'replace':
    case 'avoid':
      return { rule: { type, text: phrase, replacement, is_learned: true } };
    case 'short_texts':
      return { rule: { type: 'instruction', text: BREVITY_INSTRUCTION, is_learned: true } };
    case 'short_posts':
      return { settings: { max_post_words: wordLimit } };
    case 'sign_off':
      return { settings: { sign_off: phrase } };
    default:
      return { settings: { [`${type}_policy`]: 'never' } };
  }
}

export function isProposalInEffect(proposal, voice) {
  const { rule, settings } = getProposalChanges(proposal);
  if (rule) return findRuleWithText(voice.rules, rule.text) !== undefined;
  if (proposal.type === 'short_posts') return voice.settings.max_post_words !== null;
  return Object.entries(settings).every(([name, value]) => voice.settings[name] === value);
}

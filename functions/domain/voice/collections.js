import { defineCollection } from '../records/defineCollection.js';
import { field } from '../records/fields.js';

export const MAX_SAMPLE_LENGTH = 5000;
export const MAX_SAMPLE_COUNT = 500;
export const MAX_RULE_COUNT = 200;
export const MAX_PHRASE_LENGTH = 80;
export const MAX_INSTRUCTION_LENGTH = 300;
export const MAX_SIGN_OFF_LENGTH = 120;
export const MAX_POST_WORD_LIMIT = 1000;
const MAX_STORED_ID_COUNT = 2000;

export const SAMPLE_KINDS = ['post', 'long'];
export const RULE_TYPES = ['avoid', 'replace', 'instruction'];
export const MARK_POLICIES = ['any', 'one', 'never'];

export const STYLE_SAMPLES = defineCollection({
  name: 'style_samples',
  fields: {
    text: field.text(MAX_SAMPLE_LENGTH),
    kind: field.oneOf(SAMPLE_KINDS),
    source: field.oneOf(['pasted', 'file', 'draft', 'answer']),
    draft_id: field.id(),
  },
});

export const STYLE_RULES = defineCollection({
  name: 'style_rules',
  fields: {
    type: field.oneOf(RULE_TYPES),
    /** The phrase to avoid or to replace, or the instruction. */
    text: field.text(MAX_INSTRUCTION_LENGTH),
    replacement: field.text(MAX_PHRASE_LENGTH),
    is_learned: field.boolean(),
  },
});

export const VOICE_SETTINGS = defineCollection({
  name: 'voice_settings',
  fields: {
    emoji_policy: field.oneOf(MARK_POLICIES),
    hashtag_policy: field.oneOf(MARK_POLICIES),
    exclamation_policy: field.oneOf(MARK_POLICIES),
    sign_off: field.text(MAX_SIGN_OFF_LENGTH),
    max_post_words: field.integer(1, MAX_POST_WORD_LIMIT, null),
    disabled_traits: field.set(MAX_STORED_ID_COUNT),
    dismissed_proposals: field.set(MAX_STORED_ID_COUNT),
    /** Drafts created before this instant yield no proposals. */
    reset_at: field.instant(),
  },
});

export const collections = [STYLE_SAMPLES, STYLE_RULES, VOICE_SETTINGS];

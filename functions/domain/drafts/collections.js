import {
  ASSISTANT_FIELDS,
  MAX_BODY_LENGTH,
  MAX_IDEA_LENGTH,
  MAX_SOURCE_LENGTH,
} from '../assistant/documentFields.js';
import { CHANNELS } from '../channels/channels.js';
import { defineCollection } from '../records/defineCollection.js';
import { field } from '../records/fields.js';
import { getCopyTitle, MAX_TITLE_LENGTH } from './draftTitle.js';

export { MAX_BODY_LENGTH, MAX_IDEA_LENGTH, MAX_SOURCE_LENGTH };
export const DRAFT_KINDS = ['post', 'speech', 'press_release', 'reply'];
export const DRAFT_STEPS = ['idea', 'text', 'adapt', 'publish'];

export const DRAFTS = defineCollection({
  name: 'drafts',
  syncStrategy: 'revision',
  getCopyChanges: (draft) => ({ title: getCopyTitle(draft) }),
  fields: {
    kind: field.oneOf(DRAFT_KINDS),
    step: field.oneOf(DRAFT_STEPS),
    status: field.oneOf(['draft', 'published', 'archived']),
    scope: field.scope(),
    title: field.text(MAX_TITLE_LENGTH),
    idea: field.text(MAX_IDEA_LENGTH),
    body: field.text(MAX_BODY_LENGTH),
    ...ASSISTANT_FIELDS,
    /**
     * ChannelVariant: { id, draft_id, channel, text, char_limit, body_hash, is_edited, typed_text? }.
     * `typed_text` is the user's own text, kept when the model shortens it.
     */
    variants: field.list(CHANNELS.length),
    purpose: field.id(),
    /** { tone_formal, tone_combative } for this draft; null follows the profile. */
    tone: field.map(2, null),
    /** The brief of a long-form draft. DEFAULT_DETAILS lists each kind's entries. */
    details: field.map(12),
    source_article_id: field.id(),
    /** The article that the draft is about, or the text that a reply answers. */
    source_text: field.text(MAX_SOURCE_LENGTH),
    event_id: field.id(),
    /** Lines that follow the published text; empty when switched off. */
    disclaimer: field.text(600),
    ai_disclosure: field.text(200),
    published_at: field.instant(),
  },
});

export const collections = [DRAFTS];

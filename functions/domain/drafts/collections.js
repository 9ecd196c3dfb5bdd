import { CHANNELS } from '../channels/measureChannelText.js';
import { defineCollection } from '../records/defineCollection.js';
import { field } from '../records/fields.js';
import { getCopyTitle, MAX_TITLE_LENGTH } from './draftTitle.js';

export const DRAFT_KINDS = ['post', 'speech', 'press_release', 'reply'];
export const DRAFT_STEPS = ['idea', 'text', 'adapt', 'publish'];
export const MAX_IDEA_LENGTH = 5000;
export const MAX_BODY_LENGTH = 50000;
export const MAX_SOURCE_LENGTH = 20000;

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
    /** The model output that `body` started from; null when the user wrote it unaided. */
    model_body: field.text(MAX_BODY_LENGTH, null),
    /** ChannelVariant: { id, draft_id, channel, text, char_limit, body_hash, is_edited }. */
    variants: field.list(CHANNELS.length),
    purpose: field.id(),
    source_article_id: field.id(),
    /** The article that the draft is about, or the text that a reply answers. */
    source_text: field.text(MAX_SOURCE_LENGTH),
    event_id: field.id(),
    published_at: field.instant(),
  },
});

export const collections = [DRAFTS];

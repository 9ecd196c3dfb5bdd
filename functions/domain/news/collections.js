import { defineCollection } from '../records/defineCollection.js';
import { field } from '../records/fields.js';

const IS_NOT_TOMBSTONE = "after.get('is_deleted', false) == false";

export const ARTICLES = defineCollection({
  name: 'articles',
  isServerCreated: true,
  writeCondition: IS_NOT_TOMBSTONE,
  fields: {
    opened_at: field.instant(),
    /** The mention is of someone else with the same name. */
    is_mention_dismissed: field.boolean(),
  },
  serverFields: {
    title: '',
    url: null,
    /** The outlet's name. */
    source: '',
    source_id: null,
    published_at: null,
    /** The `section` of its source. */
    section: 'national',
    /** Plain text from the feed, often an excerpt. */
    text: '',
    is_mention: false,
    /** { text, start, end }: the sentence that holds the name, and the name's offsets in it. */
    mention_context: null,
    /** Three bullets, one a line. */
    summary: null,
    why_relevant: null,
  },
});

/** The feeds that a profile follows. A record's id is getFeedId(url). */
export const NEWS_SOURCES = defineCollection({
  name: 'news_sources',
  isServerCreated: true,
  writeCondition: IS_NOT_TOMBSTONE,
  fields: { is_muted: field.boolean() },
  serverFields: {
    name: '',
    url: null,
    /** 'custom' (added by the user), 'local', 'regional' or 'national'. */
    section: 'national',
    /** 'pending', 'ok', 'failing', or 'dead' after MAX_FAILURE_COUNT consecutive failures. */
    status: 'pending',
    error_code: null,
    /** A hash of the feed's items and the user's names at the last delivery. */
    delivery_hash: null,
    /** { names_hash, changed_at }: the user's names and the newest item at the last delivery. */
    delivery_cursor: null,
  },
});

export const collections = [ARTICLES, NEWS_SOURCES];

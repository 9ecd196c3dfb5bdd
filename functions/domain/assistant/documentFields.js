// A "document" is any text that the assistant works on: a draft, or a field of another feature.

import { field } from '../records/fields.js';

export const MAX_IDEA_LENGTH = 5000;
export const MAX_BODY_LENGTH = 50000;
export const MAX_SOURCE_LENGTH = 20000;
export const MAX_HISTORY_ENTRIES = 50;
export const MAX_HISTORY_CHARACTERS = 200_000;
export const MAX_TRACKED_CLAIMS = 1000;
export const VERSION_COUNT = 3;

/** What the assistant stores beside a document's `body`. */
export const ASSISTANT_FIELDS = {
  /** The model output that `body` started from; null when the user wrote it unaided. */
  model_body: field.text(MAX_BODY_LENGTH, null),
  /** Earlier texts, oldest first. history.js describes an entry. */
  history: field.list(MAX_HISTORY_ENTRIES),
  /** The entry that `body` equals or was edited from. */
  current_entry_id: field.id(),
  /** For each version of the latest draft request, the entry that was last shown. */
  version_entry_ids: field.list(VERSION_COUNT),
  /** A result that arrived after the user typed, and awaits their choice. */
  held_entry_id: field.id(),
  /** Keys of the claims that the model wrote. */
  model_claims: field.list(MAX_TRACKED_CLAIMS),
  /** Texts of the claims that the user typed. */
  typed_claims: field.list(MAX_TRACKED_CLAIMS),
  /** Texts of the marks that the user cleared. */
  confirmed_claims: field.list(MAX_TRACKED_CLAIMS),
};

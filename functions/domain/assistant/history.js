// A document's history. The functions that change it return the changes to store.
//
// An entry is { id, text, origin, created_at, previous_id, version_id, model_entry_id }:
// - origin: 'draft', 'example', 'edit' (the user's typing) or a key of REWRITES.
// - previous_id: the entry that Undo returns to.
// - version_id: the drafted entry that this one descends from.
// - model_entry_id: the nearest entry that the model wrote.

import { sumBy } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';
import { isBlank } from '../text.js';
import { ASSISTANT_FIELDS, MAX_HISTORY_CHARACTERS, MAX_HISTORY_ENTRIES } from './documentFields.js';
import { trackModelClaims } from './factCheck.js';
import { REWRITES } from './rewrites.js';

export function findEntry(document, id) {
  return document.history.find((entry) => entry.id === id) ?? null;
}

export function getCurrentEntry(document) {
  return findEntry(document, document.current_entry_id);
}

/** Returns the index of the version that `entry` descends from, or -1. */
export function getVersionIndex(document, entry = getCurrentEntry(document)) {
  if (!entry?.version_id) return -1;
  return document.version_entry_ids.findIndex(
    (id) => findEntry(document, id)?.version_id === entry.version_id,
  );
}

/** Undo first takes back typing, then the step that produced the current entry. */
export function getUndoEntry(document) {
  const entry = getCurrentEntry(document);
  return entry?.text === document.body ? findEntry(document, entry.previous_id) : entry;
}

const getNextId = ({ history }, offset = 0) => String(Number(history.at(-1)?.id ?? 0) + 1 + offset);

function showEntry(document, entry) {
  const versionIndex = getVersionIndex(document, entry);
  const modelBody = findEntry(document, entry.model_entry_id)?.text ?? document.model_body;
  return {
    ...document,
    body: entry.text,
    model_body: entry.model_entry_id && modelBody,
    current_entry_id: entry.id,
    version_entry_ids: document.version_entry_ids.map((id, index) =>
      index === versionIndex ? entry.id : id,
    ),
  };
}

/** Saves the body as an entry when the user has typed since the current one. */
function recordTyping(document, now) {
  const current = getCurrentEntry(document);
  if (isBlank(document.body) || document.body === current?.text) return document;
  const entry = {
    id: getNextId(document),
    text: document.body,
    origin: 'edit',
    created_at: now.toISOString(),
    previous_id: current?.id ?? null,
    version_id: current?.version_id ?? null,
    model_entry_id: current?.model_entry_id ?? null,
  };
  return showEntry({ ...document, history: [...document.history, entry] }, entry);
}

/** Drops the oldest entries past the limits. Entries in use and the newest go last. */
function buildChanges(document) {
  const idsInUse = [
    document.current_entry_id,
    document.held_entry_id,
    getCurrentEntry(document)?.previous_id,
    document.history.at(-1).id,
    ...document.version_entry_ids,
  ];
  let { history } = document;
  const isOverLimit = () =>
    history.length > MAX_HISTORY_ENTRIES ||
    sumBy(history, ({ text }) => text.length) > MAX_HISTORY_CHARACTERS;
  for (const { id } of document.history) {
    if (isOverLimit() && !idsInUse.includes(id))
      history = history.filter((entry) => entry.id !== id);
  }
  return pick({ ...document, history }, ['body', ...Object.keys(ASSISTANT_FIELDS)]);
}

/** Makes the entry `id` the body. Whatever the user typed is saved first. */
export function restoreEntry(document, id, now) {
  return buildChanges(showEntry(recordTyping(document, now), findEntry(document, id)));
}

export function acceptHeldEntry(document, now) {
  const saved = recordTyping(document, now);
  const history = saved.history.map((entry) =>
    entry.id === saved.held_entry_id ? { ...entry, previous_id: saved.current_entry_id } : entry,
  );
  return restoreEntry({ ...saved, history, held_entry_id: null }, saved.held_entry_id, now);
}

/**
 * Adds the model's `texts`, best first. The first becomes the body only while the body still equals
 * `replaceableBody`; otherwise it is held, so a result never overwrites the user's typing.
 *
 * @param instruction What the user typed to ask for a rewrite. Its facts are trusted.
 */
export function addModelTexts(document, { texts, origin, replaceableBody, instruction = '', now }) {
  const saved = recordTyping(document, now);
  const isRewrite = origin in REWRITES;
  const entries = texts.map((text, index) => {
    const id = getNextId(saved, index);
    return {
      id,
      text,
      origin,
      created_at: now.toISOString(),
      previous_id: saved.current_entry_id,
      version_id: isRewrite ? (getCurrentEntry(saved)?.version_id ?? null) : id,
      model_entry_id: id,
    };
  });
  const extended = {
    ...saved,
    ...trackModelClaims(saved, texts, [saved.body, instruction]),
    history: [...saved.history, ...entries],
    version_entry_ids: isRewrite ? saved.version_entry_ids : entries.map(({ id }) => id),
  };
  return buildChanges(
    document.body === replaceableBody || isBlank(document.body)
      ? showEntry({ ...extended, held_entry_id: null }, entries[0])
      : { ...extended, held_entry_id: entries[0].id },
  );
}

// Three-way merge for the 'merge' strategy (the public page).

import { isEqual } from 'es-toolkit/predicate';
import { isBlank } from '../text.js';

function mergeValue({ base, local, server }, reportConflict) {
  if (isEqual(local, base)) return server;
  const isConflict = !isEqual(server, base) && !isEqual(server, local);
  if (isConflict && typeof server === 'string' && !isBlank(server)) reportConflict(server);
  return local;
}

/** Returns undefined for a deleted item. An edit beats a concurrent deletion. */
function mergeItem({ base, local, server }, reportConflict) {
  if (isEqual(local, base)) return server;
  if (isEqual(server, base)) return local;
  if (local === undefined || server === undefined) return local ?? server;
  const entries = Object.keys({ ...server, ...local }).map((key) => [
    key,
    mergeValue({ base: base?.[key], local: local[key], server: server[key] }, (text) =>
      reportConflict(text, { item_id: local.id, item_field: key }),
    ),
  ]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/** Takes the order of the side that reordered, and inserts the other side's additions. */
function mergeOrder(baseIds, localIds, serverIds) {
  const isReorderedLocally = !isEqual(
    localIds.filter((id) => baseIds.includes(id)),
    baseIds.filter((id) => localIds.includes(id)),
  );
  const orderedIds = isReorderedLocally ? [...localIds] : [...serverIds];
  const otherIds = isReorderedLocally ? serverIds : localIds;
  otherIds.forEach((id, index) => {
    if (orderedIds.includes(id)) return;
    orderedIds.splice(orderedIds.indexOf(otherIds[index - 1]) + 1, 0, id);
  });
  return orderedIds;
}

function mergeItems(versions, reportConflict) {
  const [base, local, server] = [versions.base, versions.local, versions.server].map(
    (items) => new Map(items.map((item) => [item.id, item])),
  );
  return mergeOrder([...base.keys()], [...local.keys()], [...server.keys()])
    .map((id) =>
      mergeItem(
        { base: base.get(id), local: local.get(id), server: server.get(id) },
        reportConflict,
      ),
    )
    .filter((item) => item !== undefined);
}

/**
 * Merges the owner fields of `local` and `server` against their common ancestor `base`.
 * Where both changed one value, `local` wins and the server's text is listed in `conflicts` as
 * `{ field, item_id, item_field, text }`.
 */
export function mergeRecords({ collection, base, local, server }) {
  const values = {};
  const conflicts = [];
  for (const name of collection.fieldNames) {
    const mergeField = collection.fields[name].hasItemIds ? mergeItems : mergeValue;
    values[name] = mergeField(
      { base: base[name], local: local[name], server: server[name] },
      (text, item) =>
        conflicts.push({ field: name, item_id: null, item_field: null, ...item, text }),
    );
  }
  return { values, conflicts };
}

import { resolveScope, SCOPE_TABLE } from './roleTable.js';

const ALL_PURPOSES = Object.values(SCOPE_TABLE).flatMap(({ purposes }) => purposes);

/**
 * Returns the `{ id, kinds, instruction }` purposes that suit the draft `kind`, or all of the scope
 * without one. `role` supplies the default for a missing `scope`; a draft from before a role
 * change keeps its own scope's purposes.
 */
export function listPurposes({ role, scope, kind }) {
  const { purposes } = SCOPE_TABLE[scope ?? resolveScope(role)];
  return purposes.filter(({ kinds }) => !kind || kinds.includes(kind));
}

/** Returns null for a null or unknown `id`. */
export function getPurpose(id) {
  return ALL_PURPOSES.find((purpose) => purpose.id === id) ?? null;
}

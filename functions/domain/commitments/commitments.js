// A commitment is a position of the public page that has a `status`.

import { orderBy, xor } from 'es-toolkit/array';
import { COMMITMENT_STATUSES } from '../page/collections.js';
import { insertAction } from '../page/editor/items.js';
import { isBlank } from '../text.js';

/** Returns the positions that are not blank. */
export function listPositions(page) {
  return page.positions.filter(({ title, text }) => !isBlank(title) || !isBlank(text));
}

/** Returns `totalCount`, the number of commitments, and their `counts` by status. */
export function summarizeCommitments(page) {
  const commitments = listPositions(page).filter(({ status }) => status);
  const countByStatus = (status) => commitments.filter((item) => item.status === status).length;
  return {
    totalCount: commitments.length,
    counts: Object.fromEntries(
      COMMITMENT_STATUSES.map((status) => [status, countByStatus(status)]),
    ),
  };
}

/** Returns the commitments that are in progress, and then those that are planned. */
export function listOpenCommitments(page) {
  return ['in_progress', 'planned'].flatMap((status) =>
    listPositions(page).filter((position) => position.status === status),
  );
}

export function convertToCommitments(positions) {
  return positions.map((position) => ({ ...position, status: position.status ?? 'planned' }));
}

/** Returns the existing actions that back `position`, newest first. */
export function listBackingActions(page, position) {
  const actions = page.actions.filter(({ id }) => position.action_ids?.includes(id));
  return orderBy(actions, ['date'], ['desc']);
}

export function toggleBackingAction(position, actionId) {
  return { ...position, action_ids: xor(position.action_ids ?? [], [actionId]) };
}

/** Returns the page changes that add `action` and, with a `positionId`, make it back that position. */
export function buildActionChanges(page, action, positionId) {
  return {
    actions: insertAction(page.actions, action),
    positions: page.positions.map((position) =>
      position.id === positionId ? toggleBackingAction(position, action.id) : position,
    ),
  };
}

import { isEqual } from 'es-toolkit/predicate';
import { isUpcomingEvent } from '../publication.js';

/** The page's fields by the editor screen that holds them, in the order of the Page tab. */
export const FIELD_GROUPS = {
  bio: ['photo_path', 'headline', 'bio'],
  priorities: ['priorities'],
  positions: ['positions', 'is_progress_shown'],
  actions: ['actions'],
  contacts: ['contacts'],
  forms: ['is_sign_up_enabled', 'is_message_enabled', 'donation_url'],
  disclaimer: ['disclaimer'],
  layout: ['layout', 'locale', 'scope', 'section_order', 'hidden_sections'],
};

const TEXT_FIELDS = ['headline', 'bio', 'priorities', 'donation_url', 'disclaimer'];
const LIST_FIELDS = ['positions', 'actions', 'contacts', 'events'];

export function getFieldGroup(field) {
  return Object.keys(FIELD_GROUPS).find((group) => FIELD_GROUPS[group].includes(field)) ?? field;
}

function listItemChanges(beforeItems, afterItems) {
  const beforeById = new Map(beforeItems.map((item) => [item.id, item]));
  const afterById = new Map(afterItems.map((item) => [item.id, item]));
  const keptItems = afterItems.filter(({ id }) => beforeById.has(id));
  const isReordered = beforeItems
    .filter(({ id }) => afterById.has(id))
    .some(({ id }, index) => id !== keptItems[index].id);
  return [
    ...afterItems
      .filter(({ id }) => !beforeById.has(id))
      .map((after) => ({ type: 'added', after })),
    ...keptItems
      .map((after) => ({ type: 'edited', before: beforeById.get(after.id), after }))
      .filter(({ before, after }) => !isEqual(before, after)),
    ...beforeItems
      .filter(({ id }) => !afterById.has(id))
      .map((before) => ({ type: 'removed', before })),
    ...(isReordered ? [{ type: 'reordered' }] : []),
  ];
}

function listFieldChanges(field, before, after) {
  const location = { field, group: getFieldGroup(field) };
  if (LIST_FIELDS.includes(field)) {
    return listItemChanges(before, after).map((change) => ({ ...location, ...change }));
  }
  const type = TEXT_FIELDS.includes(field) ? 'text' : 'setting';
  return isEqual(before, after) ? [] : [{ ...location, type, before, after }];
}

/**
 * Compares two results of buildPageSnapshot. Each change is `{ group, field, type, before, after }`.
 * `type` is 'text' or 'setting' for a field, and 'added', 'edited', 'removed' or 'reordered' for a
 * list. An event that has ended leaves the live page by itself, so it is no change.
 */
export function listPageChanges(published, draft, now) {
  const upcomingEvents = published.events.filter((event) => isUpcomingEvent(event, now));
  return [
    ...Object.values(FIELD_GROUPS)
      .flat()
      .flatMap((field) => listFieldChanges(field, published.page[field], draft.page[field])),
    ...listFieldChanges('events', upcomingEvents, draft.events),
    ...listFieldChanges('brand_kit', published.brand_kit, draft.brand_kit),
    ...listFieldChanges('profile', published.profile, draft.profile),
  ];
}

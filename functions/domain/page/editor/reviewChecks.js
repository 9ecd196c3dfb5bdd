import { findPlaceholders } from '../../assistant/findPlaceholders.js';
import { findPublishBlockers, findPublishWarnings } from '../publishChecks.js';
import { removeHiddenSections } from '../visibleContent.js';

/** Finds the first gap, such as "[date]", that the assistant left in each text. */
function findPlaceholderWarnings(page) {
  const sources = [
    { field: 'bio', text: page.bio },
    ...page.positions.map(({ id, text }) => ({ field: 'positions', itemId: id, text })),
    ...page.actions.map(({ id, text }) => ({ field: 'actions', itemId: id, text })),
  ];
  return sources.flatMap(({ text, ...location }) => {
    const [range] = findPlaceholders(text);
    if (!range) return [];
    return [{ ...location, code: 'placeholder', text: text.slice(range.start, range.end) }];
  });
}

/** Returns the review's `blockers`, its `warnings`, and the names of the checks that `passed`. */
export function runReviewChecks(snapshot, now) {
  const page = removeHiddenSections(snapshot.page);
  const warnings = [...findPlaceholderWarnings(page), ...findPublishWarnings(snapshot, now)];
  // 'colors' cannot fail: the renderer derives readable foregrounds from any brand colours.
  const checkNames = ['disclaimer', 'colors', ...(page.contacts.length > 0 ? ['contacts'] : [])];
  return {
    blockers: findPublishBlockers(snapshot),
    warnings,
    passed: checkNames.filter((name) => !warnings.some(({ field }) => field === name)),
  };
}

import { groupBy, orderBy } from 'es-toolkit/array';
import { normalizeForSearch } from '../text.js';
import { DAY_MS } from '../time.js';
import { DRAFT_KINDS, DRAFT_STEPS } from './collections.js';
import { getDraftTitle } from './draftTitle.js';

const RECENT_POST_WINDOW_MS = 14 * DAY_MS;

// Records are immutable, so each is normalised once however many searches follow.
const searchTextByDraft = new WeakMap();

function getSearchText(draft) {
  if (!searchTextByDraft.has(draft)) {
    const texts = [
      getDraftTitle(draft),
      draft.idea,
      draft.body,
      ...draft.variants.map(({ text }) => text),
    ];
    searchTextByDraft.set(draft, normalizeForSearch(texts.join('\n')));
  }
  return searchTextByDraft.get(draft);
}

/** Keeps the drafts that contain every word of `query`. */
export function searchDrafts(drafts, query) {
  const terms = normalizeForSearch(query).split(/\s+/).filter(Boolean);
  return drafts.filter((draft) => terms.every((term) => getSearchText(draft).includes(term)));
}

export function sortByRecency(records) {
  return orderBy(records, ['updated_at'], ['desc']);
}

/** Returns non-empty `{ kind, step, drafts }` groups. `step` is null once a draft is finished. */
export function groupDrafts(drafts) {
  const getStep = (draft) => (draft.status === 'draft' ? draft.step : null);
  const groups = groupBy(sortByRecency(drafts), (draft) => `${draft.kind}/${getStep(draft)}`);
  return DRAFT_KINDS.flatMap((kind) =>
    [...DRAFT_STEPS, null].map((step) => ({ kind, step, drafts: groups[`${kind}/${step}`] })),
  ).filter((group) => group.drafts !== undefined);
}

export function countRecentPosts(drafts, now) {
  const windowStart = new Date(now.getTime() - RECENT_POST_WINDOW_MS).toISOString();
  return drafts.filter(
    ({ kind, published_at }) =>
      kind === 'post' && published_at !== null && published_at >= windowStart,
  ).length;
}

import { sortBy, uniqBy } from 'es-toolkit/array';
import { isBlank } from '../text.js';
import { DAY_MS } from '../time.js';
import { countSharedWords, extractKeywords } from './words.js';

const MAX_SUGGESTION_COUNT = 4;
const RECENT_DRAFT_MS = 14 * DAY_MS;
const COMPARED_DRAFT_LENGTH = 600;
const MIN_COVERED_TITLE_SHARE = 0.7;

/** Returns a predicate: a recent draft already holds most of the words of a title. */
function createCoverageCheck(drafts, now) {
  const draftWordSets = drafts
    .filter((draft) => now - Date.parse(draft.updated_at) < RECENT_DRAFT_MS)
    .map(({ idea, body }) => extractKeywords(`${idea} ${body}`.slice(0, COMPARED_DRAFT_LENGTH)));
  return (title) => {
    const words = extractKeywords(title);
    return draftWordSets.some(
      (draftWords) => countSharedWords(words, draftWords) / words.size >= MIN_COVERED_TITLE_SHARE,
    );
  };
}

/**
 * Returns `{ type: 'story' | 'event' | 'position', subject }` for what the user has not written
 * about. Coming events and positions fill the slots that the news leaves.
 */
export function suggestTopics({ stories, drafts, events, positions, scope, now }) {
  const usedIds = new Set(drafts.flatMap((draft) => [draft.source_article_id, draft.event_id]));
  const isCovered = createCoverageCheck(drafts, now);
  const newStories = stories.filter(
    ({ article, articles }) =>
      !articles.some(({ id }) => usedIds.has(id)) && !isCovered(article.title),
  );
  const comingEvents = sortBy(
    events.filter(
      (event) =>
        event.scope === scope && event.type !== 'deadline' && event.starts_at > now.toISOString(),
    ),
    ['starts_at'],
  );
  const newEvents = uniqBy(comingEvents, (event) => event.series_id ?? event.id)
    .filter(({ id }) => !usedIds.has(id))
    .slice(0, MAX_SUGGESTION_COUNT / 2);
  const newPositions = positions.filter(({ title }) => !isBlank(title) && !isCovered(title));
  return [
    ...newStories.map((subject) => ({ type: 'story', subject })),
    ...newEvents.map((subject) => ({ type: 'event', subject })),
    ...newPositions.map((subject) => ({ type: 'position', subject })),
  ].slice(0, MAX_SUGGESTION_COUNT);
}

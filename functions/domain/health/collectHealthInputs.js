import { listPositions } from '../commitments/commitments.js';
import { countRecentPosts } from '../drafts/groupDrafts.js';
import { DAY_MS } from '../time.js';

const EVENT_WINDOW_MS = 30 * DAY_MS;
const ARTICLE_WINDOW_MS = 7 * DAY_MS;

/** Returns the inputs of computeHealthScores. An event counts until it has ended. */
export function collectHealthInputs({
  page,
  drafts,
  events,
  articles,
  consentedContactCount,
  now,
}) {
  const nowInstant = now.toISOString();
  const eventWindowEnd = new Date(now.getTime() + EVENT_WINDOW_MS).toISOString();
  const articleWindowStart = new Date(now.getTime() - ARTICLE_WINDOW_MS).toISOString();
  const isUpcoming = ({ starts_at, ends_at }) =>
    starts_at <= eventWindowEnd && (ends_at ?? starts_at) > nowInstant;
  const isRecentlyOpened = ({ opened_at }) => Boolean(opened_at) && opened_at >= articleWindowStart;
  return {
    positionCount: listPositions(page).length,
    isPagePublished: page.status === 'published',
    consentedContactCount,
    recentPostCount: countRecentPosts(drafts, now),
    upcomingEventCount: events.filter(isUpcoming).length,
    openedArticleCount: articles.filter(isRecentlyOpened).length,
  };
}

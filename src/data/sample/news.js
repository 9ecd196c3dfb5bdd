import { ARTICLES, NEWS_SOURCES } from '../../../functions/domain/news/collections.js';
import { getFeedId } from '../../../functions/domain/news/feedState.js';
import { findMentionContext } from '../../../functions/domain/news/mentions.js';
import { HOUR_MS } from '../../../functions/domain/time.js';
import { SAMPLE_OUTLETS, SAMPLE_STORIES } from './newsStories.js';

function buildArticle({ slug, outlet, ageHours, isOpened, ...story }, { profile, now }) {
  const { name, url, section } = SAMPLE_OUTLETS[outlet];
  const text = story.text.replace('{name}', () => profile.display_name);
  const publishedAt = new Date(now.getTime() - ageHours * HOUR_MS).toISOString();
  const mentionContext = findMentionContext({ title: story.title, text }, [profile.display_name]);
  return {
    ...story,
    id: `sample-article-${slug}`,
    text,
    url: url.replace(/feed$/, slug),
    source: name,
    source_id: getFeedId(url),
    section,
    published_at: publishedAt,
    opened_at: isOpened ? publishedAt : null,
    is_mention: mentionContext !== null,
    mention_context: mentionContext,
  };
}

export function buildNewsSamples(options) {
  const sources = Object.values(SAMPLE_OUTLETS).map((outlet) => ({
    ...outlet,
    id: getFeedId(outlet.url),
    status: 'ok',
  }));
  return [
    { collection: NEWS_SOURCES, records: sources },
    { collection: ARTICLES, records: SAMPLE_STORIES.map((story) => buildArticle(story, options)) },
  ];
}

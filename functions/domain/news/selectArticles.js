import { orderBy } from 'es-toolkit/array';
import { normalizeForSearch } from '../text.js';
import { getSearchText, getTitleWords } from './articleWords.js';
import { ARTICLE_LIFETIME_MS } from './limits.js';
import { isActiveMention } from './mentions.js';
import { rankStories } from './rankStories.js';
import { createTopicMatcher, listProfileTopics } from './topics.js';
import { countSharedWords, extractKeywords } from './words.js';

const MAX_RELATED_COUNT = 3;
const MAX_RELATED_CANDIDATES = 100;
const MIN_SHARED_WORD_COUNT = 2;

const sortNewestFirst = (articles) => orderBy(articles, ['published_at'], ['desc']);

/**
 * Returns the followed sources' articles, newest first. Age counts back from the newest article,
 * so the feed leaves out old mentions but survives a long time offline.
 */
export function selectFeedArticles(articles, sources) {
  const followedIds = new Set(sources.filter((source) => !source.is_muted).map(({ id }) => id));
  const visible = sortNewestFirst(
    articles.filter(({ source_id }) => !source_id || followedIds.has(source_id)),
  );
  const oldestMs = Date.parse(visible[0]?.published_at) - ARTICLE_LIFETIME_MS;
  return visible.filter((article) => Date.parse(article.published_at) >= oldestMs);
}

export function selectMentions(articles) {
  return sortNewestFirst(articles.filter(isActiveMention));
}

/** Keeps the stories that touch `topic`, unless it is null, and hold every word of `query`. */
export function filterStories(stories, { topic, query }) {
  const terms = normalizeForSearch(query).split(/\s+/).filter(Boolean);
  const matchesQuery = (article) => terms.every((term) => getSearchText(article).includes(term));
  return stories
    .filter((story) => topic === null || story.topics.includes(topic))
    .filter((story) => terms.length === 0 || story.articles.some(matchesQuery));
}

/** Returns `coverage`, the other articles of `article`'s story, and `related` stories' articles. */
export function findRelatedArticles(article, articles, rankingOptions) {
  const words = extractKeywords(`${article.title} ${article.text}`);
  const titleWords = getTitleWords(article);
  const topicMatchers = listProfileTopics(rankingOptions.profile)
    .map(createTopicMatcher)
    .filter((isMatch) => isMatch(titleWords));
  const candidates = articles
    .filter(({ id }) => id !== article.id)
    .map((other) => {
      const otherWords = getTitleWords(other);
      return {
        other,
        sharesTopic: topicMatchers.some((isMatch) => isMatch(otherWords)),
        sharedWordCount: countSharedWords(otherWords, words),
      };
    })
    .filter(
      ({ sharedWordCount, sharesTopic }) => sharesTopic || sharedWordCount >= MIN_SHARED_WORD_COUNT,
    );
  const closest = orderBy(candidates, ['sharedWordCount'], ['desc'])
    .slice(0, MAX_RELATED_CANDIDATES)
    .map(({ other }) => other);
  const stories = rankStories([article, ...closest], rankingOptions);
  const ownStory = stories.find((story) => story.articles.includes(article));
  const otherLeads = stories.filter((story) => story !== ownStory).map((story) => story.article);
  return {
    coverage: ownStory.articles.filter((other) => other !== article),
    related: closest.filter((other) => otherLeads.includes(other)).slice(0, MAX_RELATED_COUNT),
  };
}

/** Returns the DRAFTS fields that make `article` a draft's source. */
export function buildArticleSource({ id, title, source, url, text }) {
  return { source_article_id: id, source_text: `${title}\n${source}, ${url}\n\n${text}`.trim() };
}

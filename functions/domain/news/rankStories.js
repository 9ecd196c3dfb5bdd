import { sumBy } from 'es-toolkit/math';
import { DAY_MS } from '../time.js';
import { getLeadWords, getTitleWords, LEAD_LENGTH } from './articleWords.js';
import { groupStories } from './groupStories.js';
import { isActiveMention } from './mentions.js';
import { createTopicMatcher, listProfileTopics } from './topics.js';
import { getTownName } from './townNames.js';
import { countSharedWords, extractKeywords } from './words.js';

// One related term outside the title, such as "bridge" in a football report, is often chance.
const MIN_LEAD_TERM_COUNT = 2;
const HALF_LIFE_MS = 1.5 * DAY_MS;
const REASON_WEIGHTS = {
  mention: 4,
  position: 3,
  topic: 2,
  town: 3,
  custom: 3,
  local: 3,
  regional: 2,
  national: 0.5,
};
const BOOST_PER_OUTLET = 0.25;
const MAX_COVERAGE_BOOST = 1;

function createInterests(profile, positions) {
  const town = getTownName(profile);
  return {
    town,
    townWords: extractKeywords(town),
    topics: listProfileTopics(profile).map((name) => ({ name, isMatch: createTopicMatcher(name) })),
    positions: positions.map(({ title, text }) => ({
      title,
      titleWords: extractKeywords(title),
      words: extractKeywords(`${title} ${text.slice(0, LEAD_LENGTH)}`),
    })),
  };
}

/** One shared title word is often chance, so the texts must share a second word. */
function matchesPosition(position, { titleWords, words }) {
  return (
    countSharedWords(position.titleWords, titleWords) > 0 &&
    countSharedWords(position.words, words) >= Math.min(2, position.words.size)
  );
}

function analyzeArticle(article, interests, now) {
  const titleWords = getTitleWords(article);
  const words = getLeadWords(article);
  const topics = interests.topics.filter(
    ({ isMatch }) => isMatch(titleWords) || isMatch(words, MIN_LEAD_TERM_COUNT),
  );
  const mainTopic = topics.find(({ isMatch }) => isMatch(titleWords)) ?? topics[0];
  const position = interests.positions.find((candidate) =>
    matchesPosition(candidate, { titleWords, words }),
  );
  const { town, townWords } = interests;
  const namesTown = townWords.size > 0 && countSharedWords(townWords, words) === townWords.size;
  const reasons = [
    isActiveMention(article) && { type: 'mention' },
    position && { type: 'position', label: position.title },
    mainTopic && { type: 'topic', label: mainTopic.name },
    namesTown && { type: 'town', label: town },
    { type: article.section in REASON_WEIGHTS ? article.section : 'national' },
  ].filter(Boolean);
  const publishedMs = Date.parse(article.published_at);
  const recency = 0.5 ** (Math.max(0, now - publishedMs) / HALF_LIFE_MS);
  return {
    article,
    publishedMs,
    titleWords,
    leadWords: words,
    topics: topics.map(({ name }) => name),
    reason: reasons[0],
    score: recency * sumBy(reasons, ({ type }) => REASON_WEIGHTS[type]),
  };
}

const compareScores = (first, second) => second.score - first.score;

function buildStory(entries) {
  const [{ article, reason, score }] = entries.sort(compareScores);
  const articles = entries.map((entry) => entry.article);
  const otherOutletCount = new Set(articles.map(({ source }) => source)).size - 1;
  return {
    id: article.id,
    article,
    articles,
    otherOutletCount,
    reason,
    topics: entries.flatMap(({ topics }) => topics),
    score: score * (1 + Math.min(MAX_COVERAGE_BOOST, otherOutletCount * BOOST_PER_OUTLET)),
  };
}

/**
 * Returns stories, best first. A story has its best `article`, all its `articles`, the user's
 * `topics` that it touches, and the `reason` it is shown: `{ type, label? }`.
 */
export function rankStories(articles, { profile, positions = [], now }) {
  const interests = createInterests(profile, positions);
  const entries = articles.map((article) => analyzeArticle(article, interests, now));
  return groupStories(entries).map(buildStory).sort(compareScores);
}

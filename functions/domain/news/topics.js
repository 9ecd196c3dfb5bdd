import { countSharedWords, extractKeywords } from './words.js';

// A topic with one of `names` also matches `terms`. `feedTopic` is the catalogue's `topic`.
const THEMES = [
  { names: 'transit transport transportation', terms: 'bus rail train tram subway commuter fare' },
  {
    names: 'housing rent homelessness',
    terms: 'tenant landlord apartment zoning homeless eviction mortgage',
    feedTopic: 'housing',
  },
  {
    names: 'school education',
    terms: 'teacher student classroom pupil college university',
    feedTopic: 'education',
  },
  {
    names: 'road traffic infrastructure',
    terms: 'pothole bridge highway paving sidewalk intersection crossing',
  },
  {
    names: 'safety crime police policing justice',
    terms: 'sheriff firefighter shooting theft jail collision',
    feedTopic: 'justice',
  },
  { names: 'tax', terms: 'levy taxpayer millage', feedTopic: 'economy' },
  { names: 'budget spending', terms: 'deficit surplus fiscal levy audit', feedTopic: 'economy' },
  {
    names: 'job economy employment',
    terms: 'wage employer layoff hiring unemployment factory',
    feedTopic: 'economy',
  },
  {
    names: 'business',
    terms: 'retailer entrepreneur storefront merchant startup',
    feedTopic: 'economy',
  },
  {
    names: 'health healthcare',
    terms: 'hospital clinic doctor nurse patient medicaid nhs vaccine',
    feedTopic: 'health',
  },
  {
    names: 'environment climate energy',
    terms: 'pollution recycling emission solar flooding wildlife',
    feedTopic: 'environment',
  },
  { names: 'park recreation', terms: 'playground trail greenway riverfront' },
  { names: 'senior aging', terms: 'elderly retiree pension pensioner medicare' },
  { names: 'farming agriculture farm', terms: 'farmer crop livestock harvest dairy' },
  { names: 'library', terms: 'librarian' },
].map(({ names, terms, feedTopic }) => ({
  names: extractKeywords(names),
  terms: extractKeywords(`${names} ${terms}`),
  feedTopic,
}));

/** The rules cannot check list elements, so a stored topic may be of any type. */
export function listProfileTopics(profile) {
  return profile.topics.filter((topic) => typeof topic === 'string');
}

function listThemes(topic) {
  const words = extractKeywords(topic);
  return THEMES.filter(({ names }) => countSharedWords(words, names) > 0);
}

export function listFeedTopics(topics) {
  return [...new Set(topics.flatMap(listThemes).flatMap(({ feedTopic }) => feedTopic ?? []))];
}

/** Returns a predicate over a keyword set: it has every word of `topic`, or one related term. */
export function createTopicMatcher(topic) {
  const words = extractKeywords(topic);
  const terms = listThemes(topic).flatMap((theme) => [...theme.terms]);
  return (keywords) =>
    (words.size > 0 && countSharedWords(words, keywords) === words.size) ||
    terms.some((term) => keywords.has(term));
}

import { orderBy, uniqBy } from 'es-toolkit/array';
import { findRegion, getTownName } from './findRegion.js';
import { listFeedTopics, listProfileTopics } from './topics.js';
import { normalizePhrase } from './words.js';

const AREA_FEED_COUNT = 8;
const NATIONAL_FEED_COUNT = 2;
const NATIONAL_FEED_COUNT_WITHOUT_AREA = 5;
const MIN_HOST_MATCH_LENGTH = 5;
// In a region this large, another city's paper is not news of the user's area.
const CITY_ONLY_REGIONS = ['England'];

function isLocalFeed(feed, profile) {
  if (feed.city && normalizePhrase(profile.region).includes(normalizePhrase(feed.city)))
    return true;
  const town = normalizePhrase(getTownName(profile));
  if (town === normalizePhrase(feed.region)) return false;
  const hostPart = town.replace(/ /g, '');
  return (
    normalizePhrase(feed.name).includes(town) ||
    (hostPart.length >= MIN_HOST_MATCH_LENGTH && feed.url.includes(hostPart))
  );
}

/**
 * Returns the catalogue feeds that `profile` should follow, as `{ name, url, section }`.
 *
 * @param excludedUrls A Set of muted and dead feeds. The next candidate replaces each.
 */
export function selectSources({ catalog, profile, excludedUrls = new Set() }) {
  const feeds = catalog.filter(({ country }) => country === profile.country);
  const region = findRegion(profile.region, { country: profile.country, feeds });
  const getSection = (feed) => {
    if (!feed.region) return 'national';
    return isLocalFeed(feed, profile) ? 'local' : 'regional';
  };
  const candidates = orderBy(
    feeds
      .filter((feed) => (!feed.region || feed.region === region) && !excludedUrls.has(feed.url))
      .map((feed) => ({ ...feed, section: getSection(feed) }))
      .filter(({ section }) => section !== 'regional' || !CITY_ONLY_REGIONS.includes(region)),
    [
      ({ section }) => section === 'local',
      ({ language }) => profile.language.startsWith(language),
      ({ topic }) => topic === 'politics',
      // The catalogue's http addresses are its oldest, and the likeliest to be dead.
      ({ url }) => url.startsWith('https:'),
    ],
    ['desc'],
  );

  const takeFeeds = (count, isEligible) =>
    uniqBy(candidates.filter(isEligible), ({ name }) => name).slice(0, count);
  const areaFeeds = takeFeeds(AREA_FEED_COUNT, ({ section }) => section !== 'national');
  const nationalFeeds = takeFeeds(
    areaFeeds.length > 0 ? NATIONAL_FEED_COUNT : NATIONAL_FEED_COUNT_WITHOUT_AREA,
    ({ section, topic }) => section === 'national' && ['general', 'politics'].includes(topic),
  );
  const topicFeeds = listFeedTopics(listProfileTopics(profile)).flatMap((feedTopic) =>
    takeFeeds(1, ({ topic }) => topic === feedTopic),
  );
  return uniqBy([...areaFeeds, ...nationalFeeds, ...topicFeeds], ({ url }) => url).map(
    ({ name, url, section }) => ({ name, url, section }),
  );
}

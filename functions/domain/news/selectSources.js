import { orderBy, uniqBy } from 'es-toolkit/array';
import measureDistanceMeters from 'haversine-distance';
import { locateProfile } from './locateProfile.js';
import { listFeedTopics, listProfileTopics } from './topics.js';
import { getTownName } from './townNames.js';
import { normalizePhrase } from './words.js';

const AREA_FEED_COUNT = 8;
const NATIONAL_FEED_COUNT = 2;
const NATIONAL_FEED_COUNT_WITHOUT_AREA = 5;
const MIN_HOST_MATCH_LENGTH = 5;
const LOCAL_RADIUS_METERS = 25_000;
const NEARBY_RADIUS_METERS = 60_000;
// A feed without coordinates usually covers its whole region, so it ranks before distant outlets.
const DEFAULT_DISTANCE_METERS = 100_000;
// A region with no government of its own, where a distant city's news does not concern the user.
const NEARBY_ONLY_REGIONS = ['England'];

function isNamedAfterTown(feed, townName) {
  if (townName === normalizePhrase(feed.region)) return false;
  const hostPart = townName.replace(/ /g, '');
  return (
    normalizePhrase(`${feed.city} ${feed.name}`).includes(townName) ||
    (hostPart.length >= MIN_HOST_MATCH_LENGTH && feed.url.includes(hostPart))
  );
}

function measureFeedDistance({ latitude, longitude }, town) {
  if (!latitude) return DEFAULT_DISTANCE_METERS;
  if (town === null) return Infinity;
  return measureDistanceMeters(town, { latitude: Number(latitude), longitude: Number(longitude) });
}

/**
 * Returns the catalogue's feeds for `profile`, best first, each with its `section`.
 *
 * @param townsByName The gazetteer's towns in the profile's country.
 */
export function rankFeeds({ catalog, townsByName, profile }) {
  const feeds = catalog.filter(({ country }) => country === profile.country);
  const { region, town } = locateProfile(profile, { feeds, townsByName });
  const townName = normalizePhrase(getTownName(profile));

  function classifyFeed(feed) {
    const distanceMeters = measureFeedDistance(feed, town);
    if (!feed.region) return { ...feed, distanceMeters, section: 'national' };
    if (isNamedAfterTown(feed, townName)) return { ...feed, distanceMeters: 0, section: 'local' };
    const section = distanceMeters <= LOCAL_RADIUS_METERS ? 'local' : 'regional';
    return { ...feed, distanceMeters, section };
  }
  const isTooDistant = (feed) =>
    NEARBY_ONLY_REGIONS.includes(feed.region) && feed.distanceMeters > NEARBY_RADIUS_METERS;

  return orderBy(
    feeds
      .filter((feed) => !feed.region || feed.region === region)
      .map(classifyFeed)
      .filter((feed) => !isTooDistant(feed)),
    [
      ({ section }) => section === 'local',
      ({ language }) => profile.language.startsWith(language),
      ({ distanceMeters }) => -distanceMeters,
      ({ topic }) => topic === 'politics',
      // The catalogue's http addresses are its oldest, and the likeliest to be dead.
      ({ url }) => url.startsWith('https:'),
    ],
    ['desc'],
  );
}

/**
 * Returns the feeds that `profile` should follow, as `{ name, url, section }`.
 *
 * @param rankedFeeds The result of rankFeeds.
 * @param excludedUrls A Set of muted and dead feeds. The next candidate replaces each.
 */
export function selectSources({ rankedFeeds, profile, excludedUrls = new Set() }) {
  const candidates = rankedFeeds.filter(({ url }) => !excludedUrls.has(url));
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

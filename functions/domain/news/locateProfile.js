// Reads a profile's free-text `region` as a state, province or nation, and a town in it.

import { maxBy, orderBy, uniq } from 'es-toolkit/array';
import { listRegions } from './regions.js';
import { getTownName, listTownNames, normalizeTownName } from './townNames.js';
import { normalizePhrase } from './words.js';

// A bare "Portland" is the one in Oregon, but no Springfield is this much larger than the next.
const MIN_POPULATION_RATIO = 3;

/** "IN", "OR" and "LA" are words too, so an abbreviation counts only in capitals or at the end. */
function hasAbbreviation(text, abbreviation) {
  const finalPattern = new RegExp(` ${abbreviation} (?:\\d+ )*(?:usa? )?$`, 'i');
  return (
    finalPattern.test(normalizePhrase(text)) ||
    new RegExp(`\\b${abbreviation}\\b`).test(text.replace(/\./g, ''))
  );
}

/**
 * The name that ends last wins, then the longest: "Kansas City, MO" is Missouri and
 * "West Virginia" is not Virginia.
 */
function findNamedRegion({ country, region: text }, feeds) {
  // "Michigan City" is in Indiana.
  const phrase = normalizePhrase(text).replace(/ \S+ city /, ' ');
  const regions = listRegions(country);
  const names = uniq([...regions.map(({ name }) => name), ...feeds.map(({ region }) => region)]);
  const matches = [
    ...names.filter(Boolean).map((name) => ({ name, term: normalizePhrase(name) })),
    ...regions
      .filter(({ abbreviation }) => hasAbbreviation(text, abbreviation))
      .map(({ abbreviation, name }) => ({ name, term: normalizePhrase(abbreviation) })),
  ]
    .filter(({ term }) => phrase.includes(term))
    .sort((first, second) => second.term.length - first.term.length);
  return maxBy(matches, ({ term }) => phrase.lastIndexOf(term) + term.length)?.name;
}

/** Returns the towns with the longest name that begins `text`, as in "Dayton Public Schools". */
function matchTowns(text, townsByName) {
  const words = normalizeTownName(text).split(' ');
  // Franklin County is seldom where the town of Franklin is.
  if (words.includes('county')) return [];
  const prefixes = words.map((word, index) => words.slice(0, index + 1).join(' '));
  return townsByName.get(prefixes.findLast((prefix) => townsByName.has(prefix))) ?? [];
}

/** Returns the largest of `towns`, or null when one in another region is about as large. */
function selectDominantTown(towns) {
  const [largest, ...others] = orderBy(towns, ['population'], ['desc']);
  const isAmbiguous = others.some(
    ({ region, population }) =>
      region !== largest.region && population * MIN_POPULATION_RATIO > largest.population,
  );
  return isAmbiguous ? null : largest;
}

/** Returns the one region whose feeds carry the name, as "BBC Kent" does for a county. */
function findRegionByFeeds(profile, feeds) {
  const townName = normalizePhrase(getTownName(profile));
  const regions = feeds
    .filter(
      ({ region, city, name }) => region && normalizePhrase(`${city} ${name}`).includes(townName),
    )
    .map(({ region }) => region);
  return uniq(regions).length === 1 ? regions[0] : null;
}

/**
 * Returns `{ region, town }`: a region's name and a town. Each is null when unknown.
 *
 * @param feeds The catalogue's rows for the profile's country.
 * @param townsByName The gazetteer's towns in that country.
 */
export function locateProfile(profile, { feeds, townsByName }) {
  const namedRegion = findNamedRegion(profile, feeds);
  const regions = listRegions(profile.country);
  const getRegion = (town) =>
    regions.find(({ adminCode }) => adminCode === town.adminCode)?.name ??
    namedRegion ??
    findRegionByFeeds(profile, feeds);
  const matchedTowns = listTownNames(profile)
    // In "Buffalo, New York, USA" the second name is the state, not the city.
    .filter(
      (name, index) => index === 0 || normalizePhrase(name) !== normalizePhrase(namedRegion ?? ''),
    )
    .flatMap((name) => matchTowns(name, townsByName))
    .map((town) => ({ ...town, region: getRegion(town) }))
    .filter(({ region }) => !namedRegion || region === namedRegion);
  if (matchedTowns.length === 0) {
    return { region: namedRegion ?? findRegionByFeeds(profile, feeds), town: null };
  }
  const town = selectDominantTown(matchedTowns);
  return { region: town?.region ?? null, town };
}

import { listRegions } from './regions.js';
import { normalizePhrase } from './words.js';

const NUMBERED_DISTRICT =
  /\b(?:(?:ward|district|precinct) \d+|\d\w* (?:ward|district|precinct))\b/gi;
const MUNICIPAL_PREFIX = /^(?:city|town|village|(?:royal )?borough) of /i;
// From the gazetteer's name to the normalized name that people type.
const TOWN_ALIASES = { 'New York City': 'new york', 'Washington, D.C.': 'washington' };

/** Returns the comma-separated names in a profile's `region`, without districts and a final state. */
export function listTownNames({ country, region: text }) {
  const names = text
    .replace(NUMBERED_DISTRICT, '')
    .split(',')
    .map((part) => part.trim().replace(MUNICIPAL_PREFIX, ''))
    .filter(Boolean);
  const regionNames = listRegions(country).flatMap(({ abbreviation, name }) => [
    abbreviation,
    name,
  ]);
  const trailingRegion = new RegExp(`(?:^| )(?:${regionNames.join('|')})(?: \\d+)?$`, 'i');
  return [...names.slice(0, -1), names.at(-1)?.replace(trailingRegion, '')].filter(Boolean);
}

/** Returns "Dayton" for "Dayton, OH", "Dayton Ohio" or "Ward 3, Dayton", and "Ohio" for "Ohio". */
export function getTownName(profile) {
  return listTownNames(profile)[0] ?? profile.region.trim();
}

export function normalizeTownName(name) {
  return normalizePhrase(name)
    .replace(' saint ', ' st ')
    .replace(' fort ', ' ft ')
    .replace(' mount ', ' mt ')
    .trim();
}

/** Returns a Map from a normalized name to its towns. "Newcastle upon Tyne" is also "Newcastle". */
export function indexTowns(towns) {
  const townsByName = new Map();
  for (const town of towns) {
    const fullName = normalizeTownName(town.name);
    const alias = TOWN_ALIASES[town.name] ?? fullName.replace(/ (?:upon|on|under) .*/, '');
    for (const name of new Set([fullName, alias])) {
      townsByName.set(name, [...(townsByName.get(name) ?? []), town]);
    }
  }
  return townsByName;
}

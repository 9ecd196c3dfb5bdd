import { maxBy } from 'es-toolkit/array';
import { normalizePhrase } from './words.js';

const POSTAL_CODES = {
  US: `AL Alabama, AK Alaska, AZ Arizona, AR Arkansas, CA California, CO Colorado, CT Connecticut,
    DE Delaware, DC District of Columbia, FL Florida, GA Georgia, HI Hawaii, ID Idaho, IL Illinois,
    IN Indiana, IA Iowa, KS Kansas, KY Kentucky, LA Louisiana, ME Maine, MD Maryland,
    MA Massachusetts, MI Michigan, MN Minnesota, MS Mississippi, MO Missouri, MT Montana,
    NE Nebraska, NV Nevada, NH New Hampshire, NJ New Jersey, NM New Mexico, NY New York,
    NC North Carolina, ND North Dakota, OH Ohio, OK Oklahoma, OR Oregon, PA Pennsylvania,
    RI Rhode Island, SC South Carolina, SD South Dakota, TN Tennessee, TX Texas, UT Utah,
    VT Vermont, VA Virginia, WA Washington, WV West Virginia, WI Wisconsin, WY Wyoming`,
  CA: `AB Alberta, BC British Columbia, MB Manitoba, NB New Brunswick, NS Nova Scotia, ON Ontario,
    NL Newfoundland, PE Prince Edward Island, QC Quebec, SK Saskatchewan`,
  AU: `ACT Australian Capital Territory, NSW New South Wales, NT Northern Territory, QLD Queensland,
    SA South Australia, TAS Tasmania, VIC Victoria, WA Western Australia`,
  GB: 'NI Northern Ireland',
};

// Cities that the catalogue lacks, and whose residents seldom write the nation after them.
const CITIES_BY_REGION = {
  GB: {
    Scotland: ['Aberdeen', 'Dundee', 'Edinburgh', 'Glasgow', 'Inverness', 'Perth', 'Stirling'],
    Wales: ['Cardiff', 'Swansea', 'Wrexham'],
    'Northern Ireland': ['Armagh', 'Belfast', 'Derry', 'Lisburn', 'Londonderry', 'Newry'],
  },
};
const NUMBERED_DISTRICT =
  /\b(?:(?:ward|district|precinct) \d+|\d\w* (?:ward|district|precinct))\b/gi;

function listCities(country) {
  return Object.entries(CITIES_BY_REGION[country] ?? {}).flatMap(([region, cities]) =>
    cities.map((city) => ({ city, region })),
  );
}

function listPostalCodes(country) {
  const matches = (POSTAL_CODES[country] ?? '').matchAll(/([A-Z]+) ([^,]+)/g);
  return Array.from(matches, ([, code, region]) => ({ code, region }));
}

/** "IN", "OR" and "LA" are words too, so a code counts only in capitals or at the end. */
function hasPostalCode(text, code) {
  const isLast = new RegExp(` ${code} (?:\\d+ )*(?:usa? )?$`, 'i').test(normalizePhrase(text));
  return isLast || new RegExp(`\\b${code}\\b`).test(text.replace(/\./g, ''));
}

/**
 * Returns the state, province or nation that the free `text` names, or null. The name that ends
 * last wins, then the longest: "Kansas City, MO" is Missouri and "West Virginia" is not Virginia.
 *
 * @param feeds The catalogue's rows for `country`.
 */
export function findRegion(text, { country, feeds }) {
  const phrase = normalizePhrase(text);
  const postalCodes = listPostalCodes(country);
  const regions = new Set([...feeds, ...postalCodes].map(({ region }) => region).filter(Boolean));
  const matches = [
    ...Array.from(regions, (region) => ({ region, name: normalizePhrase(region) })),
    ...postalCodes
      .filter(({ code }) => hasPostalCode(text, code))
      .map(({ code, region }) => ({ region, name: normalizePhrase(code) })),
  ]
    .filter(({ name }) => phrase.includes(name))
    .sort((first, second) => second.name.length - first.name.length);
  const lastMatch = maxBy(matches, ({ name }) => phrase.lastIndexOf(name) + name.length);
  const cityMatch = [...feeds, ...listCities(country)].find(
    ({ city }) => city && phrase.includes(normalizePhrase(city)),
  );
  return (lastMatch ?? cityMatch)?.region || null;
}

/** Returns "Dayton" for a profile's `region` of "Dayton, OH", "Dayton Ohio" or "Ward 3, Dayton". */
export function getTownName({ country, region: text }) {
  const [firstPart = '', ...otherParts] = text
    .replace(NUMBERED_DISTRICT, '')
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
  if (otherParts.length > 0) return firstPart;
  const regionNames = listPostalCodes(country).flatMap(({ code, region }) => [code, region]);
  const trailingRegion = new RegExp(`(?:^| )(?:${regionNames.join('|')})(?: \\d+)?$`, 'i');
  return firstPart.replace(trailingRegion, '') || firstPart;
}

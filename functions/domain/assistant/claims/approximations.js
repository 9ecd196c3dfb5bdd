// Quantities without a number of their own: "thousands of families", "rents doubled", "half of us".

import { range, sumBy } from 'es-toolkit/math';
import { parseNumberWords } from './numberWords.js';

const EXPONENTS = new Map([
  ...['tens', 'dozens', 'decenas', 'docenas'].map((word) => [word, 1]),
  ...['hundreds', 'cientos', 'centenares'].map((word) => [word, 2]),
  ...['thousands', 'miles', 'millares'].map((word) => [word, 3]),
  ...['millions', 'millones', 'multimillion', 'multi-million'].map((word) => [word, 6]),
  ...['billions', 'multibillion', 'multi-billion'].map((word) => [word, 9]),
  ...['trillions', 'billones'].map((word) => [word, 12]),
]);
// "miles" is a distance unless "de" follows, and "tens" needs what it multiplies.
const AMOUNT_WORD = `(?:${[...EXPONENTS.keys()].join('|')})\\b`;
const FIRST_AMOUNT_WORD = `(?!miles\\b(?! de )|tens\\b(?! of ))${AMOUNT_WORD}`;

const RATIO_SOURCES = [
  [2, 'doubled(?! (?:down|as an?|back)\\b)|twice as|el doble|duplic(?:ó|amos|aron|ad[oa]s?)'],
  [3, 'tripled|trebled|el triple|triplic(?:ó|amos|aron|ad[oa]s?)'],
  [4, 'quadrupled|cuadruplic(?:ó|amos|aron|ad[oa]s?)'],
];
const HALF_SOURCE = [
  'halved',
  'half(?<!\\b(?:first|second|other|latter|a|(?:north|south|east|west)(?:ern)?) half)(?= of )',
  'half(?<=\\b(?:in|by|nearly|almost|about|over|than) half)(?![ -]an?\\b)',
  'la mitad',
].join('|');

// Too often idioms to be claims ("half the battle", "double check"), but they support one.
const SUPPORTING_SOURCES = [
  ['figure:50%', 'half(?![ -](?:an?|past)\\b)|halves?|halving'],
  ['ratio:2', 'doubles?|doubling|duplicar'],
  ['ratio:3', 'triples?|tripling|triplicar'],
];

const DENOMINATORS = { third: 3, tercio: 3, quarter: 4, fourth: 4, cuarto: 4, fifth: 5 };
// "a third", "un cuarto" and "1/3" need "of", because alone they are an ordinal, a room and a date.
const FRACTION_SOURCE = [
  '(?:one|two|three|four)-(?:third|quarter|fourth|fifth)s?',
  '(?:un|dos) tercios?',
  '(?:(?:a|one|two|three|four) (?:third|quarter|fifth)s?|(?:un|tres) cuartos?|[1-9]/[2-9])(?= of (?!a )| del? (?!hora|baño))',
].join('|');

const buildClaim = (keys) => ({ type: 'figure', acceptedKeys: keys, providedKeys: keys });

/** The key by which `value` supports a vague amount. "Thousands" takes at least 2,000. */
export function getMagnitudeKey(value) {
  return `magnitude:${Math.floor(Math.log10(value / 2))}`;
}

/** "Thousands" spans three powers of ten; "hundreds" and "tens of thousands" span one. */
function parseVagueAmount([text]) {
  const words = text.toLowerCase().split(/ (?:of|de) /);
  const exponent = sumBy(words, (word) => EXPONENTS.get(word));
  const exponents = range(exponent, exponent + (exponent % 3 === 0 ? 3 : 1));
  const acceptedKeys = exponents.map((value) => `magnitude:${value}`);
  return { type: 'figure', acceptedKeys, providedKeys: acceptedKeys.slice(0, 1) };
}

function parseFraction([text]) {
  const [numerator, denominator] = text
    .toLowerCase()
    .replace(/^a /, 'one ')
    .replace(/s$/, '')
    .split(/[- /]/)
    .map((term) => DENOMINATORS[term] ?? parseNumberWords(term));
  return buildClaim([`figure:${Math.round((100 * numerator) / denominator)}%`]);
}

const createMatcher = (source, parseMatch) => ({
  pattern: new RegExp(`\\b(?<![#@])(?:${source})(?![\\wà-ÿ])`, 'gi'),
  parseMatch,
});

export const FRACTION_MATCHERS = [
  createMatcher(FRACTION_SOURCE, parseFraction),
  createMatcher(HALF_SOURCE, () => buildClaim(['figure:50%'])),
];

export const APPROXIMATION_MATCHERS = [
  createMatcher(`${FIRST_AMOUNT_WORD}(?: (?:of|de) ${AMOUNT_WORD}){0,2}`, parseVagueAmount),
  ...RATIO_SOURCES.map(([ratio, source]) =>
    createMatcher(source, () => buildClaim([`ratio:${ratio}`])),
  ),
  ...SUPPORTING_SOURCES.map(([key, source]) =>
    createMatcher(source, () => ({ type: 'figure', acceptedKeys: [], providedKeys: [key] })),
  ),
];

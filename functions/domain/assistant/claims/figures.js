import { getMagnitudeKey } from './approximations.js';
import { MULTIPLIERS, NUMBER_WORDS_SOURCE, parseNumberWords } from './numberWords.js';

const MAGNITUDES = new Map([
  ['mil millones', 1e9],
  ...MULTIPLIERS,
  ['k', 1e3],
  ...['m', 'mn', 'millions', 'millionen', 'milhões', 'milioni'].map((word) => [word, 1e6]),
  ...['b', 'bn', 'milliard', 'milliards', 'milliarden'].map((word) => [word, 1e9]),
  ['tn', 1e12],
]);

const UNITS = new Map([
  ...['%', 'percent', 'per cent', 'por ciento', 'prozent'].map((word) => [word, '%']),
  ...['dollars', 'dollar', 'usd', 'dólares', 'de dólares', 'pesos', 'de pesos'].map((word) => [
    word,
    '$',
  ]),
  ...['pounds', 'gbp'].map((word) => [word, '£']),
  ...['€', 'euros', 'de euros', 'euro', 'eur'].map((word) => [word, '€']),
]);

// From this size on, "$2 million" and "2 million" are taken to be the same fact.
const MIN_UNITLESS_AMOUNT = 100_000;

const DIGITS = String.raw`\d{1,3}(?:[\u00a0\u202f ]\d{3}(?!\d))+(?:[.,]\d+)?|\d+(?:[.,]\d+)*|(?<![^\s$£€])\.\d+`;
const buildSuffixSource = (words) =>
  String.raw`(?:[\s-]?(${[...words.keys()].join('|')})(?![a-zà-ÿ]))?`;

// The lookbehinds skip digits that belong to a name, such as #Ward3 or COVID-19. A leading
// "millones" is a vague amount.
const FIGURE_PATTERN = new RegExp(
  String.raw`(?:([$£€¥₹])\s?|(?<![\wà-ÿ#@])(?<!covid-|\b[a-z]-))(?:(?![mb]illones)(${NUMBER_WORDS_SOURCE})|(${DIGITS})(?:st|nd|rd|th)?)` +
    buildSuffixSource(MAGNITUDES) +
    buildSuffixSource(UNITS),
  'gi',
);
const PERCENT_RANGE_END_PATTERN = /^(?:\s?[-–]\s?| to | al? )[\d.]+\s?(?:%|per ?cent|por ciento)/;
const RANGE_END_PATTERN = new RegExp(
  String.raw`^(?:[-–]| to | and )[$£€]?(\d+(?:\.\d+)?)${buildSuffixSource(MAGNITUDES)}`,
  'i',
);
const RANGE_END_LENGTH = 24;

// "ñ" counts only in a lower-case word, since English text has names such as Peña.
const SPANISH_CONTEXT_PATTERN = /[¿¡]| [a-z]+ñ| (?:el|la|los|las|del|y|en|con|hay|hace|una) /;
const CONTEXT_LENGTH = 60;

/** "dos" is also a Portuguese preposition, and "once" an English adverb. */
function isHomograph({ 0: text, index, input }) {
  if (!/^(?:dos|once)$/i.test(text)) return false;
  const context = input.slice(Math.max(0, index - CONTEXT_LENGTH), index + CONTEXT_LENGTH);
  return !SPANISH_CONTEXT_PATTERN.test(context);
}

/** The last separator is a decimal mark, unless it repeats or is alone before three digits. */
function parseDigits(digits, hasEnglishMagnitude) {
  const groups = digits.replace(/\s/g, '').split(/[.,]/);
  const separators = digits.match(/[.,]/g) ?? [];
  const isInteger =
    separators.length === 1
      ? groups[1].length === 3 &&
        Number(groups[0]) > 0 &&
        !(hasEnglishMagnitude && separators[0] === '.')
      : separators.at(-1) === separators[0];
  return Number(isInteger ? groups.join('') : `${groups.slice(0, -1).join('')}.${groups.at(-1)}`);
}

/** True for "no one", "Third, …" and a list's "2.", which state no quantity. */
function isRhetorical({ 0: text, index, input }) {
  const nextCharacter = input[index + text.length];
  const isLineStart = index === 0 || input[index - 1] === '\n';
  return (
    /^(?:one|first|second|zero|uno)$/i.test(text) ||
    /^mil gracias/i.test(input.substr(index, text.length + 8)) ||
    (/^[a-z]+(?:rd|th)$/i.test(text) && nextCharacter === ',') ||
    (/^\d\d?$/.test(text) && isLineStart && /^[.)] /.test(input.substr(index + text.length, 2)))
  );
}

/** In "$2-3 million" the end's magnitude applies to the start, but not in "$500 to $2 million". */
function findRangeMagnitude(startValue, followingText) {
  const [, endDigits, magnitude] = followingText.match(RANGE_END_PATTERN) ?? [];
  return startValue < Number(endDigits) ? magnitude : undefined;
}

function parseFigure(match) {
  const [text, currency, words, digits, ownMagnitude, unitWord] = match;
  if (/^once$/i.test(text) && isHomograph(match)) return null;
  const end = match.index + text.length;
  const followingText = match.input.slice(end, end + RANGE_END_LENGTH);
  // "1.500 million" is one and a half million, and "1.500 millones" is 1,500 of them.
  const hasEnglishMagnitude = /^(?:[kmb]|[mbt]n|\w+illion)$/i.test(ownMagnitude ?? '');
  const baseValue = digits ? parseDigits(digits, hasEnglishMagnitude) : parseNumberWords(words);
  const magnitude = ownMagnitude ?? (currency && findRangeMagnitude(baseValue, followingText));
  const value = Number(
    (baseValue * (MAGNITUDES.get(magnitude?.toLowerCase()) ?? 1)).toPrecision(15),
  );
  const rangeUnit = PERCENT_RANGE_END_PATTERN.test(followingText) ? '%' : '';
  const unit = currency ?? UNITS.get(unitWord?.toLowerCase()) ?? rangeUnit;
  const keys = [`figure:${value}${unit}`];
  if (unit !== '%' && value >= MIN_UNITLESS_AMOUNT) {
    const [ownKey, otherKey] = unit ? ['money', 'count'] : ['count', 'money'];
    return {
      type: 'figure',
      acceptedKeys: [...keys, `${otherKey}:${value}`],
      providedKeys: [...keys, `${ownKey}:${value}`, getMagnitudeKey(value)],
    };
  }
  const isYear = /^(?:19|20)\d\d$/.test(text);
  return {
    type: isYear ? 'date' : 'figure',
    acceptedKeys: isRhetorical(match) || isHomograph(match) ? [] : keys,
    providedKeys: isYear || unit === '%' ? keys : [...keys, getMagnitudeKey(value)],
  };
}

function parsePhoneNumber([text]) {
  const digits = text.replace(/\D/g, '');
  const nationalKey = `phone:${digits.slice(-10)}`;
  return {
    type: 'figure',
    acceptedKeys: [nationalKey],
    providedKeys: [nationalKey, `phone:${digits.slice(-7)}`],
  };
}

export const PHONE_MATCHER = {
  pattern:
    /\+\d(?:[ ().-]{0,2}\d){7,14}|(?:\(\d{3}\) ?|\b\d{3}[ .-]|\b)\d{3}[.-]\d{4}\b|\b0\d{2,4} \d{3,4} ?\d{3,4}\b/g,
  parseMatch: parsePhoneNumber,
};

export const FIGURE_MATCHER = { pattern: FIGURE_PATTERN, parseMatch: parseFigure };

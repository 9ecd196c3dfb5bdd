import { MONTH_NAMES, WEEKDAY_NAMES } from './calendarNames.js';
import { DAY_WORDS_SOURCE, parseNumberWords } from './numberWords.js';

// These are ordinary words too, so they count as weekdays only beside a date, time or preposition.
const AMBIGUOUS_WEEKDAY = String.raw`(?:sun|mon|weds?|sat)\b`;

const MONTH = `(${MONTH_NAMES.flat().join('|')})(?![a-zà-ÿ])`;
const DAY = String.raw`(3[01]|[12]\d|0?[1-9])(?:st|nd|rd|th|er)?\b(?![.,:]\d|%)`;
const YEAR = String.raw`((?:19|20)\d\d)\b`;
const WEEKDAY = `(${WEEKDAY_NAMES.flat().join('|')})`;
const WEEKDAY_PREFIX = String.raw`\b(?:${WEEKDAY}(?:(?<=\b[a-z]{3,5})\.)?,? (?:the )?)?`;
const YEAR_SUFFIX = `(?:,? (?:del? )?${YEAR})?`;

const parseMonth = (name) =>
  MONTH_NAMES.findIndex((names) => names.includes(name.toLowerCase())) + 1;
const parseWeekday = (name) =>
  WEEKDAY_NAMES.findIndex((names) => names.includes(name.toLowerCase()));
/** In lower case these are verbs: "12 may lose their homes". */
const isVerb = (monthName) => ['may', 'march', 'mar'].includes(monthName);

function buildClaim(key, ...impliedKeys) {
  return { type: 'date', acceptedKeys: [key], providedKeys: [key, ...impliedKeys] };
}

function buildMonthClaim(month, year) {
  return year
    ? buildClaim(`month:${year}-${month}`, `month:${month}`, `figure:${year}`)
    : buildClaim(`month:${month}`);
}

/** A source's date supports each less specific form of itself. */
function buildDayClaim({ year, month, day, weekdayName }) {
  const dayKey = `day:${Number(month)}-${Number(day)}`;
  const statedKey = year ? `${dayKey}-${year}` : dayKey;
  const claim = buildClaim(
    statedKey,
    dayKey,
    `ordinal:${Number(day)}`,
    ...buildMonthClaim(Number(month), year).providedKeys,
  );
  if (year) {
    const weekday = new Date(Date.UTC(year, month - 1, day)).getUTCDay();
    claim.providedKeys.push(`${dayKey}/weekday:${weekday}`);
  }
  if (weekdayName) {
    const weekdayKey = `weekday:${parseWeekday(weekdayName)}`;
    claim.providedKeys.push(weekdayKey);
    claim.qualifierKeys = [weekdayKey, `${dayKey}/${weekdayKey}`];
  }
  return claim;
}

/** "3 march at the library" is a date, since no verb or object follows the month. */
function parseDayFirstDate(match) {
  const [text, weekdayName, day, monthName, year] = match;
  const followingText = match.input.slice(match.index + text.length);
  const isAmbiguous = isVerb(monthName) && text === `${day} ${monthName}`;
  if (isAmbiguous && /^ (?!at )[a-z]/.test(followingText)) return null;
  return buildDayClaim({ weekdayName, month: parseMonth(monthName), day, year });
}

const parseLoneWeekday = ([, name]) => buildClaim(`weekday:${parseWeekday(name)}`);

/** "3/4/2027" is March 4 or April 3, so either reading matches. */
function parseNumericDate([text, weekdayName, first, second, yearDigits]) {
  const year = yearDigits?.padStart(4, '20');
  const readings = [
    { month: first, day: second },
    { month: second, day: first },
  ]
    .filter(({ month, day }) => month >= 1 && month <= 12 && day >= 1 && day <= 31)
    .map((date) => buildDayClaim({ ...date, year, weekdayName }));
  if (readings.length === 0) return null;
  const mergeKeys = (name) => readings.flatMap((reading) => reading[name] ?? []);
  return {
    type: 'date',
    acceptedKeys: text === '24/7' ? [] : mergeKeys('acceptedKeys'),
    qualifierKeys: mergeKeys('qualifierKeys'),
    providedKeys: mergeKeys('providedKeys'),
  };
}

const createMatcher = (source, parseMatch) => ({ pattern: new RegExp(source, 'gi'), parseMatch });

/** Ordered from the most specific form to the least. */
export const DATE_MATCHERS = [
  // The day that has no month of its own in "March 3-5" and "3-5 March".
  createMatcher(
    String.raw`\b(?=\d)(?<=\b${MONTH}\.? \d\d?[-–])${DAY}(?!\s?[ap]\.?m\b)`,
    ([, monthName, day]) => buildDayClaim({ month: parseMonth(monthName), day }),
  ),
  createMatcher(String.raw`\b${DAY}(?=[-–]\d\d? ${MONTH})`, ([, day, monthName]) =>
    isVerb(monthName) ? null : buildDayClaim({ month: parseMonth(monthName), day }),
  ),
  createMatcher(
    String.raw`${WEEKDAY_PREFIX}${YEAR}-(\d\d)-(\d\d)`,
    ([, weekdayName, year, month, day]) => buildDayClaim({ weekdayName, year, month, day }),
  ),
  createMatcher(
    String.raw`${WEEKDAY_PREFIX}${MONTH}\.? (?:the )?${DAY}${YEAR_SUFFIX}`,
    ([, weekdayName, monthName, day, year]) =>
      buildDayClaim({ weekdayName, month: parseMonth(monthName), day, year }),
  ),
  createMatcher(
    String.raw`${WEEKDAY_PREFIX}${DAY}\.?[º°]? (?:of |de )?${MONTH}${YEAR_SUFFIX}`,
    parseDayFirstDate,
  ),
  createMatcher(
    `${WEEKDAY_PREFIX}(${DAY_WORDS_SOURCE}) (?:of|de) ${MONTH}${YEAR_SUFFIX}`,
    ([, weekdayName, dayWords, monthName, year]) =>
      buildDayClaim({
        weekdayName,
        month: parseMonth(monthName),
        day: parseNumberWords(dayWords),
        year,
      }),
  ),
  createMatcher(String.raw`${WEEKDAY_PREFIX}(\d\d?)/(\d\d?)(?:/(\d{4}|\d\d))?\b`, parseNumericDate),
  createMatcher(String.raw`${WEEKDAY_PREFIX}(\d\d?)[.-](\d\d?)[.-]${YEAR}`, parseNumericDate),
  createMatcher(String.raw`\b${MONTH},? (?:of |del? )?${YEAR}`, ([, monthName, year]) =>
    buildMonthClaim(parseMonth(monthName), year),
  ),
  createMatcher(
    String.raw`\b(?<=\b(?:in|by|of|since|until|through|from|before|after|during|last|next|this|early|late|mid)[ -])${MONTH}`,
    ([, monthName]) => (isVerb(monthName) ? null : buildMonthClaim(parseMonth(monthName))),
  ),
  // Spanish months are in lower case, so "de Julio" names a person, and "mar" is the sea.
  createMatcher(
    String.raw`\b(?<=\b(?:en|de|desde|hasta|para|próximo|pasado) )${MONTH}`,
    ([, monthName]) =>
      /^[a-z]{4}/.test(monthName) ? buildMonthClaim(parseMonth(monthName)) : null,
  ),
  createMatcher(
    String.raw`\b(?!${AMBIGUOUS_WEEKDAY})${WEEKDAY}(?:(?<=[a-z]{5})s)?(?![\wà-ÿ])`,
    parseLoneWeekday,
  ),
  createMatcher(
    String.raw`\b(${AMBIGUOUS_WEEKDAY})(?:(?<=\b(?:on|next|every|until) \w+)|(?=\.?,? (?:at \d|\d\d?(?:[-–:]\d|\s?[ap]\.?m\b))))`,
    parseLoneWeekday,
  ),
  createMatcher(String.raw`\b(?<=\bthe )(\d\d?)(?:st|nd|rd|th)\b(?! [a-z]{3})`, ([, day]) => ({
    type: 'date',
    acceptedKeys: [`ordinal:${day}`, `figure:${day}`],
    providedKeys: [`ordinal:${day}`, `figure:${day}`],
  })),
];

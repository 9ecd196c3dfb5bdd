// English, Spanish, French, German and Portuguese month names, January first.
const MONTH_NAMES = [
  'january jan enero janvier januar janeiro',
  'february feb febrero février februar fevereiro',
  'march mar marzo mars märz março',
  'april apr abril avril',
  'may mayo mai maio',
  'june jun junio juin juni junho',
  'july jul julio juillet juli julho',
  'august aug agosto août',
  'september sept sep septiembre septembre setembro',
  'october oct octubre octobre oktober outubro',
  'november nov noviembre novembre novembro',
  'december dec diciembre décembre dezember dezembro',
].map((names) => names.split(' '));
const WEEKDAY_PREFIXES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

const MONTH = `(${MONTH_NAMES.flat().join('|')})(?![a-zà-ÿ])`;
const DAY = String.raw`(3[01]|[12]\d|0?[1-9])(?:st|nd|rd|th|er)?\b(?![.,:]\d|%)`;
const YEAR = String.raw`((?:19|20)\d\d)\b`;
const WEEKDAY = '((?:sun|mon|tues|wednes|thurs|fri|satur)day)';
const WEEKDAY_PREFIX = String.raw`\b(?:${WEEKDAY},? (?:the )?)?`;
const YEAR_SUFFIX = `(?:,? (?:de )?${YEAR})?`;

const parseMonth = (name) =>
  MONTH_NAMES.findIndex((names) => names.includes(name.toLowerCase())) + 1;
const parseWeekday = (name) => WEEKDAY_PREFIXES.indexOf(name.slice(0, 3).toLowerCase());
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

function parseNamedDate({ monthName, ...date }) {
  return isVerb(monthName) ? null : buildDayClaim({ ...date, month: parseMonth(monthName) });
}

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

/** A time without a.m. or p.m. matches either half of the day. */
function parseTime([, hourDigits, minuteDigits = 0, meridiem]) {
  const key = `time:${hourDigits % 12}:${Number(minuteDigits)}`;
  let period = meridiem?.toLowerCase();
  if (!period && hourDigits > 12) period = 'p';
  if (!period && hourDigits.startsWith('0')) period = 'a';
  const keys = (period ? [period] : ['p', 'a']).map((suffix) => key + suffix);
  return { type: 'date', acceptedKeys: keys, providedKeys: keys };
}

const createMatcher = (source, parseMatch) => ({ pattern: new RegExp(source, 'gi'), parseMatch });

/** Ordered from the most specific form to the least. */
export const DATE_MATCHERS = [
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
    String.raw`${WEEKDAY_PREFIX}${DAY}\.? (?:of |de )?${MONTH}${YEAR_SUFFIX}`,
    ([, weekdayName, day, monthName, year]) =>
      parseNamedDate({ weekdayName, monthName, day, year }),
  ),
  createMatcher(String.raw`${WEEKDAY_PREFIX}(\d\d?)/(\d\d?)(?:/(\d{4}|\d\d))?\b`, parseNumericDate),
  createMatcher(String.raw`${WEEKDAY_PREFIX}(\d\d?)[.-](\d\d?)[.-]${YEAR}`, parseNumericDate),
  createMatcher(String.raw`\b${MONTH},? (?:of |de )?${YEAR}`, ([, monthName, year]) =>
    buildMonthClaim(parseMonth(monthName), year),
  ),
  createMatcher(
    String.raw`\b(?<=\b(?:in|by|since|until|through|from|last|next|this|early|late|mid)[ -])${MONTH}`,
    ([, monthName]) => (isVerb(monthName) ? null : buildMonthClaim(parseMonth(monthName))),
  ),
  createMatcher(String.raw`\b(?:${WEEKDAY}s?|tues?|thu(?:rs?)?|fri)\b`, ([name]) =>
    buildClaim(`weekday:${parseWeekday(name)}`),
  ),
  createMatcher(
    String.raw`\b(1[0-2]|0?[1-9])(?:[:.]([0-5]\d))?\s?([ap])(?:\.m\.|\.?m\b)`,
    parseTime,
  ),
  createMatcher(String.raw`\b(2[0-3]|[01]?\d):([0-5]\d)\b`, parseTime),
  createMatcher(String.raw`\bnoon\b`, () => buildClaim('time:0:0p')),
  createMatcher(String.raw`\b(?<=\bthe )(\d\d?)(?:st|nd|rd|th)\b(?! [a-z]{3})`, ([, day]) => ({
    type: 'date',
    acceptedKeys: [`ordinal:${day}`, `figure:${day}`],
    providedKeys: [`ordinal:${day}`, `figure:${day}`],
  })),
];

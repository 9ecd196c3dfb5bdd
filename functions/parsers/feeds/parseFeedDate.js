import { convertToInstant } from '../../domain/calendar/eventTimes.js';
import { isValidTimeZone, MINUTE_MS } from '../../domain/time.js';
import { translateMonth } from './translateMonth.js';

const MAX_DATE_LENGTH = 200;
// Date.parse knows only UTC and the North American abbreviations of RFC 822.
const ZONE_OFFSETS = {
  BST: '+0100',
  WET: '+0000',
  WEST: '+0100',
  CET: '+0100',
  CEST: '+0200',
  EET: '+0200',
  EEST: '+0300',
  SAST: '+0200',
  MSK: '+0300',
  WAT: '+0100',
  EAT: '+0300',
  PKT: '+0500',
  SGT: '+0800',
  HKT: '+0800',
  KST: '+0900',
  JST: '+0900',
  AWST: '+0800',
  ACST: '+0930',
  ACDT: '+1030',
  AEST: '+1000',
  AEDT: '+1100',
  NZST: '+1200',
  NZDT: '+1300',
  NST: '-0330',
  NDT: '-0230',
  AST: '-0400',
  ADT: '-0300',
  AKST: '-0900',
  AKDT: '-0800',
  HST: '-1000',
};
const ZONE_SUFFIX = /(?:\dZ|\b[A-Z]{1,4}|:\d\d(?:\.\d+)?\s*(?:GMT|UTC)?[+-]\d\d:?(?:\d\d)?)$/i;
// Zones whose offset depends on the date.
const NAMED_ZONE = /\b(?:[ECMP]T|[A-Z][a-z]+(?:\/[A-Z]\w+)+)$/;
const IANA_NAMES = {
  ET: 'America/New_York',
  CT: 'America/Chicago',
  MT: 'America/Denver',
  PT: 'America/Los_Angeles',
};
const NUMERIC_DATE = /^\D*(\d{1,2})[./-](\d{1,2})[./-](\d{4}|\d\d?)\b/;
// Date.parse reads a text without a year, such as "Volume 5", as a date in 2001.
const YEAR = /(?<![+\d-])\d{4}|\d[ -][a-z]{3,}[ -]\d\d(?!:)/i;

/** Rewrites the forms that Date.parse rejects or misreads. */
function normalizeDateText(text) {
  return (
    translateMonth(text.replace(/<[^<>]*>/g, '').trim())
      // "10:00 (CEST)" and "10:00 GMT+0100 (British Summer Time)"
      .replace(/(:\d\d) \(([A-Z]{3,4})\)$/, '$1 $2')
      .replace(/ \([^()]*\)$/, '')
      .replace(/\b[A-Z]{3,4}$/, (zone) => ZONE_OFFSETS[zone] ?? zone)
      // "June 1st, 2027 - 10:00am" and "3 p.m."
      .replace(/(\d)(?:st|nd|rd|th)\b/, '$1')
      .replace(
        /(\d+)((?::\d\d)*) ?([ap])\.?m\b\.?/i,
        (match, hours, rest, period) => `${hours}${rest || ':00'} ${period}m`,
      )
      .replace(/ (?:-|at) (?=\d+:)/, ' ')
      // "10:00+02" and "10:00 GMT+2"
      .replace(
        /(:[\d.]+\s*(?:GMT|UTC)?[+-])(\d\d?)$/,
        (match, time, hours) => `${time}${hours.padStart(2, '0')}00`,
      )
  );
}

/** Returns null for "01/06/2027", which is 1 June or 6 January depending on the country. */
function putMonthFirst(text) {
  const [match, first, second, year] = text.match(NUMERIC_DATE) ?? [];
  if (!match) return text;
  const month = Math.min(first, second);
  const day = Math.max(first, second);
  return day > 12 || day === month ? text.replace(match, `${month}/${day}/${year}`) : null;
}

function parseWithUtcDefault(text) {
  if (ZONE_SUFFIX.test(text) && !/[ap]m$/i.test(text)) return Date.parse(text);
  return Date.parse(/\dT\d/.test(text) ? `${text}Z` : `${text} GMT`);
}

function parseTimeMs(text) {
  const [zoneName] = text.match(NAMED_ZONE) ?? [];
  if (!zoneName) return parseWithUtcDefault(text);
  const timeZone = IANA_NAMES[zoneName] ?? zoneName;
  const localMs = parseWithUtcDefault(text.replace(NAMED_ZONE, '').trim());
  if (Number.isNaN(localMs) || !isValidTimeZone(timeZone)) return NaN;
  const [, date, clockTime] =
    new Date(localMs).toISOString().match(/^(2[\d-]{9})T(\d\d:\d\d)/) ?? [];
  if (!date) return NaN;
  return Date.parse(convertToInstant(date, clockTime, timeZone)) + (localMs % MINUTE_MS);
}

/** Returns an ISO instant no later than `now`, or null. A time without a zone is read as UTC. */
export function parseFeedDate(text, now) {
  if (!text || text.length > MAX_DATE_LENGTH) return null;
  const dateText = putMonthFirst(normalizeDateText(text));
  if (dateText === null || !(YEAR.test(dateText) || NUMERIC_DATE.test(dateText))) return null;
  const timeMs = parseTimeMs(dateText);
  // Publishing systems write an unset date as the epoch or as the year 1.
  return timeMs > 0 ? new Date(Math.min(timeMs, new Date(now))).toISOString() : null;
}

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
const ZONE_SUFFIX = /(?:\dZ|\b[A-Z]{1,4}|:\d\d(?:\.\d+)?\s*(?:GMT|UTC)?[+-]\d\d:?(?:\d\d)?|\))$/i;

/** Rewrites the forms that Date.parse rejects or misreads. */
function normalizeDateText(text) {
  return (
    text
      .trim()
      .replace(/\b[A-Z]{3,4}$/, (zone) => ZONE_OFFSETS[zone] ?? zone)
      // "June 1st, 2027 - 10:00am"
      .replace(/(\d)(?:st|nd|rd|th)\b/, '$1')
      .replace(/ (?:-|at) (?=\d+:)/, ' ')
      .replace(/(\d)([AP]M)\b/i, '$1 $2')
      // "10:00+02" and "10:00 GMT+2"
      .replace(
        /(:[\d.]+\s*(?:GMT|UTC)?[+-])(\d\d?)$/,
        (match, time, hours) => `${time}${hours.padStart(2, '0')}00`,
      )
  );
}

function addMissingZone(text) {
  if (ZONE_SUFFIX.test(text) && !/[AP]M$/i.test(text)) return text;
  return /\dT\d/.test(text) ? `${text}Z` : `${text} GMT`;
}

/** Returns an ISO instant no later than `now`, or null. A time without a zone is read as UTC. */
export function parseFeedDate(text, now) {
  // Date.parse finds a date in almost any text with a number, such as "Issue 5".
  if (!/\d+\D+\d+/.test(text ?? '')) return null;
  // "01/06/2027" is 1 June or 6 January, depending on the publisher's country.
  if (/\b\d{1,2}[./-]\d{1,2}[./-]\d{4}/.test(text)) return null;
  const timeMs = Date.parse(addMissingZone(normalizeDateText(text)));
  // Publishing systems write an unset date as the epoch or as the year 1.
  return Number.isNaN(timeMs) || timeMs <= 0
    ? null
    : new Date(Math.min(timeMs, new Date(now))).toISOString();
}

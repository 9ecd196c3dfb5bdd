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
  const withOffset = text.trim().replace(/\b[A-Z]{3,4}$/, (zone) => ZONE_OFFSETS[zone] ?? zone);
  const timeMs = Date.parse(addMissingZone(withOffset));
  return Number.isNaN(timeMs) ? null : new Date(Math.min(timeMs, new Date(now))).toISOString();
}

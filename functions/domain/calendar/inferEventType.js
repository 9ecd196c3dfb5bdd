import { normalizeForSearch } from '../text.js';

// English and Spanish, without accents. The first match wins: a "committee meeting" is a committee.
const TITLE_PATTERNS = {
  // After "at", a town hall is the venue.
  town_hall: /\b(?:(?<!\bat (?:\w+ )?)town hall|cabildo abierto|asamblea)/,
  phone_bank: /\b(?:phone ?bank|llamadas)/,
  canvass: /\b(?:canvass|doors?\b|doorstep|leaflet|puerta)/,
  meet_and_greet: /\b(?:meet[ -](?:and|&)[ -]greet|coffee with|house party|cafe con|encuentro)/,
  debate: /\b(?:debate|forum|hustings|foro\b)/,
  fundraiser: /\b(?:fundrais|recaudacion)/,
  rally: /\b(?:rally|mitin)/,
  volunteer_shift: /\b(?:volunteer|voluntari)/,
  interview: /\b(?:interview|entrevista)/,
  deadline: /\b(?:deadline|fecha limite)/,
  office_hours: /\b(?:office hours|surgery|drop-in|horario de atencion)/,
  committee: /\b(?:committee|comite|comision)/,
  public_meeting: /\b(?:(?:council|board|public) meeting|full council|hearing|pleno)/,
  site_visit: /\b(?:visit|walkabout)/,
  ceremony: /\b(?:ceremon|ribbon|inaugura)/,
};

/** Returns the entry of `eventTypes` that `title` suggests, or 'other'. */
export function inferEventType(title, eventTypes) {
  const text = normalizeForSearch(title);
  const isMatch = (type) => eventTypes.includes(type) && TITLE_PATTERNS[type].test(text);
  return Object.keys(TITLE_PATTERNS).find(isMatch) ?? 'other';
}

const HOUR = '(1[0-2]|0?[1-9])';
const MINUTES = String.raw`(?:[:.]([0-5]\d))?`;
const DAY_PERIOD = '(?:in the (?:morning|afternoon|evening)|at night|de la (?:mañana|tarde|noche))';
const RANGE_END = String.raw`(?:\s?[-–]\s?| (?:to|and|until|a) )\d\d?(?:[:.]\d\d)?\s?(?:[ap](?:\.\s?)?m\b|${DAY_PERIOD})`;
// Any other word after the number is what it counts, as in "at 3 schools".
const HOUR_END = String.raw`$|\n|[.,;!?](?!\d)| (?:on|in|at|en|this|tonight|tomorrow|sharp)\b`;

const buildTimeClaim = (keys) => ({ type: 'date', acceptedKeys: keys, providedKeys: keys });

/** A time without a.m. or p.m. matches either half of the day. */
function listTimeKeys(hourDigits, minuteDigits = 0, meridiem = '') {
  const key = `time:${hourDigits % 12}:${Number(minuteDigits)}`;
  let period = meridiem.toLowerCase();
  if (!period && hourDigits > 12) period = 'p';
  if (!period && hourDigits.startsWith('0')) period = 'a';
  return (period ? [period] : ['p', 'a']).map((suffix) => key + suffix);
}

function parseTime([, hourDigits, minuteDigits, meridiem]) {
  return buildTimeClaim(listTimeKeys(hourDigits, minuteDigits, meridiem));
}

/** Only its context makes a lone number an hour, so it matches the same figure too. */
function parseImpliedTime([, hourDigits, minuteDigits]) {
  const figureKeys = minuteDigits ? [] : [`figure:${Number(hourDigits)}`];
  return buildTimeClaim([...listTimeKeys(hourDigits, minuteDigits), ...figureKeys]);
}

/** The hour supports the same figure too, which is how "seis de la tarde" is read. */
function parseDayPeriodTime([, hourDigits, minuteDigits, dayPeriod]) {
  const keys = listTimeKeys(
    hourDigits,
    minuteDigits,
    /morning|mañana/i.test(dayPeriod) ? 'a' : 'p',
  );
  return { ...buildTimeClaim(keys), providedKeys: [...keys, `figure:${Number(hourDigits)}`] };
}

/** The start of a range comes first, because it is recognised by the time that follows it. */
export const TIME_MATCHERS = [
  [String.raw`\b(?<!\d[.,:])${HOUR}${MINUTES}(?=${RANGE_END}| o['’]clock)`, parseImpliedTime],
  [String.raw`\b${HOUR}${MINUTES}\s?([ap])(?:\.\s?m\.|\.?m\b)`, parseTime],
  [String.raw`\b${HOUR}${MINUTES} (${DAY_PERIOD})`, parseDayPeriodTime],
  [String.raw`\b(2[0-3]|[01]?\d)[:h]([0-5]\d)\b`, parseTime],
  [String.raw`\b(?=\d)(?<=\b(?:at|a las) )${HOUR}(?=${HOUR_END})`, parseImpliedTime],
  [String.raw`\b(?=\d)(?<=\ba las )(1[3-9]|2[0-3])(?= horas| h\b|${HOUR_END})`, parseTime],
  [String.raw`\b(?:noon|midday|mediodía)\b`, () => buildTimeClaim(['time:0:0p'])],
].map(([source, parseMatch]) => ({ pattern: new RegExp(source, 'gi'), parseMatch }));

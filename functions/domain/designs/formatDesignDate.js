import { memoize } from 'es-toolkit/function';
import { upperFirst } from 'es-toolkit/string';

const DATE = { weekday: 'long', month: 'long', day: 'numeric' };
const TIME = { hour: 'numeric', minute: '2-digit' };
const DATE_STYLES = {
  day: { day: 'numeric' },
  month: { month: 'long' },
  time: TIME,
  date: DATE,
  dateTime: { ...DATE, ...TIME },
};

const getFormatter = memoize(
  ({ languageTag, style, timeZone }) =>
    new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone }),
  { getCacheKey: ({ languageTag, style, timeZone }) => `${languageTag} ${style} ${timeZone}` },
);

/** Formats an ISO instant in `timeZone`, or a calendar date without one, to start a line. */
export function formatDesignDate(value, { locale, country, style, timeZone = 'UTC' }) {
  // The Spanish locale has no region, and the country decides between a 12- and a 24-hour clock.
  const languageTag = locale === 'es' && /^[A-Z]{2}$/.test(country) ? `es-${country}` : locale;
  return upperFirst(getFormatter({ languageTag, style, timeZone }).format(new Date(value)));
}

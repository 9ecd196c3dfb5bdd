import { getCalendars, getLocales } from 'expo-localization';

export function getDeviceLocale() {
  const [{ regionCode, languageCode }] = getLocales();
  const [{ timeZone, firstWeekday }] = getCalendars();
  return {
    /** May be null, or a region that is no country, such as '419' in es-419. */
    country: regionCode,
    language: languageCode ?? 'en',
    timeZone: timeZone ?? 'UTC',
    /** 0 is Sunday. */
    firstWeekday: (firstWeekday ?? 1) - 1,
  };
}

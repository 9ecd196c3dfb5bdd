import { getCalendars, getLocales } from 'expo-localization';

export function getDeviceLocale() {
  const [{ regionCode, languageCode }] = getLocales();
  const [{ timeZone, firstWeekday }] = getCalendars();
  return {
    country: regionCode ?? 'US',
    language: languageCode ?? 'en',
    timeZone: timeZone ?? 'UTC',
    /** 0 is Sunday. */
    firstWeekday: (firstWeekday ?? 1) - 1,
  };
}

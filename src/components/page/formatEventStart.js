import { formatInstant } from '../../i18n/format.js';

export function formatEventStart({ starts_at, is_all_day, time_zone }) {
  return formatInstant(starts_at, is_all_day ? 'weekday' : 'dateTime', time_zone);
}

import { getAllCountries } from 'countries-and-timezones';
import { languages } from 'countries-list';
import { sortBy, union } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';

const getCountries = once(getAllCountries);

export const getCountryOptions = once(() =>
  sortBy(
    Object.values(getCountries()).map(({ id, name }) => ({ value: id, label: name })),
    ['label'],
  ),
);

export const getLanguageOptions = once(() =>
  sortBy(
    Object.entries(languages).map(([value, { name, native }]) => ({
      value,
      label: name === native ? name : `${name} (${native})`,
    })),
    ['label'],
  ),
);

/** Lists `selectedTimeZone`, then the zones of `country`, then all the others. */
export function getTimeZoneOptions(country, selectedTimeZone) {
  const countries = getCountries();
  const timeZones = [countries[country], ...Object.values(countries)].flatMap(
    (entry) => entry?.timezones ?? [],
  );
  return union([selectedTimeZone], timeZones).map((value) => ({
    value,
    label: value.replaceAll('_', ' ').split('/').reverse().join(', '),
  }));
}

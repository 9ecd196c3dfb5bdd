// Fixed words that go out with a draft, so they follow the writing language.

import { getPageLocale } from '../page/locale.js';

const ENGLISH = {
  aiDisclosure: 'Drafted with AI assistance.',
  releaseLine: 'FOR IMMEDIATE RELEASE',
  about: (name) => `About ${name}`,
  pressContact: 'Press contact',
};
const SPANISH = {
  aiDisclosure: 'Redactado con ayuda de inteligencia artificial.',
  releaseLine: 'PARA PUBLICACIÓN INMEDIATA',
  about: (name) => `Acerca de ${name}`,
  pressContact: 'Contacto de prensa',
};

export function getPublishedWording(profile) {
  return getPageLocale({ profile }) === 'es' ? SPANISH : ENGLISH;
}

/** Returns a press release's place and date. `calendarDate` is 'YYYY-MM-DD'. */
export function buildDateline(profile, calendarDate) {
  const options = { timeZone: 'UTC', year: 'numeric', month: 'long', day: 'numeric' };
  const formatter = new Intl.DateTimeFormat(getPageLocale({ profile }), options);
  return [profile.region, formatter.format(new Date(calendarDate))].filter(Boolean).join(', ');
}

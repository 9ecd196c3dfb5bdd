// Text that goes into a draft without the assistant, so it follows the writing language.

import { getPageLocale } from '../page/locale.js';

const ENGLISH = {
  monthlyOpening: (monthName) => `Here’s what I worked on in ${monthName}:`,
  monthlyClosing: 'Questions, or something I should look into? Get in touch.',
  thankYou:
    'This isn’t the result we worked for, but I’m proud of the campaign we ran.\n\nThank you to everyone who voted, gave their time or stopped to talk with me. What you told me still matters, and I’ll keep working on it.',
};
const SPANISH = {
  monthlyOpening: (monthName) => `Esto es lo que hice en ${monthName}:`,
  monthlyClosing: '¿Tienes preguntas o algo que deba revisar? Escríbeme.',
  thankYou:
    'No es el resultado por el que trabajamos, pero siento orgullo por la campaña que hicimos.\n\nGracias a quienes votaron, dieron su tiempo o se detuvieron a hablar conmigo. Lo que me contaron sigue importando, y seguiré trabajando en ello.',
};
const TEXTS_BY_LOCALE = { 'en-US': ENGLISH, 'en-GB': ENGLISH, es: SPANISH };

/** Returns the texts and date formats for `profile.language`, or else the English ones. */
export function getPrefilledTexts(profile) {
  const locale = getPageLocale({ profile });
  const formatDate = (date, options) =>
    new Intl.DateTimeFormat(locale, { timeZone: 'UTC', ...options }).format(new Date(date));
  return {
    ...TEXTS_BY_LOCALE[locale],
    formatMonth: (month) => formatDate(`${month}-01`, { month: 'long' }),
    formatMonthDay: (date) => formatDate(date, { month: 'long', day: 'numeric' }),
  };
}

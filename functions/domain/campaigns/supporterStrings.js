// Everything that Rostrum adds to a campaign for its recipients. The SMS texts use only GSM-7
// characters, because one "á" or "ó" would cut a segment from 160 characters to 70.

import { getPageLocale } from '../page/locale.js';

const ENGLISH = {
  nameFallback: 'friend',
  smsOptOut: 'Reply STOP to opt out',
  smsHelp: (senderName, email) => `These texts are from ${senderName}. For help, email ${email}`,
  unsubscribe: {
    action: 'Unsubscribe',
    title: 'Unsubscribe?',
    doneTitle: 'You’re unsubscribed',
    text: (senderName = 'this sender') => `You’ll get no more emails from ${senderName}.`,
    invalidTitle: 'This link isn’t complete',
    invalidText:
      'Open the unsubscribe link in the email again, or reply to the email and ask to be removed.',
  },
};

const SPANISH = {
  nameFallback: 'amigo/a',
  smsOptOut: 'Responde STOP para darte de baja',
  smsHelp: (senderName, email) =>
    `Estos mensajes son de ${senderName}. Si necesitas ayuda, escribe a ${email}`,
  unsubscribe: {
    action: 'Darme de baja',
    title: '¿Quieres darte de baja?',
    doneTitle: 'Te has dado de baja',
    text: (senderName = 'este remitente') => `No recibirás más correos de ${senderName}.`,
    invalidTitle: 'Este enlace está incompleto',
    invalidText: 'Vuelve a abrir el enlace del correo, o responde al correo para pedir la baja.',
  },
};

/** A campaign follows the writing language, which the page's own locale need not. */
export const getCampaignLocale = (profile) => getPageLocale({ profile });

export const getSupporterStrings = (locale) => (locale === 'es' ? SPANISH : ENGLISH);

import { parseContactMethod } from '../page/contactMethods.js';
import { getDisclaimer } from '../page/disclaimer.js';
import { getPageLocale } from '../page/locale.js';
import { getPageScope } from '../page/publication.js';

const ENGLISH = {
  subject: (name) => `Your message to ${name}`,
  reason: (name) =>
    `You received this reply because you contacted ${name}. It does not add you to a mailing list.`,
};
const SPANISH = {
  subject: (name) => `Tu mensaje a ${name}`,
  reason: (name) =>
    `Recibes esta respuesta porque contactaste con ${name}. No te añade a ninguna lista de correo.`,
};
const TEXTS_BY_LOCALE = { 'en-US': ENGLISH, 'en-GB': ENGLISH, es: SPANISH };

/**
 * Returns the page's first email address, or else `accountEmail`. A message in another `scope` than
 * the page's also gets `accountEmail`, so office mail is never answered to a campaign mailbox.
 */
export function getReplyToAddress({ profile, page, scope, accountEmail }) {
  const contacts = page && getPageScope({ profile, page }) === scope ? page.contacts : [];
  const emailMethod = contacts
    .filter(({ type }) => type === 'email')
    .map(({ type, value }) => parseContactMethod(value, { type }))
    .find(Boolean);
  return emailMethod?.value ?? accountEmail;
}

/**
 * The email does not quote the message: the sender's address is unverified, so a quotation would
 * let a visitor have their own text mailed to someone else.
 */
export function buildReplyEmail({ profile, page, scope, accountEmail, text }) {
  const { subject, reason } = TEXTS_BY_LOCALE[getPageLocale({ profile, page })];
  const name = profile.display_name;
  return {
    fromName: name,
    replyTo: getReplyToAddress({ profile, page, scope, accountEmail }),
    subject: subject(name),
    text: [text, '', '-- ', getDisclaimer({ profile, page, scope }), reason(name)].join('\n'),
  };
}

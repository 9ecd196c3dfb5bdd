import { normalizeForSearch } from '../text.js';
import { hasUndeliverableEmail, SEND_CHANNELS } from './channels.js';
import { getConsentStatus, hasAnyConsent } from './consent.js';

const PHONE_QUERY_PATTERN = /^[+(]*\d[\d\s().-]{2,}$/;

const isUnsubscribed = (contact) =>
  SEND_CHANNELS.some((channel) => getConsentStatus(contact, channel) === 'unsubscribed');

export const CONSENT_FILTERS = {
  email: (contact) =>
    getConsentStatus(contact, 'email') === 'consented' && !hasUndeliverableEmail(contact),
  sms: (contact) => getConsentStatus(contact, 'sms') === 'consented',
  none: (contact) => !hasAnyConsent(contact) && !isUnsubscribed(contact),
  unsubscribed: isUnsubscribed,
  undeliverable: hasUndeliverableEmail,
};

export function getContactLabel(contact) {
  return contact.name || contact.email || contact.phone || '';
}

// Records are immutable, so an edit normalises the text of that one contact only.
const searchTextsByContact = new WeakMap();

function getSearchText(contact) {
  if (!searchTextsByContact.has(contact)) {
    const parts = [getContactLabel(contact), contact.email, contact.phone, ...contact.tags];
    searchTextsByContact.set(contact, normalizeForSearch(parts.join('\n')));
  }
  return searchTextsByContact.get(contact);
}

/** Each of `tag`, `consentFilter` and `scope` may be null. */
export function filterContacts(contacts, { tag, consentFilter, scope }) {
  return contacts.filter(
    (contact) =>
      (!tag || contact.tags.includes(tag)) &&
      (!scope || contact.scopes.includes(scope)) &&
      (!consentFilter || CONSENT_FILTERS[consentFilter](contact)),
  );
}

/** Returns the input of `searchContacts`: the contacts in name order, with their search texts. */
export function buildSearchIndex(contacts) {
  const entries = contacts.map((contact) => ({ contact, text: getSearchText(contact) }));
  entries.sort((left, right) => Number(left.text > right.text) - Number(left.text < right.text));
  return {
    contacts: entries.map(({ contact }) => contact),
    texts: entries.map(({ text }) => text),
  };
}

function parseSearchTerms(query) {
  const text = normalizeForSearch(query)
    .replace(/\p{Cf}/gu, '')
    .trim();
  // E.164 has neither punctuation nor the leading zero of a national number.
  return PHONE_QUERY_PATTERN.test(text)
    ? [text.replace(/\D/g, '').replace(/^0{1,2}/, '')]
    : text.split(/\s+/);
}

/** Returns the contacts whose name, email, phone or tags hold every word of `query`. */
export function searchContacts({ contacts, texts }, query) {
  const [firstTerm, ...otherTerms] = parseSearchTerms(query);
  if (firstTerm === '') return contacts;
  const isMatch = (text) =>
    text.includes(firstTerm) && otherTerms.every((term) => text.includes(term));
  return contacts.filter((contact, index) => isMatch(texts[index]));
}

/** Returns the tags in use, most frequent first. */
export function listTags(contacts) {
  const countsByTag = new Map();
  for (const { tags } of contacts) {
    for (const tag of tags) countsByTag.set(tag, (countsByTag.get(tag) ?? 0) + 1);
  }
  return [...countsByTag.keys()].sort(
    (left, right) => countsByTag.get(right) - countsByTag.get(left),
  );
}

/** Returns another contact that has `email` or `phone`, or undefined. */
export function findDuplicateContact(contacts, { id, email, phone }) {
  return contacts.find(
    (contact) =>
      contact.id !== id &&
      ((email && contact.email === email) || (phone && contact.phone === phone)),
  );
}

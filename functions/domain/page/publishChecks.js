import { utf8ToBytes } from '@noble/hashes/utils.js';
import { isBlank } from '../text.js';
import { parseContactMethod } from './contactMethods.js';
import { isDisclaimerIncomplete } from './disclaimer.js';
import { MAX_PAGE_BYTES } from './publication.js';
import { findSolicitingSentences } from './solicitations.js';
import { getSnapshotMode, removeHiddenSections } from './visibleContent.js';
import { parseWebUrl } from './webUrl.js';

/** Returns the codes of the faults that would break the page. Nothing else prevents publishing. */
export function findPublishBlockers(snapshot) {
  return [
    isBlank(snapshot.profile.display_name) && 'name_missing',
    utf8ToBytes(JSON.stringify(snapshot)).length > MAX_PAGE_BYTES && 'page_too_large',
  ].filter(Boolean);
}

function findMissingContent(page) {
  const missingSections = [
    ...['bio', 'priorities'].filter((field) => isBlank(page[field])),
    ...['positions', 'contacts'].filter((field) => page[field].length === 0),
  ].filter((field) => !page.hidden_sections.includes(field));
  return [
    ...(page.photo_path === null ? [{ code: 'photo_missing', field: 'photo_path' }] : []),
    ...missingSections.map((field) => ({ code: `${field}_missing`, field })),
  ];
}

function findUntitledItems(page) {
  return ['positions', 'actions'].flatMap((field) =>
    page[field]
      .filter(({ title }) => isBlank(title))
      .map(({ id, text }) => ({ code: 'title_missing', field, itemId: id, text })),
  );
}

function findInvalidContacts(contacts, country) {
  return contacts
    .filter(({ type, value }) => parseContactMethod(value, { type, country }) === null)
    .map(({ id, value }) => ({
      code: 'contact_invalid',
      field: 'contacts',
      itemId: id,
      text: value,
    }));
}

function findDonationWarnings(text, mode) {
  const field = 'donation_url';
  if (isBlank(text)) return [];
  if (!mode.isAskingForVotes) return [{ code: 'donation_hidden', field }];
  return parseWebUrl(text) === null ? [{ code: 'donation_url_invalid', field, text }] : [];
}

function findSolicitationWarnings(page) {
  const sources = [
    ...['headline', 'bio', 'priorities'].map((field) => ({ field, text: page[field] })),
    ...['positions', 'actions'].flatMap((field) =>
      page[field].map(({ id, title, text }) => ({ field, itemId: id, text: `${title}\n${text}` })),
    ),
  ];
  return sources.flatMap((source) =>
    findSolicitingSentences(source.text).map((text) => ({ ...source, code: 'solicitation', text })),
  );
}

/** Returns `{ code, field, itemId?, text? }` for each thing that the review points out. */
export function findPublishWarnings(snapshot, now) {
  const mode = getSnapshotMode(snapshot, now);
  const page = removeHiddenSections(snapshot.page);
  const disclaimerWarning = { code: 'disclaimer_incomplete', field: 'disclaimer' };
  return [
    ...(mode.isAskingForVotes ? [] : findSolicitationWarnings(page)),
    ...(isDisclaimerIncomplete(snapshot) ? [disclaimerWarning] : []),
    ...findDonationWarnings(page.donation_url, mode),
    ...findInvalidContacts(page.contacts, snapshot.profile.country),
    ...findUntitledItems(page),
    ...findMissingContent(page),
  ];
}

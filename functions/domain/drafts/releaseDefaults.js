import { truncateAtSentence } from '../assistant/selectSamples.js';
import { parseContactMethod } from '../page/contactMethods.js';
import { getPageScope } from '../page/publication.js';
import { sortByRecency } from './groupDrafts.js';
import { MAX_DETAIL_LENGTHS } from './longForm.js';
import { buildDateline } from './publishedWording.js';

const BOILERPLATE_LENGTH = 400;
const PRESS_CONTACT_TYPES = ['email', 'phone'];

/** Returns the latest other release in `scope` that has a boilerplate or a contact, or null. */
export function findLastRelease(drafts, { id, scope }) {
  const isEarlierRelease = (draft) =>
    draft.id !== id &&
    draft.scope === scope &&
    Boolean(draft.details.boilerplate || draft.details.press_contact);
  return sortByRecency(drafts.filter(isEarlierRelease))[0] ?? null;
}

function buildPageDetails(profile, page) {
  const contacts = page.contacts
    .filter(({ type }) => PRESS_CONTACT_TYPES.includes(type))
    .map(
      ({ type, value }) =>
        parseContactMethod(value, { type, country: profile.country })?.label ?? value,
    );
  const contactLines = contacts.length > 0 ? [profile.display_name, ...contacts] : [];
  return {
    boilerplate: truncateAtSentence(page.bio, BOILERPLATE_LENGTH),
    press_contact: truncateAtSentence(contactLines.join('\n'), MAX_DETAIL_LENGTHS.press_contact),
  };
}

/**
 * A release starts from `lastRelease`, or else from the public page. A page of the other scope is
 * not used, so an office's release never names the campaign's phone.
 */
export function buildReleaseDefaults({ profile, page, scope, lastRelease, today }) {
  const pageDetails =
    getPageScope({ profile, page }) === scope ? buildPageDetails(profile, page) : {};
  const { boilerplate = '', press_contact = '' } = { ...pageDetails, ...lastRelease?.details };
  return { dateline: buildDateline(profile, today), boilerplate, press_contact };
}

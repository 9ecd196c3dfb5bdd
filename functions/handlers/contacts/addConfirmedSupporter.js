import { randomUUID } from 'node:crypto';
import { union } from 'es-toolkit/array';
import { CONTACT_LISTS, CONTACTS, MAX_CONTACT_COUNT } from '../../domain/contacts/collections.js';
import { mergeTags, normalizeName } from '../../domain/contacts/contactText.js';
import { AppError } from '../../domain/errors.js';
import { buildCreateData, buildUpdateData, getCollectionReference } from '../../server/records.js';
import { addToList } from './addToList.js';
import {
  countDocuments,
  getContactsReference,
  lockContactsWithAddress,
  refreshConsentedCount,
} from './contactQueries.js';
import { buildOptOutData, getSuppressionReference } from './suppressions.js';

const SIGN_UP_LISTS = {
  campaign: {
    everyone: { id: 'supporters', name: 'Supporters' },
    volunteers: { id: 'volunteers', name: 'Volunteers' },
  },
  official: {
    everyone: { id: 'office-subscribers', name: 'Office subscribers' },
    volunteers: { id: 'office-volunteers', name: 'Office volunteers' },
  },
};

async function findMatchingContacts(context, transaction, { profileId, scope, email, phone }) {
  const queryContacts = (channel, address) =>
    lockContactsWithAddress(context, transaction, { profileId, channel, address });
  const emailMatches = await queryContacts('email', email);
  if (emailMatches.length > 0 || !phone) return emailMatches;
  // The phone is unverified, so typing someone's number must not move them into another scope.
  const phoneMatches = await queryContacts('sms', phone);
  return phoneMatches
    .filter((contact) => contact.email === null && contact.scopes.includes(scope))
    .slice(0, 1);
}

async function requireContactCapacity(context, profileId) {
  const contactCount = await countDocuments(
    getContactsReference(context, profileId).where('is_deleted', '==', false),
  );
  if (contactCount >= MAX_CONTACT_COUNT) {
    throw new AppError(
      'contact_limit_reached',
      `The profile has MAX_CONTACT_COUNT (${MAX_CONTACT_COUNT}) contacts`,
    );
  }
}

function buildChanges(contact, supporter) {
  const { scope, name, email, phone, emailConsentRecord, smsConsentRecord, tags = [] } = supporter;
  const hasSmsConsent = Boolean(phone && smsConsentRecord);
  return {
    name: contact.name || normalizeName(name ?? ''),
    email,
    phone: hasSmsConsent ? phone : (contact.phone ?? phone ?? null),
    tags: mergeTags(contact.tags, tags),
    scopes: union(contact.scopes, [scope]),
    email_consent: true,
    email_consent_record: emailConsentRecord,
    unsubscribed_email: false,
    undeliverable_email: null,
    ...(hasSmsConsent && { sms_consent: true, sms_consent_record: smsConsentRecord }),
  };
}

/**
 * Stores a sign-up whose `email` the person has confirmed, and resolves to `{ contactId, isNew }`.
 * It clears an earlier email opt-out, and is the only way from the office's audience into the
 * campaign's. An SMS opt-out stays until that phone texts START, since nobody verified the number.
 *
 * @param supporter `{ profileId, scope, name, email, phone, emailConsentRecord, smsConsentRecord,
 *   isVolunteer, tags }`, with normalised addresses.
 */
export async function addConfirmedSupporter(context, supporter) {
  const { firestore, clock } = context;
  const { profileId, scope, email, phone, smsConsentRecord, isVolunteer } = supporter;
  const { everyone, volunteers } = SIGN_UP_LISTS[scope];
  const lists = isVolunteer ? [everyone, volunteers] : [everyone];
  const listsReference = getCollectionReference(firestore, profileId, CONTACT_LISTS);
  const contactsReference = getContactsReference(context, profileId);

  const result = await firestore.runTransaction(async (transaction) => {
    const now = clock.now();
    // Every sign-up locks its list first, so two for one address cannot both find no contact.
    const listSnapshots = await transaction.getAll(
      ...lists.map(({ id }) => listsReference.doc(id)),
    );
    const matches = await findMatchingContacts(context, transaction, supporter);
    const isNew = matches.length === 0;
    const contactId = isNew ? randomUUID() : matches[0].id;
    if (isNew) {
      await requireContactCapacity(context, profileId);
      const values = buildChanges({ ...CONTACTS.defaults, scopes: [] }, supporter);
      transaction.create(
        contactsReference.doc(contactId),
        buildCreateData(CONTACTS, { id: contactId, profileId, now }, values),
      );
    }
    for (const contact of matches) {
      transaction.update(
        contactsReference.doc(contact.id),
        buildUpdateData(now, buildChanges(contact, supporter)),
      );
    }
    lists.forEach(({ name }, index) =>
      addToList(transaction, listSnapshots[index], {
        profileId,
        name,
        contactIds: [contactId],
        now,
      }),
    );

    const origin = {
      is_office_only:
        scope === 'official' && !matches.some(({ scopes }) => scopes.includes('campaign')),
    };
    const setSuppression = (address, data) =>
      transaction.set(getSuppressionReference(context, profileId, address), data, { merge: true });
    setSuppression(email, { ...origin, ...buildOptOutData(null, now) });
    if (phone && (smsConsentRecord || origin.is_office_only)) setSuppression(phone, origin);
    return { contactId, isNew };
  });
  await refreshConsentedCount(context, profileId);
  return result;
}

import { chunk } from 'es-toolkit/array';
import { hasUndeliverableEmail } from '../../../domain/contacts/channels.js';
import { CONTACTS } from '../../../domain/contacts/collections.js';
import { buildUpdateData, parseRecord } from '../../../server/records.js';
import { getContactsReference } from '../../contacts/contactQueries.js';
import { getDeliveryId, WRITE_BATCH_SIZE } from './deliveries.js';

const MAX_UNKNOWN_SHARE = 0.2;
/** Up to this count, unknown addresses may exceed MAX_UNKNOWN_SHARE, as they do in a short list. */
const MAX_UNCHECKED_UNKNOWN_COUNT = 5;

/** A server whose user directory is down reports valid addresses as unknown. */
function isServerFault({ unknownCount, sentCount }) {
  const maxCount = MAX_UNKNOWN_SHARE * (unknownCount + sentCount);
  return sentCount === 0 || unknownCount > Math.max(MAX_UNCHECKED_UNKNOWN_COUNT, maxCount);
}

/**
 * Sets `undeliverable_email` on each contact whose address the mail server reported as unknown,
 * unless they are too many for the campaign's `sentCount`.
 */
export async function flagUnknownAddresses(context, lease, sentCount) {
  const { campaign, references } = lease;
  const contactsReference = getContactsReference(context, campaign.profile_id);
  const { docs } = await references.deliveries.where('reason', '==', 'address_unknown').get();
  if (isServerFault({ unknownCount: docs.length, sentCount })) return;
  const deliveryIds = new Set(docs.map(({ id }) => id));
  const contactReferences = docs.map((delivery) =>
    contactsReference.doc(delivery.get('contact_id')),
  );

  function flagContacts(transaction, { snapshots }) {
    const contacts = snapshots.map((snapshot) => parseRecord(CONTACTS, snapshot)).filter(Boolean);
    for (const contact of contacts) {
      const hasSameAddress = deliveryIds.has(getDeliveryId(context, campaign, contact));
      if (!hasSameAddress || hasUndeliverableEmail(contact)) continue;
      const data = buildUpdateData(context.clock.now(), { undeliverable_email: contact.email });
      transaction.update(contactsReference.doc(contact.id), data);
    }
  }

  for (const batch of chunk(contactReferences, WRITE_BATCH_SIZE)) {
    await lease.runTransaction(flagContacts, batch);
  }
}

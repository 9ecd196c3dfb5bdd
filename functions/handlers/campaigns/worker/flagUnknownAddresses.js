import { chunk } from 'es-toolkit/array';
import { hasUndeliverableEmail } from '../../../domain/contacts/channels.js';
import { CONTACTS } from '../../../domain/contacts/collections.js';
import { buildUpdateData, parseRecord } from '../../../server/records.js';
import { getContactsReference } from '../../contacts/contactQueries.js';
import { getDeliveryId, WRITE_BATCH_SIZE } from './deliveries.js';

/** Sets `undeliverable_email` on each contact whose address the mail server reported as unknown. */
export async function flagUnknownAddresses(context, lease) {
  const { campaign, references } = lease;
  const contactsReference = getContactsReference(context, campaign.profile_id);
  const { docs } = await references.deliveries.where('reason', '==', 'address_unknown').get();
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

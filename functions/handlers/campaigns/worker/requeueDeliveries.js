import { keyBy } from 'es-toolkit/array';
import { readContacts } from '../../contacts/contactQueries.js';
import { buildPendingDelivery, getDeliveryId, updateDeliveriesInStatus } from './deliveries.js';

/** Gives `delivery` the id `newId`, unless the campaign already has a delivery to that address. */
function moveDelivery(lease, delivery, newId) {
  const reference = lease.references.deliveries.doc(newId);
  return lease.runTransaction(
    (transaction, { snapshots: [existingDelivery] }) => {
      if (existingDelivery.exists) return;
      transaction.delete(delivery.ref);
      transaction.set(reference, delivery.data());
    },
    [reference],
  );
}

/** Makes the deliveries in `status` pending again. One whose address was corrected follows it. */
export async function requeueDeliveries(context, lease, status) {
  const { campaign, references } = lease;
  const { docs } = await references.deliveries.where('status', '==', status).get();
  const contactIds = docs.map((delivery) => delivery.get('contact_id'));
  const contacts = await readContacts(context, campaign.profile_id, contactIds);
  const contactsById = keyBy(contacts, ({ id }) => id);
  for (const delivery of docs) {
    const contact = contactsById[delivery.get('contact_id')];
    const currentId = contact && getDeliveryId(context, campaign, contact);
    if (currentId && currentId !== delivery.id) await moveDelivery(lease, delivery, currentId);
  }
  await updateDeliveriesInStatus(lease, status, buildPendingDelivery(context.clock.now()));
}

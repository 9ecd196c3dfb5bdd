import { findExclusionReason, hasOfficeEnded } from '../../../domain/campaigns/audience.js';
import { CONTACTS } from '../../../domain/contacts/collections.js';
import { parseRecord } from '../../../server/records.js';
import { getContactsReference } from '../../contacts/contactQueries.js';
import { getSuppressionsReference } from '../../contacts/suppressions.js';
import { buildRouteWrite } from '../smsRoutes.js';
import { getDeliveryId } from './deliveries.js';

function findSkipReason(context, { profile, campaign, delivery, contact, suppression }) {
  if (hasOfficeEnded(campaign.scope, profile.role)) return 'office_ended';
  if (contact === null) return 'deleted';
  if (getDeliveryId(context, campaign, contact) !== delivery.id) return 'address_changed';
  return findExclusionReason({ contact, campaign, role: profile.role, suppression });
}

/**
 * In one transaction, records `results` and claims `candidates`. The transaction reads each
 * candidate's contact and suppression, so no claim commits after an opt-out has.
 *
 * @param results `[{ id, changes }]` of finished attempts.
 * @param progress The counts to store on the campaign, or null.
 * @returns `{ isStopped, claims, skippedCount }`, where a claim is `{ id, attemptCount, contact }`.
 */
export function claimDeliveries(context, lease, { profile, candidates, results, progress }) {
  const { campaign, references } = lease;
  const contactsReference = getContactsReference(context, profile.id);
  const suppressionsReference = getSuppressionsReference(context, profile.id);
  const readReferences = candidates.flatMap((delivery) => [
    contactsReference.doc(delivery.contact_id),
    suppressionsReference.doc(delivery.id),
  ]);

  return lease.runTransaction((transaction, { job, snapshots }) => {
    const updateDelivery = (id, changes) =>
      transaction.update(references.deliveries.doc(id), changes);
    results.forEach(({ id, changes }) => updateDelivery(id, changes));
    if (progress) lease.reportProgress(transaction, progress);
    if (job.is_stopped) return { isStopped: true, claims: [], skippedCount: 0 };

    const claims = [];
    candidates.forEach((delivery, index) => {
      const contact = parseRecord(CONTACTS, snapshots[2 * index]);
      const suppression = snapshots[2 * index + 1].data();
      const reason = findSkipReason(context, { profile, campaign, delivery, contact, suppression });
      if (reason) {
        updateDelivery(delivery.id, { status: 'skipped', reason, due_at: null });
        return;
      }
      const attemptCount = delivery.attempt_count + 1;
      updateDelivery(delivery.id, { status: 'claimed', attempt_count: attemptCount, due_at: null });
      claims.push({ id: delivery.id, attemptCount, contact });
      if (campaign.channel === 'sms') {
        const route = {
          profileId: profile.id,
          scope: campaign.scope,
          senderNumber: job.sender_number,
          phone: contact.phone,
        };
        transaction.set(...buildRouteWrite(context, route));
      }
    });
    return { isStopped: false, claims, skippedCount: candidates.length - claims.length };
  }, readReferences);
}

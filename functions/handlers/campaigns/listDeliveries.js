import { FieldPath } from 'firebase-admin/firestore';
import { getCampaignReferences } from './references.js';

const PAGE_SIZE = 500;

/** Resolves to one page of the deliveries in `delivery_status`. `next_cursor` is null on the last. */
export async function listDeliveries(context, { input, profile }) {
  const { deliveries } = getCampaignReferences(context, {
    profile_id: profile.id,
    campaign_id: input.campaign_id,
  });
  const query = deliveries
    .where('status', '==', input.delivery_status)
    .orderBy(FieldPath.documentId())
    .limit(PAGE_SIZE);
  const { docs } = await (input.cursor ? query.startAfter(input.cursor) : query).get();
  return {
    deliveries: docs.map((snapshot) => ({
      id: snapshot.id,
      contact_id: snapshot.get('contact_id'),
      reason: snapshot.get('reason'),
    })),
    next_cursor: docs.length === PAGE_SIZE ? docs.at(-1).id : null,
  };
}

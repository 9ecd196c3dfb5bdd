import { CONTACT_SUMMARY } from '../../../functions/domain/contacts/collections.js';
import { useSingleton } from '../useRecords.js';

/** Returns how many contacts can be emailed or texted. It loads no contact rows. */
export function useConsentedContactCount() {
  const [summary] = useSingleton(CONTACT_SUMMARY);
  return summary.consented_count;
}

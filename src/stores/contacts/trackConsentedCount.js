import { CONTACT_SUMMARY, CONTACTS } from '../../../functions/domain/contacts/collections.js';
import { hasAnyConsent } from '../../../functions/domain/contacts/consent.js';
import { SINGLETON_ID } from '../../../functions/domain/records/defineCollection.js';

const RECOUNT_DELAY_MS = 300;

/** A workspace module that keeps the summary's count equal to the loaded contacts', also offline. */
export function trackConsentedCount(workspace) {
  const contacts = workspace.getStore(CONTACTS);
  const summaries = workspace.getStore(CONTACT_SUMMARY);
  let timer = null;

  function updateCount() {
    const { status, isPulled } = contacts.state.getState();
    // A count taken in mid-pull, or before any pull, would replace the server's with a lower one.
    const hasOfflineCopy = !workspace.status.getState().isOnline && contacts.getCursor() !== null;
    const hasAllContacts = status === 'ready' && (isPulled || hasOfflineCopy);
    if (!hasAllContacts || summaries.state.getState().status !== 'ready') return;
    const count = contacts.getRecords().filter(hasAnyConsent).length;
    if (count !== (summaries.getRecord(SINGLETON_ID)?.consented_count ?? 0)) {
      summaries.saveRecords([{ id: SINGLETON_ID, consented_count: count }]);
    }
  }

  function scheduleUpdate() {
    clearTimeout(timer);
    timer = setTimeout(updateCount, RECOUNT_DELAY_MS);
  }

  const unsubscribe = contacts.state.subscribe(scheduleUpdate);
  return {
    close() {
      clearTimeout(timer);
      unsubscribe();
    },
  };
}

import { getCalendarDate } from '../../domain/time.js';
import { parseSnapshot, readPageState } from './publishedPages.js';
import { replaceLiveSnapshot } from './replaceLiveSnapshot.js';

/**
 * Publishes the profile's `election_date` alone, when a race has ended before the published date,
 * as in a lost primary. The live page then stops asking for votes.
 */
export function publishCampaignEnd(context, profileId) {
  const { firestore, clock } = context;
  return firestore.runTransaction(async (transaction) => {
    const state = await readPageState(firestore, transaction, profileId);
    const snapshot = parseSnapshot(state.publication);
    const endDate = state.profile.election_date;
    if (snapshot === null || endDate === null) return;

    const { election_date: publishedDate, time_zone: timeZone } = snapshot.profile;
    const isEarlier = publishedDate === null || endDate < publishedDate;
    if (!isEarlier || endDate > getCalendarDate(clock.now(), timeZone)) return;
    const profile = { ...snapshot.profile, election_date: endDate };
    await replaceLiveSnapshot(context, transaction, state, { ...snapshot, profile });
  });
}

import { HEALTH_SNAPSHOTS } from '../../domain/health/collections.js';
import { describeHealthSuggestion } from '../../domain/health/describeHealthSuggestion.js';
import { listHealthSuggestions } from '../../domain/health/listHealthSuggestions.js';
import { getNextTipTime } from '../../domain/notifications/schedule.js';
import { PROFILE } from '../../domain/profile/collections.js';
import { ROLE_TABLE } from '../../domain/roles/roleTable.js';
import { getCollectionReference, getProfileReference, queryRecords } from '../../server/records.js';
import { notifyOwner } from './notifyOwner.js';

const MAX_TIPS_PER_RUN = 100;

async function sendHealthTip(context, profile) {
  const { firestore, clock } = context;
  await getProfileReference(firestore, profile.id).update({
    next_tip_at: getNextTipTime(clock.now()),
  });
  const snapshots = getCollectionReference(firestore, profile.id, HEALTH_SNAPSHOTS);
  // A device with a wrong clock can date a snapshot in the future.
  const [snapshot] = await queryRecords(
    HEALTH_SNAPSHOTS,
    snapshots
      .where('computed_at', '<=', clock.now().toISOString())
      .orderBy('computed_at', 'desc')
      .limit(1),
  );
  const [scope] = ROLE_TABLE[profile.role].scopes;
  const [suggestion] = snapshot ? listHealthSuggestions({ scores: snapshot.scores, scope }) : [];
  if (!suggestion) return;
  const { title, summary } = describeHealthSuggestion(suggestion, scope);
  // Keyed by snapshot, so someone who has stopped opening the app gets one tip, not one a week.
  await notifyOwner(context, {
    profileId: profile.id,
    type: 'health_tip',
    eventKey: snapshot.id,
    title,
    body: summary,
    link: suggestion.link,
  });
}

export async function sendHealthTips(context) {
  const dueProfiles = context.firestore
    .collection('profiles')
    .where('next_tip_at', '<=', context.clock.now().toISOString())
    .limit(MAX_TIPS_PER_RUN);
  const profiles = await queryRecords(PROFILE, dueProfiles);
  await Promise.all(profiles.map((profile) => sendHealthTip(context, profile)));
}

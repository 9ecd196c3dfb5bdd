import { TEXT_KINDS } from '../../domain/assistant/textKinds.js';
import { EVENTS } from '../../domain/calendar/collections.js';
import { AppError } from '../../domain/errors.js';
import { PUBLIC_PAGE } from '../../domain/page/collections.js';
import { PLANS } from '../../domain/plan/collections.js';
import { findLatestPlan } from '../../domain/plan/currentPlan.js';
import { SINGLETON_ID } from '../../domain/records/defineCollection.js';
import { getCalendarDate } from '../../domain/time.js';
import { getCollectionReference, queryRecords, readRecord } from '../../server/records.js';
import { loadVoice } from './loadVoice.js';

export function requireConsent(profile) {
  if (profile.assistant_consent_at === null) {
    throw new AppError('consent_required', 'profile.assistant_consent_at is null');
  }
}

/** Loads what a prompt says about the user. Throws unless they have allowed the assistant. */
export async function loadAuthor(context, profile, brief, { isScoring = false } = {}) {
  requireConsent(profile);
  const { firestore, clock } = context;
  const [voice, page, event, plans] = await Promise.all([
    loadVoice(context, profile, { sampleKind: TEXT_KINDS[brief.kind].sampleKind, isScoring }),
    readRecord(firestore, profile.id, PUBLIC_PAGE, SINGLETON_ID),
    brief.event_id && readRecord(firestore, profile.id, EVENTS, brief.event_id),
    queryRecords(PLANS, getCollectionReference(firestore, profile.id, PLANS)),
  ]);
  const today = getCalendarDate(clock.now(), profile.time_zone);
  return { profile, voice, page, event, plan: findLatestPlan(plans), today };
}

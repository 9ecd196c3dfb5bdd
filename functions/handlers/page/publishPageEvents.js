import { sortBy, uniq } from 'es-toolkit/array';
import { EVENTS } from '../../domain/calendar/collections.js';
import { AppError } from '../../domain/errors.js';
import { isUpcomingEvent, selectPublicEvents } from '../../domain/page/publication.js';
import { getCollectionReference, parseRecord } from '../../server/records.js';
import {
  requirePublishable,
  requireReviewedContent,
  requireUpcomingEventsKept,
} from './preconditions.js';
import { parseSnapshot, readPageState } from './publishedPages.js';
import { replaceLiveSnapshot } from './replaceLiveSnapshot.js';

async function readEvents(firestore, transaction, profileId, eventIds) {
  const reference = getCollectionReference(firestore, profileId, EVENTS);
  const documents = await transaction.getAll(...eventIds.map((id) => reference.doc(id)));
  return documents.map((document) => parseRecord(EVENTS, document)).filter(Boolean);
}

/** Adds, updates or removes the events in `input.event_ids`. Every other edit stays private. */
export function publishPageEvents(context, { input, uid }) {
  const { firestore } = context;
  const now = new Date(input.reviewed_at);
  const eventIds = uniq(input.event_ids);

  return firestore.runTransaction(async (transaction) => {
    const state = await readPageState(firestore, transaction, uid);
    const liveSnapshot = parseSnapshot(state.publication);
    if (liveSnapshot === null) throw new AppError('page_not_published', 'The page is unpublished');
    const events = await readEvents(firestore, transaction, uid, eventIds);
    requireReviewedContent(selectPublicEvents({ ...state, events, now }), input.review_hash);
    const publicEvents = [...liveSnapshot.events, ...events.filter((event) => event.is_public)];
    requireUpcomingEventsKept(publicEvents, { reviewedAt: now, now: context.clock.now() });

    // The published scope decides which events may appear; the editor's scope may differ.
    const changedEvents = selectPublicEvents({ ...liveSnapshot, events, now });
    const otherEvents = liveSnapshot.events.filter(
      (event) => !eventIds.includes(event.id) && isUpcomingEvent(event, now),
    );
    const snapshot = {
      ...liveSnapshot,
      events: sortBy([...otherEvents, ...changedEvents], ['starts_at', 'id']),
    };
    requirePublishable(snapshot);
    return { version_id: await replaceLiveSnapshot(context, transaction, state, snapshot) };
  });
}

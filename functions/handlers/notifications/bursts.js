// The first notification of a burst is sent at once and opens a window. Those that follow within it
// are counted, and the scheduled job sends them as one digest.

import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { MINUTE_MS } from '../../domain/time.js';
import { claimEvent } from './claimEvent.js';
import { sendNotification } from './sendNotification.js';

export const BURSTS_COLLECTION = 'notification_bursts';
export const BURST_WINDOW_MS = 10 * MINUTE_MS;
const MAX_BURSTS_PER_RUN = 2000;
const DIGEST_CONCURRENCY = 20;
const WRITE_CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

// Only the types that other people trigger. The owner schedules the rest.
const DIGEST_BUILDERS = {
  inbox_message: (count) => ({
    title: `${count} more messages`,
    body: 'They’re waiting in your inbox.',
    link: { name: 'inbox' },
  }),
  // One mention notification can cover several stories, so the count is not theirs.
  mention: () => ({
    title: 'More stories mention you',
    body: 'See what they say about you.',
    link: { name: 'mentions' },
  }),
};

function buildEmptyWindow(now) {
  const endsAt = new Date(now.getTime() + BURST_WINDOW_MS).toISOString();
  return { ends_at: endsAt, deferred_count: 0, last_deferred: null };
}

/**
 * Resolves to true when `notification` joins a later digest. It uses write preconditions, because
 * a transaction for each message of a burst would contend for the one document.
 */
export async function deferDuringBurst(context, notification) {
  const { profileId, type, title, body, link } = notification;
  if (!(type in DIGEST_BUILDERS)) return false;
  const now = context.clock.now();
  const reference = context.firestore.collection(BURSTS_COLLECTION).doc(`${profileId}_${type}`);
  const snapshot = await reference.get();
  const isDeferred =
    snapshot.exists &&
    (snapshot.get('ends_at') > now.toISOString() || snapshot.get('deferred_count') > 0);
  try {
    if (isDeferred) {
      await reference.update({
        deferred_count: FieldValue.increment(1),
        last_deferred: { title, body, link },
      });
    } else if (snapshot.exists) {
      await reference.update(buildEmptyWindow(now), { lastUpdateTime: snapshot.updateTime });
    } else {
      await reference.create({ profile_id: profileId, type, ...buildEmptyWindow(now) });
    }
    return isDeferred;
  } catch (error) {
    if (!WRITE_CONFLICT_CODES.includes(error.code)) throw error;
    return deferDuringBurst(context, notification);
  }
}

/** Resolves to the burst if it needs a digest, which opens the next window, and otherwise to null. */
function closeWindow({ firestore, clock }, reference) {
  return firestore.runTransaction(async (transaction) => {
    const burst = (await transaction.get(reference)).data();
    if (!burst || burst.ends_at > clock.now().toISOString()) return null;
    if (burst.deferred_count === 0) {
      transaction.delete(reference);
      return null;
    }
    transaction.update(reference, buildEmptyWindow(clock.now()));
    return burst;
  });
}

async function sendDigest(context, reference) {
  const burst = await closeWindow(context, reference);
  if (burst === null) return;
  const { profile_id: profileId, type, ends_at, deferred_count, last_deferred } = burst;
  const id = await claimEvent(context, { profileId, type, eventKey: `digest ${ends_at}` });
  if (id === null) return;
  const content = deferred_count === 1 ? last_deferred : DIGEST_BUILDERS[type](deferred_count);
  await sendNotification(context, { id, profileId, type, ...content });
}

export async function sendDueDigests(context) {
  const { docs } = await context.firestore
    .collection(BURSTS_COLLECTION)
    .where('ends_at', '<=', context.clock.now().toISOString())
    .limit(MAX_BURSTS_PER_RUN)
    .select()
    .get();
  await pMap(docs, ({ ref }) => sendDigest(context, ref), {
    concurrency: DIGEST_CONCURRENCY,
    stopOnError: false,
  });
}

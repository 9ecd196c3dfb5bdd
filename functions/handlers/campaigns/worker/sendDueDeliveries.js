import { getCountField, resolveAttempt } from '../../../domain/campaigns/deliveryStatus.js';
import { getEarliestSendTime } from '../../../domain/campaigns/schedule.js';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time.js';
import { openSender } from '../openSender.js';
import { claimDeliveries } from './claimDeliveries.js';
import { countDeliveries } from './deliveries.js';

/** One task sends at most this many messages, for at most this long, and then enqueues the next. */
const MAX_TASK_DELIVERY_COUNT = 10000;
const MAX_SENDING_DURATION_MS = 6 * MINUTE_MS;
const MIN_CONCURRENCY = 2;
// Firestore sustains about one write a second to one document.
const PROGRESS_INTERVAL_MS = SECOND_MS;

export function getJobSendTime({ smsHours }, job, instant) {
  return getEarliestSendTime(instant, {
    channel: job.message.channel,
    timeZone: job.time_zone,
    smsHours,
  });
}

/** A crash leaves its claims unconfirmed, so each crash of a job halves what the next can cost. */
function getConcurrency({ connectionCount }, job) {
  return Math.max(MIN_CONCURRENCY, Math.floor(connectionCount / 2 ** job.expired_lease_count));
}

/** Returns the result that makes `delivery` pending again without counting an attempt. */
function buildReleaseResult({ id, attempt_count }, now) {
  return { id, changes: { status: 'pending', attempt_count, due_at: now.toISOString() } };
}

async function listDueDeliveries(lease, now) {
  const query = lease.references.deliveries
    .where('due_at', '<=', now.toISOString())
    .orderBy('due_at');
  const { docs } = await query
    .select('contact_id', 'attempt_count')
    .limit(MAX_TASK_DELIVERY_COUNT)
    .get();
  return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
}

/**
 * Sends the deliveries that are due. The next claim runs while the connections are busy, and at most
 * twice the concurrency is ever claimed without a recorded result.
 */
export async function sendDueDeliveries(context, lease, profile) {
  const { clock } = context;
  const startTime = clock.now();
  const [queue, counts] = await Promise.all([
    listDueDeliveries(lease, startTime),
    countDeliveries(lease),
  ]);
  const sender = openSender(context, lease.job);
  const concurrency = getConcurrency(sender, lease.job);
  const activeSends = new Set();
  const unrecordedResults = [];
  let progressTimeMs = 0;

  async function sendClaim({ id, attemptCount, contact }) {
    const result = await sender.sendToContact(contact).catch((error) => {
      context.logger.error('Sender threw', { campaign_id: lease.campaign.id, stack: error.stack });
      return { outcome: 'unconfirmed', reason: 'interrupted' };
    });
    const changes = resolveAttempt(result, attemptCount, clock.now());
    if (changes.status !== 'pending') counts[getCountField(changes.status)] += 1;
    unrecordedResults.push({ id, changes });
  }

  function takeProgress() {
    if (clock.now() - progressTimeMs < PROGRESS_INTERVAL_MS) return null;
    progressTimeMs = clock.now().getTime();
    return { ...counts, resumes_at: null };
  }

  function canContinue() {
    const now = clock.now();
    return (
      now - startTime < MAX_SENDING_DURATION_MS && getJobSendTime(context, lease.job, now) <= now
    );
  }

  async function recordAndClaim(candidates) {
    const results = [...unrecordedResults];
    try {
      const claimResult = await claimDeliveries(context, lease, {
        profile,
        candidates,
        results,
        progress: takeProgress(),
      });
      unrecordedResults.splice(0, results.length);
      return claimResult;
    } catch (error) {
      // The claim may have committed, but none of its messages was sent.
      unrecordedResults.push(
        ...candidates.map((delivery) => buildReleaseResult(delivery, clock.now())),
      );
      throw error;
    }
  }

  try {
    while (queue.length > 0 && canContinue()) {
      const candidates = queue.splice(0, 2 * concurrency - activeSends.size);
      const { isStopped, claims, skippedCount } = await recordAndClaim(candidates);
      if (isStopped) break;
      counts.skipped_count += skippedCount;
      for (const claim of claims) {
        const send = sendClaim(claim).finally(() => activeSends.delete(send));
        activeSends.add(send);
      }
      while (activeSends.size > concurrency) await Promise.race(activeSends);
    }
  } finally {
    await Promise.all(activeSends);
    sender.close();
    // Also after a failed claim, so that known results do not become unconfirmed.
    await recordAndClaim([]);
  }
}

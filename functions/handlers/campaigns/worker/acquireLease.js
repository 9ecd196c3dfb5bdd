// One worker at a time holds a job. Its every write happens in a transaction that first checks the
// lease, so a worker that was presumed dead can neither claim nor overwrite anything.

import { randomUUID } from 'node:crypto';
import { CAMPAIGNS } from '../../../domain/campaigns/collections.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { buildUpdateData, parseRecord } from '../../../server/records.js';
import { getCampaignReferences } from '../references.js';

/** Longer than two rounds of sends that each run into every SMTP timeout. */
export const LEASE_DURATION_MS = 3 * MINUTE_MS;

/** Another worker holds the job, or the campaign was unscheduled or deleted. */
export class LeaseLostError extends Error {}

function createLease({ firestore, clock }, { references, job, campaign }) {
  return {
    references,
    /** The job and the campaign when the lease was acquired. */
    job,
    campaign,

    /** Runs `operation(transaction, { job, snapshots })`; `snapshots` are those of `readReferences`. */
    runTransaction: (operation, readReferences = []) =>
      firestore.runTransaction(async (transaction) => {
        const [jobSnapshot, campaignSnapshot, ...snapshots] = await transaction.getAll(
          references.job,
          references.campaign,
          ...readReferences,
        );
        if (
          jobSnapshot.get('lease_id') !== job.lease_id ||
          campaignSnapshot.get('run_number') !== campaign.run_number
        ) {
          throw new LeaseLostError(`Lease ${job.lease_id} on job ${references.job.id} has ended`);
        }
        return operation(transaction, { job: jobSnapshot.data(), snapshots });
      }),

    /** Stores `changes` on the campaign and extends the lease. */
    reportProgress(transaction, changes) {
      transaction.update(references.job, { run_at: getLeaseExpiry(clock.now()) });
      transaction.update(references.campaign, buildUpdateData(clock.now(), changes));
    },
  };
}

function getLeaseExpiry(now) {
  return new Date(now.getTime() + LEASE_DURATION_MS).toISOString();
}

/** Resolves to a lease on the job of `{ profile_id, campaign_id }`, or to null unless it is due. */
export function acquireLease(context, ids) {
  const references = getCampaignReferences(context, ids);
  return context.firestore.runTransaction(async (transaction) => {
    const now = context.clock.now();
    const [jobSnapshot, campaignSnapshot] = await transaction.getAll(
      references.job,
      references.campaign,
    );
    if (!jobSnapshot.exists || jobSnapshot.get('run_at') > now.toISOString()) return null;
    const campaign = parseRecord(CAMPAIGNS, campaignSnapshot);
    if (!['scheduled', 'sending'].includes(campaign?.status)) {
      transaction.delete(references.job);
      return null;
    }
    const { lease_id: expiredLeaseId, expired_lease_count: expiredCount = 0 } = jobSnapshot.data();
    const changes = {
      lease_id: randomUUID(),
      run_at: getLeaseExpiry(now),
      expired_lease_count: expiredLeaseId === null ? expiredCount : expiredCount + 1,
    };
    transaction.update(references.job, changes);
    return createLease(context, {
      references,
      campaign,
      job: { ...jobSnapshot.data(), ...changes },
    });
  });
}

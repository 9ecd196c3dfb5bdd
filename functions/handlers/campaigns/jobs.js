// A job exists while a campaign is scheduled or sending. Its `run_at` is the time from which a worker
// may take it: the schedule, the next retry, or the end of the current worker's lease.

/**
 * @param recipientSource 'list', or the status of the deliveries to send again. The worker sets it
 *   to null once it has queued them.
 */
export function buildJob({ envelope, profile, startTime, recipientSource }) {
  return {
    ...envelope,
    time_zone: profile.time_zone,
    run_at: startTime.toISOString(),
    lease_id: null,
    expired_lease_count: 0,
    recipient_source: recipientSource,
    is_limit_reserved: false,
    is_stopped: false,
  };
}

/** A failure only delays the job, because the scheduled function enqueues every due job. */
export async function enqueueJob({ taskQueue, logger }, { profile_id, campaign_id }) {
  try {
    await taskQueue.enqueue('deliverCampaign', { profile_id, campaign_id });
  } catch (error) {
    logger.error('Enqueueing deliverCampaign failed', { campaign_id, code: error.code });
  }
}

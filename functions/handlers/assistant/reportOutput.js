import { computeContentHash } from '../../domain/hash.js';
import { DAY_MS } from '../../domain/time.js';

export const OUTPUT_REPORTS = 'output_reports';
const REPORT_LIFETIME_MS = 180 * DAY_MS;

/** Stores a report for the operator. A repeated report of one text replaces the earlier one. */
export async function reportOutput({ firestore, clock, logger }, { input, profile }) {
  const now = clock.now();
  const reportId = computeContentHash([profile.id, input.text]);
  await firestore
    .collection(OUTPUT_REPORTS)
    .doc(reportId)
    .set({
      ...input,
      profile_id: profile.id,
      created_at: now.toISOString(),
      expires_at: new Date(now.getTime() + REPORT_LIFETIME_MS),
    });
  logger.warn('Model output was reported', { reportId, reason: input.reason });
  return {};
}

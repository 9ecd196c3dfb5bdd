import { FieldValue } from 'firebase-admin/firestore';
import { AppError } from '../domain/errors.js';
import { computeKeyedHash } from './keyedHash.js';

/** Only the last X-Forwarded-For entry is appended by Google; a caller can forge the others. */
export function getCallerAddress(request) {
  return request.headers['x-forwarded-for']?.split(',').at(-1).trim() ?? request.ip ?? 'unknown';
}

/**
 * Counts one request by `subject` in a fixed window, and throws 'rate_limited' past `maxCount`.
 * An increment followed by a read never undercounts, and avoids transaction contention.
 */
export async function enforceRateLimit(context, { name, subject, maxCount, windowMs }) {
  const { firestore, config, clock } = context;
  const windowIndex = Math.floor(clock.now().getTime() / windowMs);
  const expiresAt = new Date((windowIndex + 1) * windowMs);
  const counterId = computeKeyedHash(config, 'rate_limit', name, subject, windowMs, windowIndex);
  const counter = firestore.collection('rate_limits').doc(counterId);
  await counter.set({ count: FieldValue.increment(1), expires_at: expiresAt }, { merge: true });
  const requestCount = (await counter.get()).get('count');
  if (requestCount > maxCount) {
    throw new AppError('rate_limited', `${name} allows ${maxCount} requests per ${windowMs} ms`, {
      retry_at: expiresAt.toISOString(),
    });
  }
}

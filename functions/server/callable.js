// The one wrapper around every callable: authentication, account check, input validation,
// rate limit and error codes.

import { HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';
import { AppError } from '../domain/errors.js';
import { MINUTE_MS } from '../domain/time.js';
import { enforceRateLimit, getCallerAddress } from './rateLimit.js';
import { readProfile } from './records.js';

const DEFAULT_RATE_LIMIT = { maxCount: 60, windowMs: MINUTE_MS };

/** A record id from a client. It holds no "/", so it cannot address another path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

function parseInput(inputSchema, data) {
  const result = inputSchema.safeParse(data ?? {});
  if (!result.success) throw new AppError('invalid_input', z.prettifyError(result.error));
  return result.data;
}

function createHttpsError(error) {
  const status = error.code === 'unauthenticated' ? 'unauthenticated' : 'failed-precondition';
  return new HttpsError(status, error.message, { ...error.details, code: error.code });
}

/**
 * Declares a callable. `handler(context, { input, uid, email, profile })` returns the response
 * or throws an AppError.
 *
 * @param access 'account' needs a profile, 'signed_in' needs a token, 'public' needs neither.
 */
export function defineCallable({
  handler,
  inputSchema = z.object({}),
  access = 'account',
  rateLimit = DEFAULT_RATE_LIMIT,
  ...functionOptions
}) {
  async function handleRequest(context, name, request) {
    const uid = request.auth?.uid;
    if (access !== 'public' && !uid) {
      throw new AppError('unauthenticated', `${name} requires an ID token`);
    }
    const input = parseInput(inputSchema, request.data);
    const subject = access === 'public' ? getCallerAddress(request.rawRequest) : uid;
    const [profile] = await Promise.all([
      access === 'account' ? readProfile(context.firestore, uid) : null,
      enforceRateLimit(context, { name, subject, ...rateLimit }),
    ]);
    // An ID token outlives its deleted user by up to an hour.
    if (access === 'account' && profile === null) {
      throw new AppError('account_missing', `${name} requires an existing profile`);
    }
    return handler(context, { input, uid, email: request.auth?.token.email, profile });
  }

  return ({ name, getContext, options }) =>
    onCall({ ...options, ...functionOptions }, async (request) => {
      try {
        return await handleRequest(getContext(), name, request);
      } catch (error) {
        throw error instanceof AppError ? createHttpsError(error) : error;
      }
    });
}

import pTimeout from 'p-timeout';
import { AppError } from './errors.js';

/** Rejects with 'server_unreachable' when `promise` has not settled after `timeoutMs`. */
export function withTimeout(promise, timeoutMs) {
  const message = new AppError('server_unreachable', `No response within ${timeoutMs} ms`);
  return pTimeout(promise, { milliseconds: timeoutMs, message });
}

// Turns the Firebase SDK's errors into AppErrors. Anything unrecognised is returned unchanged.

import { AppError } from '../../../functions/domain/errors.js';

const FIRESTORE_ERROR_CODES = {
  'permission-denied': 'write_rejected',
  'invalid-argument': 'write_rejected',
  unauthenticated: 'unauthenticated',
  unavailable: 'server_unreachable',
  'deadline-exceeded': 'server_unreachable',
  aborted: 'server_unreachable',
  cancelled: 'server_unreachable',
  internal: 'server_unreachable',
  unknown: 'server_unreachable',
  'failed-precondition': 'server_unreachable',
  'resource-exhausted': 'server_unreachable',
};

/** A Firestore Lite request or a transaction also rejects with the Auth error of a token refresh. */
export function convertFirestoreError(error) {
  const code = FIRESTORE_ERROR_CODES[error.code];
  return code ? new AppError(code, error.message) : convertAuthError(error);
}

/** 'server_unreachable' means that the outcome is unknown: the function may have run. */
export function convertCallableError(error) {
  if (error.details?.code) return new AppError(error.details.code, error.message, error.details);
  const isUnauthenticated = error.code === 'functions/unauthenticated';
  return new AppError(isUnauthenticated ? 'unauthenticated' : 'server_unreachable', error.message);
}

const AUTH_ERROR_CODES = {
  'auth/network-request-failed': 'server_unreachable',
  'auth/user-disabled': 'account_disabled',
};

export function convertAuthError(error) {
  const code = AUTH_ERROR_CODES[error.code];
  return code ? new AppError(code, error.message) : error;
}

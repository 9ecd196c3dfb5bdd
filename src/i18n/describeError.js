import { strings } from './strings.js';

// Each feature's strings list its error codes under `errors`.
const ERROR_TEXTS = Object.assign({}, ...Object.values(strings).map(({ errors }) => errors));

/** Returns the text that users see for an AppError, or for a stored `{ code, details }`. */
export function describeError({ code, details }) {
  const text = ERROR_TEXTS[code] ?? ERROR_TEXTS.unexpected;
  return typeof text === 'function' ? text(details ?? {}) : text;
}

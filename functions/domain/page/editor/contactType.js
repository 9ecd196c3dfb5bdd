import { parseContactMethod } from '../contactMethods.js';

/**
 * Returns the type to store with a typed contact method: `previousType` while `input` is valid for
 * it, or else the detected type. A bare handle has no detectable type.
 */
export function resolveContactType(input, { previousType, country }) {
  const method =
    parseContactMethod(input, { type: previousType, country }) ??
    parseContactMethod(input, { country });
  return method?.type ?? previousType;
}

import { isBlank } from '../../functions/domain/text.js';

/** Returns react-hook-form rules that refuse blank text with `message`. */
export function requireText(message) {
  return { validate: (value) => !isBlank(value) || message };
}

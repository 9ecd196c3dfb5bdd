/**
 * An expected failure. `code` selects the text that users see (src/i18n/describeError.js),
 * `message` is for developers, and `details` holds the values that the user's text needs.
 */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

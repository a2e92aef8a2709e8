/**
 * An expected failure. `code` selects the user's message, `errors.<code>` in
 * the locales; `message` is for developers.
 */
export class AppError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

const RETRYABLE_KINDS = ['network', 'timeout', 'server'];

/**
 * The one error type of the API client and the offline services. `kind` is a closed set:
 *
 * - `network`, `timeout`: no response arrived, so the server may have applied the request.
 * - `server`: the server is failing or busy, or something else answered in its name.
 * - `unauthenticated`: the session is not valid.
 * - `refused`: the request was understood and not applied.
 * - `storage`: the phone could not save what the operation requires.
 */
export class ApiError extends Error {
  constructor({ kind, code, message, status, details }) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.code = code;
    this.status = status;
    this.details = details;
    this.isRetryable = RETRYABLE_KINDS.includes(kind);
  }
}

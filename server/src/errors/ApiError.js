import { errorCatalog } from './errorCatalog.js';

export function isErrorCode(code) {
  return Object.hasOwn(errorCatalog, code);
}

/** A refusal from the error catalog. `details` holds the values that its translation shows. */
export class ApiError extends Error {
  constructor(code, details) {
    if (!isErrorCode(code)) throw new Error(`code ${code} is not in the error catalog`);
    super(errorCatalog[code].message);
    this.name = 'ApiError';
    this.code = code;
    this.status = errorCatalog[code].status;
    this.details = details;
  }
}

import pino from 'pino';

/**
 * Keeps only an error's description. Its other properties can hold secrets: pg attaches the
 * failing row and the client, and body-parser attaches the request body.
 */
export function serializeError(error) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

/** Creates a logger that writes JSON lines to `destination` (default: standard output). */
export function createLogger({ level, destination }) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

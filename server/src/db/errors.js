import pg from 'pg';

const DATA_EXCEPTION_CLASS = '22';
// Connection exception, transaction rollback, insufficient resources, operator intervention.
const TRANSIENT_CLASSES = ['08', '40', '53', '57'];
const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
// pg gives no code to a closed connection or to a timeout while waiting for one.
const CONNECTION_ERROR_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

function getSqlStateClass(error) {
  return error instanceof pg.DatabaseError ? error.code.slice(0, 2) : null;
}

/** Whether `error` reports a violation of the constraint or unique index `constraintName`. */
export function isConstraintViolation(error, constraintName) {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}

/** Whether PostgreSQL refused a value, such as a number or a date outside its type's range. */
export function isDataException(error) {
  return getSqlStateClass(error) === DATA_EXCEPTION_CLASS;
}

/** Whether repeating the same request later can succeed. */
export function isTransientFailure(error) {
  return (
    TRANSIENT_CLASSES.includes(getSqlStateClass(error)) ||
    NETWORK_ERROR_CODES.includes(error.code) ||
    CONNECTION_ERROR_PATTERN.test(error.message)
  );
}

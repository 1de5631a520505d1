import { ApiError, isErrorCode } from '../errors/ApiError.js';

/** Parses `value` with a zod schema whose messages are error codes. The first issue is thrown. */
export function parseInput(schema, value) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const field = issue.path.join('.');
  if (isErrorCode(issue.message)) throw new ApiError(issue.message, { field });
  throw new ApiError('INVALID_INPUT', { field, reason: issue.message });
}

import pLimit from 'p-limit';
import { ApiError } from '../errors/ApiError.js';

const MAX_CONCURRENT_PARSE_COUNT = 2;
// Each waiting request holds its file in memory.
const MAX_WAITING_PARSE_COUNT = 16;

/** Wraps `parseFile` in a queue, which bounds the memory that simultaneous uploads can take. */
export function createQueuedParser(parseFile) {
  const limit = pLimit(MAX_CONCURRENT_PARSE_COUNT);
  return async (request) => {
    if (limit.pendingCount >= MAX_WAITING_PARSE_COUNT) throw new ApiError('SERVICE_UNAVAILABLE');
    return limit(parseFile, request);
  };
}

import { isDataException, isTransientFailure } from '../db/errors.js';
import { ApiError } from '../errors/ApiError.js';
import { FILE_CONTENT_TYPE } from './requestBody.js';

/** Translates a 4xx error of Express, body-parser or the contract validator. */
function translateClientError(error, request) {
  switch (error.status) {
    case 401:
      return new ApiError('UNAUTHENTICATED');
    case 404:
    case 405:
      return new ApiError('NOT_FOUND');
    case 413:
      return new ApiError(request.is(FILE_CONTENT_TYPE) ? 'FILE_TOO_LARGE' : 'BODY_TOO_LARGE');
    default: {
      const [issue] = error.errors ?? [];
      return new ApiError('INVALID_INPUT', issue && { field: issue.path, reason: issue.message });
    }
  }
}

function toApiError(error, request) {
  if (error instanceof ApiError) return error;
  if (error.status >= 400 && error.status < 500) return translateClientError(error, request);
  if (isDataException(error)) return new ApiError('INVALID_INPUT', { reason: error.message });
  return new ApiError(isTransientFailure(error) ? 'SERVICE_UNAVAILABLE' : 'INTERNAL_ERROR');
}

/** Sends every failure as `{ code, message, details? }`. */
export function handleError(error, request, response, next) {
  if (response.headersSent) return next(error);

  const { status, code, message, details } = toApiError(error, request);
  // The request logger reads the cause from response.err. A data exception can be our own fault.
  if (status >= 500 || isDataException(error)) response.err = error;
  return response.status(status).type('json').json({ code, message, details });
}

import { AxiosError, HttpStatusCode } from 'axios';
import { ApiError } from './ApiError';

const TIMEOUT_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

function getFailureKind(status) {
  if (status === HttpStatusCode.Unauthorized) return 'unauthenticated';
  const isTemporary =
    status >= HttpStatusCode.InternalServerError || status === HttpStatusCode.TooManyRequests;
  return isTemporary ? 'server' : 'refused';
}

// A download receives every body as bytes, including the JSON of a refusal.
function parseErrorBody({ config, data }) {
  if (config.responseType !== 'arraybuffer') return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

/** Builds the error for a response that is not the API's, such as a proxy's or a Wi-Fi portal's. */
export function createUnexpectedResponseError(status) {
  return new ApiError({
    kind: 'server',
    code: 'UNEXPECTED_RESPONSE',
    message: 'The response body is not in the format of the API',
    status,
  });
}

/** Converts an axios error to an `ApiError`. */
export function toApiError({ code, message, response }) {
  if (!response) {
    return TIMEOUT_CODES.includes(code)
      ? new ApiError({ kind: 'timeout', code: 'REQUEST_TIMEOUT', message })
      : new ApiError({ kind: 'network', code: 'NETWORK_UNAVAILABLE', message });
  }
  const { status } = response;
  const body = parseErrorBody(response);
  if (typeof body?.code !== 'string') return createUnexpectedResponseError(status);
  return new ApiError({ ...body, kind: getFailureKind(status), status });
}

import { create as createAxios, isAxiosError } from 'axios';
import { createUnexpectedResponseError, toApiError } from './toApiError';

const REQUEST_TIMEOUT_MS = 15_000;
const FILE_TRANSFER_TIMEOUT_MS = 120_000;

/**
 * Creates the HTTP client that the API modules call. Its methods resolve to the response body and
 * reject with an `ApiError`. With a `storeId`, every request acts on that store.
 */
export function createClient({ apiUrl, httpAdapter, storeId, getToken, onError }) {
  const http = createAxios({ baseURL: apiUrl, adapter: httpAdapter, timeout: REQUEST_TIMEOUT_MS });

  function getHeaders(token) {
    return {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(storeId && { 'X-Store-Id': storeId }),
    };
  }

  async function sendRequest(options) {
    const token = getToken();
    try {
      const headers = { ...getHeaders(token), ...options.headers };
      const { data, status } = await http.request({ ...options, headers });
      if (typeof data === 'string' && data !== '') throw createUnexpectedResponseError(status);
      return data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      const apiError = toApiError(error);
      // A late response to an earlier session says nothing about the current one.
      if (token && token === getToken()) onError(apiError);
      throw apiError;
    }
  }

  return {
    get: (url, options) => sendRequest({ method: 'get', url, ...options }),
    delete: (url, options) => sendRequest({ method: 'delete', url, ...options }),
    post: (url, data, options) => sendRequest({ method: 'post', url, data, ...options }),
    put: (url, data, options) => sendRequest({ method: 'put', url, data, ...options }),
    patch: (url, data, options) => sendRequest({ method: 'patch', url, data, ...options }),

    /** Sends the `Uint8Array` `bytes` as the raw request body. */
    upload: (url, bytes, options) =>
      sendRequest({
        method: 'post',
        url,
        // axios sends a view's whole buffer, which can be larger than the view.
        data: new Uint8Array(bytes).buffer,
        timeout: FILE_TRANSFER_TIMEOUT_MS,
        ...options,
        headers: { 'Content-Type': 'application/octet-stream', ...options?.headers },
      }),

    /** Resolves to the response body as a `Uint8Array`. */
    download: async (url, options) => {
      const timeout = FILE_TRANSFER_TIMEOUT_MS;
      const body = await sendRequest({ url, responseType: 'arraybuffer', timeout, ...options });
      return new Uint8Array(body);
    },

    /** Returns the `source` of an image that the API serves. */
    getSource: (url) => ({ uri: http.getUri({ url }), headers: getHeaders(getToken()) }),
  };
}

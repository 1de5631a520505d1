import { AxiosError } from 'axios';
import { ApiError } from '../../server/src/errors/ApiError';
import { assertValidRequest, assertValidResponse, findOperation } from './contract';

function copyAsJson(value) {
  const isJson = value !== undefined && !ArrayBuffer.isView(value);
  return isJson ? JSON.parse(JSON.stringify(value)) : value;
}

function createNetworkError(config) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

function toErrorResponse({ status, code, message = code, details }) {
  return { status, data: { code, message, details } };
}

async function waitForDelay(delayMs, config) {
  await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, config.timeout)));
  if (delayMs >= config.timeout) {
    throw new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED, config);
  }
}

/** Creates an axios adapter that answers with `handleRequest`, so that the real client runs. */
export function createAdapter({ faults, requests, handleRequest, checkIsOnline }) {
  async function getResponse(operation, request) {
    try {
      const data = copyAsJson(await handleRequest(request));
      assertValidResponse(operation, data);
      return { status: operation.successStatus, data };
    } catch (error) {
      if (error instanceof ApiError) return toErrorResponse(error);
      throw error;
    }
  }

  async function sendRequest(config) {
    if (!(await checkIsOnline())) throw createNetworkError(config);
    const operation = findOperation(config.method, config.url);
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    assertValidRequest(operation, body);
    const { route, params } = operation;
    const request = { route, params, query: config.params ?? {}, body, headers: config.headers };
    requests.push(request);

    const { delayMs, dropsRequest, dropsResponse, refusal } = faults.takeEffect(route);
    if (delayMs) await waitForDelay(delayMs, config);
    if (dropsRequest) throw createNetworkError(config);
    const response = refusal ? toErrorResponse(refusal) : await getResponse(operation, request);
    if (dropsResponse) throw createNetworkError(config);
    if (config.validateStatus(response.status)) return { ...response, config };
    const isBinary = config.responseType === 'arraybuffer';
    const data = isBinary ? Buffer.from(JSON.stringify(response.data)) : response.data;
    throw new AxiosError('Request failed', undefined, config, null, { ...response, data, config });
  }

  return (config) =>
    sendRequest(config).catch((error) => {
      // The app would show this as an ordinary failure. Console output fails the test instead.
      if (!error.isAxiosError) console.error(error);
      throw error;
    });
}

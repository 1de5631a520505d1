import { AxiosError } from 'axios';
import { createClient } from '../client';

function createTestClient({ status = 200, data = {}, errorCode, getToken = () => 'token-1' }) {
  const onError = jest.fn();
  const httpAdapter = jest.fn(async (config) => {
    const response = errorCode ? undefined : { status, data, config };
    if (response?.status < 300) return response;
    throw new AxiosError('Request failed', errorCode, config, null, response);
  });
  const options = {
    apiUrl: 'https://api.test',
    storeId: 'store-1',
    httpAdapter,
    getToken,
    onError,
  };
  return { client: createClient(options), httpAdapter, onError };
}

test('a request carries the token, the store and a timeout of 15 seconds', async () => {
  const { client, httpAdapter } = createTestClient({});

  await client.get('/products');

  expect(httpAdapter.mock.calls[0][0]).toMatchObject({
    headers: { Authorization: 'Bearer token-1', 'X-Store-Id': 'store-1' },
    timeout: 15_000,
  });
});

test.each([
  [{ errorCode: 'ERR_NETWORK' }, 'network', 'NETWORK_UNAVAILABLE', true],
  [{ errorCode: 'ECONNABORTED' }, 'timeout', 'REQUEST_TIMEOUT', true],
  [{ status: 500, data: { code: 'INTERNAL_ERROR' } }, 'server', 'INTERNAL_ERROR', true],
  [{ status: 429, data: { code: 'RATE_LIMITED' } }, 'server', 'RATE_LIMITED', true],
  [{ status: 401, data: '<html>Proxy</html>' }, 'server', 'UNEXPECTED_RESPONSE', true],
  [{ status: 200, data: '<html>Wi-Fi</html>' }, 'server', 'UNEXPECTED_RESPONSE', true],
  [{ status: 401, data: { code: 'UNAUTHENTICATED' } }, 'unauthenticated', 'UNAUTHENTICATED', false],
  [{ status: 409, data: { code: 'RANGE_OVERLAP' } }, 'refused', 'RANGE_OVERLAP', false],
])('the outcome %j is an ApiError of kind %s', async (outcome, kind, code, isRetryable) => {
  const { client } = createTestClient(outcome);

  await expect(client.get('/products')).rejects.toMatchObject({ kind, code, isRetryable });
});

test('a 401 for a token that was since replaced is not reported', async () => {
  const getToken = jest.fn().mockReturnValueOnce('token-1').mockReturnValue('token-2');
  const data = { code: 'UNAUTHENTICATED' };
  const { client, onError } = createTestClient({ status: 401, data, getToken });

  await expect(client.get('/products')).rejects.toMatchObject({ status: 401 });

  expect(onError).not.toHaveBeenCalled();
});

test('a refused download has the code of its JSON body', async () => {
  const data = new TextEncoder().encode('{"code":"DATE_RANGE_TOO_LONG"}');
  const { client } = createTestClient({ status: 400, data });

  await expect(client.download('/reports/export')).rejects.toMatchObject({
    code: 'DATE_RANGE_TOO_LONG',
  });
});

test('an upload sends only the bytes of the given view', async () => {
  const { client, httpAdapter } = createTestClient({});

  await client.upload('/files', Uint8Array.of(1, 2, 3, 4).subarray(1, 3));

  expect([...new Uint8Array(httpAdapter.mock.calls[0][0].data)]).toEqual([2, 3]);
});

import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { createClient, createOwner } from '../factories/accounts.js';
import { setUpTestServer } from '../support/testServer.js';

const logDestination = { write: () => {} };
const server = setUpTestServer({
  config: { signInLimitPerMinute: 2, trustedProxyCount: 1 },
  logger: createLogger({ level: 'info', destination: logDestination }),
});

function postJsonText({ client }, text) {
  return client.post('/stores').type('json').send(text);
}

test.each(['/health', '/stores', '/unknown'])(
  'the response to %s carries the server time',
  async (path) => {
    const response = await server.client.get(path);

    expect(response.headers['x-server-time']).toBe('2027-01-08T06:00:00.000Z');
  },
);

describe('refusals', () => {
  test('an unknown path gets NOT_FOUND', async () => {
    const response = await server.client.get('/unknown').expect(404);

    expect(response.body.code).toBe('NOT_FOUND');
  });

  test.each([
    ['malformed JSON', '{"name":'],
    ['NUL in a value', '{"name":"a\\u0000"}'],
    ['a lone surrogate', '{"name":"\\ud800"}'],
    ['50,000 nested arrays', `${'['.repeat(50_000)}${']'.repeat(50_000)}`],
  ])('%s gets INVALID_INPUT', async (description, text) => {
    const response = await postJsonText(await createOwner(server), text).expect(400);

    expect(response.body.code).toBe('INVALID_INPUT');
  });

  test('a JSON body over 2 MB gets BODY_TOO_LARGE', async () => {
    const text = JSON.stringify({ name: 'a'.repeat(2 * 1024 * 1024) });

    const response = await postJsonText(await createOwner(server), text).expect(413);

    expect(response.body.code).toBe('BODY_TOO_LARGE');
  });

  test.each([
    ['missing', () => undefined],
    ['in upper case', (storeId) => storeId.toUpperCase()],
    ['a URN', (storeId) => `urn:uuid:${storeId}`],
  ])('a store id that is %s gets INVALID_INPUT', async (description, formatStoreId) => {
    const { token, store } = await createOwner(server);

    const response = await createClient(server, token, formatStoreId(store.id)).get('/staff');

    expect(response.body.code).toBe('INVALID_INPUT');
  });
});

describe('failures', () => {
  test('an unexpected error does not reach the client', async () => {
    vi.spyOn(server.pool, 'query').mockRejectedValue(new Error('relation "users" is corrupt'));

    const response = await server.client.get('/health').expect(500);

    expect(response.body).toEqual({
      code: 'INTERNAL_ERROR',
      message: 'The server failed to process the request.',
    });
  });

  test('an unreachable database makes the health route answer 503', async () => {
    const error = Object.assign(new Error('connect ECONNREFUSED'), { code: 'ECONNREFUSED' });
    vi.spyOn(server.pool, 'query').mockRejectedValue(error);

    const response = await server.client.get('/health');

    expect(response.status).toBe(503);
  });
});

describe('the log', () => {
  async function captureLogLine(pendingRequest) {
    const write = vi.spyOn(logDestination, 'write');
    await pendingRequest;
    return vi.waitUntil(() => write.mock.lastCall?.[0]);
  }

  test('describes a request without its headers, query or body', async () => {
    const owner = await createOwner(server);

    const line = await captureLogLine(owner.client.get('/invoices?search=/ABC1234'));

    expect(JSON.parse(line).req).toEqual({ method: 'GET', path: '/invoices' });
    expect(line).not.toContain(owner.token);
  });

  test('has the cause of a value that PostgreSQL refused', async () => {
    const error = await server.pool.query('SELECT 1 / 0').catch((cause) => cause);
    vi.spyOn(server.pool, 'query').mockRejectedValue(error);

    const line = await captureLogLine(server.client.get('/health'));

    expect(JSON.parse(line).err).toMatchObject({ code: '22012' });
  });

  test("has a failure's cause but not the row that PostgreSQL attached", async () => {
    const error = Object.assign(new Error('check violated'), { detail: 'Failing row: 6647A889' });
    vi.spyOn(server.pool, 'query').mockRejectedValue(error);

    const line = await captureLogLine(server.client.get('/health'));

    expect(line).toContain('check violated');
    expect(line).not.toContain('6647A889');
  });
});

describe('the sign-in limit', () => {
  async function attemptSignIn(forwardedFor) {
    const body = {
      idToken: 'invalid',
      nonceSecret: 'secret',
      installationId: randomUUID(),
      deviceName: 'Pixel 8',
    };
    const response = await server.client
      .post('/auth/google')
      .set('X-Forwarded-For', forwardedFor)
      .send(body);
    return response.body.code;
  }

  test('applies to each client address separately', async () => {
    await attemptSignIn('192.0.2.1');
    await attemptSignIn('192.0.2.1');

    expect(await attemptSignIn('192.0.2.1')).toBe('RATE_LIMITED');
    expect(await attemptSignIn('192.0.2.2')).toBe('ID_TOKEN_INVALID');
  });

  test("ignores an address that the client put before the proxy's", async () => {
    await attemptSignIn('192.0.2.3');
    await attemptSignIn('192.0.2.3');

    expect(await attemptSignIn('192.0.2.4, 192.0.2.3')).toBe('RATE_LIMITED');
  });
});

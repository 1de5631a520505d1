import { once } from 'node:events';
import { expect, test } from 'vitest';
import { startHttpServer, stopHttpServer } from '../../src/http/httpServer.js';

test('a request in flight is answered before the server stops', async () => {
  const httpServer = await startHttpServer(() => {}, { host: '127.0.0.1', port: 0 });
  const pendingResponse = fetch(`http://127.0.0.1:${httpServer.address().port}`);
  const [, serverResponse] = await once(httpServer, 'request');

  const shutdown = stopHttpServer(httpServer);
  serverResponse.end('stored');
  await shutdown;

  const response = await pendingResponse;
  expect(await response.text()).toBe('stored');
});

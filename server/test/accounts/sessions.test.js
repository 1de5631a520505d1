import { randomUUID } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { createOwnedStore, createSignedInUser } from '../../dev/accounts.js';
import { queryRows } from '../../src/db/query.js';
import { addDevice, createClient, createOwner } from '../factories/accounts.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function getStatus(token) {
  const response = await createClient(server, token).get('/stores');
  return response.status;
}

test('an unknown token gets 401', async () => {
  expect(await getStatus('unknown')).toBe(401);
});

test('the database holds the SHA-256 of a token', async () => {
  const { token, user } = await createSignedInUser(server.dependencies);

  const rows = await queryRows(
    server.pool,
    'SELECT user_id FROM sessions WHERE token_hash = sha256($1)',
    [Buffer.from(token)],
  );

  expect(rows).toEqual([{ userId: user.id }]);
});

test.each([
  [89, 200],
  [90, 401],
])('a session that is unused for %i days gets %i', async (dayCount, expectedStatus) => {
  const { token } = await createSignedInUser(server.dependencies);

  server.clock.advance(dayCount * millisecondsInDay);

  expect(await getStatus(token)).toBe(expectedStatus);
});

test('working in a store extends the session', async () => {
  const { token, session } = await createSignedInUser(server.dependencies);
  const { store } = await createOwnedStore(server.dependencies, session);
  server.clock.advance(60 * millisecondsInDay);
  await createClient(server, token, store.id).get('/staff');

  server.clock.advance(60 * millisecondsInDay);

  expect(await getStatus(token)).toBe(200);
});

test("sign-out revokes the token and keeps the user's other phone signed in", async () => {
  const owner = await createOwner(server);
  const otherDevice = await addDevice(server, owner);

  await owner.client.delete('/auth/session').expect(204);

  expect(await getStatus(owner.token)).toBe(401);
  expect(await getStatus(otherDevice.token)).toBe(200);
});

test('two users of one installation share its device', async () => {
  const installationId = randomUUID();
  const firstUser = await createSignedInUser(server.dependencies, { installationId });

  const secondUser = await createSignedInUser(server.dependencies, { installationId });

  expect(secondUser.session.deviceId).toBe(firstUser.session.deviceId);
});

test("a sign-in revokes the installation's previous token", async () => {
  const installationId = randomUUID();
  const { token } = await createSignedInUser(server.dependencies, { installationId });

  await createSignedInUser(server.dependencies, { installationId });

  expect(await getStatus(token)).toBe(401);
});

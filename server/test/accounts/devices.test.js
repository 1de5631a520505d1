import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  addDevice,
  addStore,
  createClient,
  createOwner,
  createUser,
} from '../factories/accounts.js';
import { createTestRange, reserveTestBlock } from '../factories/numbers.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function listDevices({ client }) {
  const response = await client.get('/devices').expect(200);
  return response.body;
}

function revokeDevice(owner, { session }) {
  return owner.client.post(`/devices/${session.deviceId}/revoke`);
}

/** Returns an owner whose second phone has synced and holds AB00000001 to AB00000050. */
async function arrangeSecondDevice() {
  const owner = await createOwner(server);
  const secondDevice = await addDevice(server, owner);
  await createTestRange(server.dependencies, owner.actor, { end: 100 });
  await reserveTestBlock(server.dependencies, secondDevice.actor);
  await secondDevice.client.get('/products');
  return { owner, secondDevice };
}

async function signInAndSync({ user, store }, installationId) {
  const signedInUser = await createUser(server, { email: user.email, installationId });
  await createClient(server, signedInUser.token, store.id).get('/products');
  return signedInUser;
}

test('a phone is listed with its user, last sync and numbers, after the current one', async () => {
  const { owner } = await arrangeSecondDevice();

  expect(await listDevices(owner)).toMatchObject([
    { isCurrent: true, blocks: [] },
    {
      name: 'iPhone 15',
      userName: 'Olivia Lin',
      lastSyncAt: '2027-01-08T06:00:00.000Z',
      blocks: [{ period: '202701', prefix: 'AB', start: 1, end: 50, remaining: 50 }],
    },
  ]);
});

test('a later request advances the last sync', async () => {
  const { owner, secondDevice } = await arrangeSecondDevice();
  server.clock.set('2027-01-08T06:01:00Z');

  await secondDevice.client.get('/products');

  const [, device] = await listDevices(owner);
  expect(device.lastSyncAt).toBe('2027-01-08T06:01:00.000Z');
});

test("a phone's numbers of another store are not listed", async () => {
  const { secondDevice } = await arrangeSecondDevice();

  const otherStoreOwner = await addStore(server, secondDevice);

  expect(await listDevices(otherStoreOwner)).toMatchObject([{ blocks: [] }]);
});

test('a revoked phone gets 401 and is listed as revoked', async () => {
  const { owner, secondDevice } = await arrangeSecondDevice();

  await revokeDevice(owner, secondDevice).expect(204);

  await secondDevice.client.get('/products').expect(401);
  const [, device] = await listDevices(owner);
  expect(device.revokedAt).toBe('2027-01-08T06:00:00.000Z');
});

test("a revoked phone's numbers are not reserved again", async () => {
  const { owner, secondDevice } = await arrangeSecondDevice();
  await revokeDevice(owner, secondDevice);

  const block = await reserveTestBlock(server.dependencies, owner.actor);

  expect(block.start).toBe(51);
});

test('the current phone cannot be revoked', async () => {
  const owner = await createOwner(server);

  const response = await revokeDevice(owner, owner);

  expect(response.body.code).toBe('CURRENT_DEVICE_NOT_REVOCABLE');
});

test('a revoked phone that signs in again is active', async () => {
  const owner = await createOwner(server);
  const installationId = randomUUID();
  await revokeDevice(owner, await signInAndSync(owner, installationId));

  await signInAndSync(owner, installationId);

  expect(await listDevices(owner)).toMatchObject([{ isCurrent: true }, { revokedAt: null }]);
});

test('revoking does not sign out a user who never joined the store', async () => {
  const owner = await createOwner(server);
  const installationId = randomUUID();
  await signInAndSync(owner, installationId);
  const nextUser = await createUser(server, { installationId });

  await revokeDevice(owner, nextUser).expect(204);

  const response = await nextUser.client.get('/stores');
  expect(response.status).toBe(200);
});

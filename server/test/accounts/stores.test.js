import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addStore, createCashier, createOwner, createUser } from '../factories/accounts.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function buildNewStore(overrides) {
  return {
    id: randomUUID(),
    name: 'Corner Tea',
    taxId: '12345675',
    taxType: 'taxable',
    printerType: 'none',
    ...overrides,
  };
}

function postStores(client, storeCount) {
  return Promise.all(
    Array.from({ length: storeCount }, () => client.post('/stores').send(buildNewStore())),
  );
}

describe('POST /stores', () => {
  test('makes the user the owner of a store with the default settings', async () => {
    const { client, user } = await createUser(server);

    const response = await client.post('/stores').send(buildNewStore()).expect(201);

    expect(response.body).toMatchObject({
      ownerId: user.id,
      role: 'owner',
      name: 'Corner Tea',
      lowStockThreshold: 5,
      cashierCanVoid: false,
      isTaxIdLocked: false,
    });
  });

  test('normalizes a full-width tax ID', async () => {
    const { client } = await createUser(server);

    const response = await client
      .post('/stores')
      .send(buildNewStore({ taxId: ' ０４５９５２５２' }));

    expect(response.body.taxId).toBe('04595252');
  });

  test.each([
    [{ taxId: '1234' }, 'TAX_ID_LENGTH'],
    [{ name: '  ' }, 'VALUE_REQUIRED'],
    [{ name: 'Tea\r\nBcc: victim@example.com' }, 'TEXT_INVALID'],
  ])('refuses %j with %s', async (overrides, expectedCode) => {
    const { client } = await createUser(server);

    const response = await client.post('/stores').send(buildNewStore(overrides)).expect(400);

    expect(response.body.code).toBe(expectedCode);
  });

  test('keeps one store, with the latest name, when an id is repeated', async () => {
    const { client } = await createUser(server);
    const newStore = buildNewStore();
    await client.post('/stores').send(newStore);

    await client.post('/stores').send({ ...newStore, name: 'Corner Coffee' });

    const response = await client.get('/stores');
    expect(response.body).toMatchObject([{ name: 'Corner Coffee' }]);
  });

  test('refuses the id of a store in which the user is a cashier', async () => {
    const cashier = await createCashier(server, await createOwner(server));

    const response = await cashier.client
      .post('/stores')
      .send(buildNewStore({ id: cashier.store.id }));

    expect(response.body.code).toBe('ID_CONFLICT');
  });

  test('refuses exactly one of eleven concurrent stores', async () => {
    const { client } = await createUser(server);

    const responses = await postStores(client, 11);

    expect(responses.filter(({ ok }) => !ok).map(({ body }) => body)).toMatchObject([
      { code: 'STORE_LIMIT_REACHED', details: { maxStoreCount: 10 } },
    ]);
  });

  test('does not count a store in which the user is a cashier', async () => {
    const cashier = await createCashier(server, await createOwner(server));

    await postStores(cashier.client, 10);

    const response = await cashier.client.get('/stores');
    expect(response.body).toHaveLength(11);
  });
});

describe('GET /stores', () => {
  test("gives the user's role in each store, in the order of joining", async () => {
    const cashier = await createCashier(server, await createOwner(server, { name: 'Employer' }));
    await addStore(server, cashier, { name: 'Own' });

    const response = await cashier.client.get('/stores');

    expect(response.body).toMatchObject([
      { name: 'Employer', role: 'cashier' },
      { name: 'Own', role: 'owner' },
    ]);
  });

  test('gives a cashier the QR key', async () => {
    const owner = await createOwner(server, { qrKey: '6647A889B4B5912BECB5D01065CCD670' });
    const cashier = await createCashier(server, owner);

    const response = await cashier.client.get('/stores');

    expect(response.body[0].qrKey).toBe('6647A889B4B5912BECB5D01065CCD670');
  });
});

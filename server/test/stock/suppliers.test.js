import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createOwner } from '../factories/accounts.js';
import { buildPurchase, createOwnerWithTea } from '../factories/stock.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function saveSupplier(owner, { id = randomUUID(), ...fields } = {}) {
  return owner.client.put(`/suppliers/${id}`).send({ name: 'Alishan Tea', ...fields });
}

test('saving an existing id replaces the supplier', async () => {
  const owner = await createOwner(server);
  const { id } = (await saveSupplier(owner, { note: 'Mondays' })).body;

  await saveSupplier(owner, { id, phone: '05-2345678' });

  const response = await owner.client.get('/suppliers');
  expect(response.body).toEqual([
    { id, name: 'Alishan Tea', contactName: null, phone: '05-2345678', note: null },
  ]);
});

test('a name that differs from another only in case is refused', async () => {
  const owner = await createOwner(server);
  await saveSupplier(owner);

  const response = await saveSupplier(owner, { name: ' alishan TEA ' });

  expect(response.body.code).toBe('SUPPLIER_NAME_TAKEN');
});

test("another store's supplier cannot be replaced", async () => {
  const { id } = (await saveSupplier(await createOwner(server))).body;

  const response = await saveSupplier(await createOwner(server), { id });

  expect(response.status).toBe(404);
});

test("a purchase from another store's supplier is refused", async () => {
  const { owner, tea } = await createOwnerWithTea(server);
  const { id } = (await saveSupplier(await createOwner(server))).body;

  const response = await owner.client
    .post('/purchases')
    .send(buildPurchase(tea, { supplierId: id }));

  expect(response.body.code).toBe('SUPPLIER_UNAVAILABLE');
});

test('a deleted supplier leaves the list and stays on its purchases', async () => {
  const { owner, tea } = await createOwnerWithTea(server);
  const { id } = (await saveSupplier(owner)).body;
  const purchase = buildPurchase(tea, { supplierId: id });
  await owner.client.post('/purchases').send(purchase);

  await owner.client.delete(`/suppliers/${id}`);

  expect((await owner.client.get('/suppliers')).body).toEqual([]);
  expect((await owner.client.get(`/purchases/${purchase.id}`)).body.supplierName).toBe(
    'Alishan Tea',
  );
});

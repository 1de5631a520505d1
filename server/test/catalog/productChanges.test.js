import { beforeEach, expect, test } from 'vitest';
import { withTransaction } from '../../src/db/transaction.js';
import { listProductChanges } from '../../src/features/products/changes.js';
import { addStore, createCashier, createOwner } from '../factories/accounts.js';
import { createTestProduct } from '../factories/catalog.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

function createTea(overrides, member = owner) {
  return createTestProduct(server.dependencies, member.actor, overrides);
}

async function fetchChanges(cursor, member = owner) {
  return (await member.client.get('/products').query({ cursor })).body;
}

function fetchPageOfOne(cursor) {
  return listProductChanges(server.dependencies, owner.actor, { cursor, pageSize: 1 });
}

function setPrice(db, product, price) {
  return db.query('UPDATE products SET price = $2 WHERE id = $1', [product.id, price]);
}

test('without a cursor, the whole catalog is listed', async () => {
  await createTea({ cost: 30 });

  expect(await fetchChanges()).toMatchObject({
    products: [{ name: 'Tea', cost: 30, stock: 10 }],
    categories: [{ name: 'Drinks' }],
    hasMore: false,
    reset: true,
  });
});

test('a cashier receives no cost', async () => {
  await createTea({ cost: 30 });

  const { products } = await fetchChanges(undefined, await createCashier(server, owner));

  expect(products[0]).not.toHaveProperty('cost');
});

test('with a cursor, only changed products are listed', async () => {
  const tea = await createTea();
  await createTea({ name: 'Coffee' });
  const { cursor } = await fetchChanges();

  await setPrice(server.pool, tea, 55);

  expect(await fetchChanges(cursor)).toMatchObject({
    products: [{ name: 'Tea', price: 55 }],
    reset: false,
  });
});

test('a deletion is reported by id', async () => {
  const tea = await createTea();
  const { cursor } = await fetchChanges();

  await owner.client.delete(`/products/${tea.id}`);

  expect(await fetchChanges(cursor)).toMatchObject({ products: [], deletedProductIds: [tea.id] });
});

test('a write that commits after a later one was synced is in the next sync', async () => {
  const tea = await createTea();
  const coffee = await createTea({ name: 'Coffee' });

  const { cursor } = await withTransaction(server.pool, async (slowTransaction) => {
    await setPrice(slowTransaction, tea, 55);
    await setPrice(server.pool, coffee, 75);
    return fetchChanges();
  });

  expect((await fetchChanges(cursor)).products).toMatchObject([{ name: 'Tea', price: 55 }]);
});

test('pages list each product once', async () => {
  await createTea();
  await createTea({ name: 'Coffee' });

  const firstPage = await fetchPageOfOne();
  const lastPage = await fetchPageOfOne(firstPage.cursor);

  expect([firstPage, lastPage]).toMatchObject([
    { hasMore: true, reset: true },
    { hasMore: false, reset: false },
  ]);
  expect([firstPage.products[0].name, lastPage.products[0].name].sort()).toEqual(['Coffee', 'Tea']);
});

test('a product that changes after its page was read is in the next sync', async () => {
  await createTea();
  await createTea({ name: 'Coffee' });
  const firstPage = await fetchPageOfOne();

  await setPrice(server.pool, firstPage.products[0], 99);
  const lastPage = await fetchPageOfOne(firstPage.cursor);

  expect((await fetchChanges(lastPage.cursor)).products).toMatchObject([{ price: 99 }]);
});

test('a malformed cursor lists the whole catalog again', async () => {
  await createTea();

  expect(await fetchChanges('malformed')).toMatchObject({
    products: [{ name: 'Tea' }],
    reset: true,
  });
});

test("another store's cursor lists the whole catalog again", async () => {
  await createTea();
  const { cursor } = await fetchChanges(undefined, await addStore(server, owner));

  expect(await fetchChanges(cursor)).toMatchObject({ products: [{ name: 'Tea' }], reset: true });
});

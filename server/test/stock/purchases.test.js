import { describe, expect, test } from 'vitest';
import { addStore } from '../factories/accounts.js';
import { createTestProduct } from '../factories/catalog.js';
import {
  applyTestMoves,
  buildPurchase,
  createOwnerWithTea,
  postCount,
  postPurchase,
  readStock,
  readStockAndCost,
  sellProduct,
  takeCount,
} from '../factories/stock.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('posting', () => {
  test('10 at 40 onto 10 at 20 gives stock 20 at cost 30', async () => {
    const { owner, tea } = await createOwnerWithTea(server);

    const purchase = await postPurchase(owner, tea, { qty: 10, unitCost: 40 });

    expect(purchase).toMatchObject({ number: 1, total: 400, lines: [{ name: 'Tea', qty: 10 }] });
    expect(await readStockAndCost(server, tea)).toEqual({ stock: 20, cost: 30 });
  });

  test('a purchase onto negative stock sets the new cost', async () => {
    const { owner, tea } = await createOwnerWithTea(server);
    await applyTestMoves(server, owner, [{ productId: tea.id, delta: -12 }]);

    await postPurchase(owner, tea, { qty: 10, unitCost: 40 });

    expect(await readStockAndCost(server, tea)).toEqual({ stock: 8, cost: 40 });
  });

  test('the same purchase sent twice at once applies once', async () => {
    const { owner, tea } = await createOwnerWithTea(server);
    const { id } = buildPurchase(tea);

    const purchases = await Promise.all([
      postPurchase(owner, tea, { id }),
      postPurchase(owner, tea, { id }),
    ]);

    expect(purchases.map((purchase) => purchase.number)).toEqual([1, 1]);
    expect(await readStock(server, tea)).toBe(20);
  });

  test('a delivery that arrived before a count is not added again', async () => {
    const { owner, tea } = await createOwnerWithTea(server);
    const receivedAt = server.clock.now();
    await postCount(server, owner, takeCount(server, tea, 20));

    await postPurchase(owner, tea, { qty: 10, unitCost: 40, receivedAt });

    expect(await readStockAndCost(server, tea)).toEqual({ stock: 20, cost: 30 });
  });

  test('each store of a chain numbers its purchases from 1', async () => {
    const { owner, tea } = await createOwnerWithTea(server);
    const branch = await addStore(server, owner);
    const branchTea = await createTestProduct(server.dependencies, branch.actor);
    await postPurchase(owner, tea);

    const purchase = await postPurchase(branch, branchTea);

    expect(purchase.number).toBe(1);
  });

  test('a repeated id with other lines is refused', async () => {
    const { owner, tea } = await createOwnerWithTea(server);
    const { id } = await postPurchase(owner, tea);

    const error = await postPurchase(owner, tea, { id, qty: 11 });

    expect(error.code).toBe('STOCK_DOCUMENT_ALREADY_POSTED');
  });

  test('a product on two lines is refused', async () => {
    const { owner, tea } = await createOwnerWithTea(server);
    const line = { productId: tea.id, qty: 1, unitCost: 20 };

    const error = await postPurchase(owner, tea, { lines: [line, line] });

    expect(error.code).toBe('STOCK_PRODUCT_REPEATED');
  });

  test("one line with another store's product refuses the whole purchase", async () => {
    const { owner, tea } = await createOwnerWithTea(server);
    const { tea: otherTea } = await createOwnerWithTea(server);
    const lines = [tea, otherTea].map(({ id }) => ({ productId: id, qty: 1, unitCost: 20 }));

    const error = await postPurchase(owner, tea, { lines });

    expect(error.code).toBe('STOCK_PRODUCT_UNAVAILABLE');
    expect(await readStock(server, tea)).toBe(10);
  });
});

test('the history continues after the cursor, newest first', async () => {
  const { owner, tea } = await createOwnerWithTea(server);
  await postPurchase(owner, tea);
  await postPurchase(owner, tea);
  const { id } = await postPurchase(owner, tea);

  const response = await owner.client.get('/purchases').query({ cursor: id });

  expect(response.body.items.map((purchase) => purchase.number)).toEqual([2, 1]);
});

describe('suggestions', () => {
  test('a low product is suggested by its sales, at its last purchase cost', async () => {
    const { owner, tea } = await createOwnerWithTea(server);
    await postPurchase(owner, tea, { qty: 10, unitCost: 40 });
    await sellProduct(server, owner, tea, { qty: 18 });

    const response = await owner.client.get('/purchase-suggestions');

    expect(response.body).toEqual([{ productId: tea.id, qty: 13, unitCost: 40 }]);
  });

  test('sales older than 28 days are ignored', async () => {
    const { owner, tea } = await createOwnerWithTea(server);
    await sellProduct(server, owner, tea, { qty: 8 });
    server.clock.set('2027-02-06T06:00:00Z');

    const response = await owner.client.get('/purchase-suggestions');

    expect(response.body).toMatchObject([{ qty: 4 }]);
  });

  test('well-stocked and untracked products are not suggested', async () => {
    const { owner } = await createOwnerWithTea(server);
    await createTestProduct(server.dependencies, owner.actor, {
      name: 'Gift wrap',
      trackStock: false,
      stock: 0,
    });

    const response = await owner.client.get('/purchase-suggestions');

    expect(response.body).toEqual([]);
  });
});

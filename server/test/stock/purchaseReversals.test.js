import { describe, expect, test } from 'vitest';
import { createOwner } from '../factories/accounts.js';
import {
  applyTestMoves,
  createOwnerWithTea,
  postCount,
  postPurchase,
  readStock,
  readStockAndCost,
  reversePurchase,
  takeCount,
} from '../factories/stock.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Posts a purchase of 100 at 40 onto 10 Tea at 20, then a count of `countedQty`. */
async function createCountedPurchase(countedQty) {
  const { owner, tea } = await createOwnerWithTea(server);
  const purchase = await postPurchase(owner, tea, { qty: 100, unitCost: 40 });
  const count = takeCount(server, tea, countedQty);
  await postCount(server, owner, count).expect(201);
  return { owner, tea, purchase, count };
}

describe('reversal', () => {
  test('reversing twice restores stock and cost once', async () => {
    const { owner, tea } = await createOwnerWithTea(server);
    const purchase = await postPurchase(owner, tea);

    await Promise.all([reversePurchase(owner, purchase), reversePurchase(owner, purchase)]);

    expect(await readStockAndCost(server, tea)).toEqual({ stock: 10, cost: 20 });
  });

  test('a mistyped cost leaves no trace after later sales and purchases', async () => {
    const { owner, tea } = await createOwnerWithTea(server);
    const wrongPurchase = await postPurchase(owner, tea, { qty: 10, unitCost: 4000 });
    await applyTestMoves(server, owner, [{ productId: tea.id, delta: -5 }]);
    await postPurchase(owner, tea, { qty: 5, unitCost: 30 });

    await reversePurchase(owner, wrongPurchase);

    expect(await readStockAndCost(server, tea)).toEqual({ stock: 10, cost: 25 });
  });

  test('reversing two purchases in posting order restores the first cost', async () => {
    const { owner, tea } = await createOwnerWithTea(server);
    const firstPurchase = await postPurchase(owner, tea, { unitCost: 40 });
    const secondPurchase = await postPurchase(owner, tea, { unitCost: 90 });

    await reversePurchase(owner, firstPurchase);
    await reversePurchase(owner, secondPurchase);

    expect(await readStockAndCost(server, tea)).toEqual({ stock: 10, cost: 20 });
  });

  test("another store's purchase is not found", async () => {
    const { owner, tea } = await createOwnerWithTea(server);
    const purchase = await postPurchase(owner, tea);

    const response = await reversePurchase(await createOwner(server), purchase);

    expect(response.status).toBe(404);
    expect(await readStock(server, tea)).toBe(20);
  });
});

describe('reversal after a count', () => {
  test('the counted stock stays', async () => {
    const { owner, tea, purchase } = await createCountedPurchase(10);

    await reversePurchase(owner, purchase);

    expect(await readStockAndCost(server, tea)).toEqual({ stock: 10, cost: 20 });
  });

  test('the count no longer shows the wrong quantity as a shortage', async () => {
    const { owner, purchase, count } = await createCountedPurchase(9);

    await reversePurchase(owner, purchase);

    const response = await owner.client.get(`/stock-counts/${count.id}`);
    expect(response.body.lines).toMatchObject([{ countedQty: 9, expectedQty: 10 }]);
  });

  test('a count that is posted after the reversal sets the counted stock', async () => {
    const { owner, tea } = await createOwnerWithTea(server);
    const purchase = await postPurchase(owner, tea, { qty: 100 });
    const count = takeCount(server, tea, 10);
    await reversePurchase(owner, purchase);

    await postCount(server, owner, count);

    expect(await readStock(server, tea)).toBe(10);
  });

  test('a later purchase is still averaged with the counted stock', async () => {
    const { owner, tea, purchase } = await createCountedPurchase(10);
    await postPurchase(owner, tea, { qty: 10, unitCost: 30 });

    await reversePurchase(owner, purchase);

    expect(await readStockAndCost(server, tea)).toEqual({ stock: 20, cost: 25 });
  });
});

describe('correction', () => {
  test('correcting 100 to 10 gives the stock and cost of a purchase of 10', async () => {
    const { owner, tea } = await createOwnerWithTea(server);
    const { id } = await postPurchase(owner, tea, { qty: 100 });

    await postPurchase(owner, tea, { qty: 10, replacedPurchaseId: id });

    expect(await readStockAndCost(server, tea)).toEqual({ stock: 20, cost: 30 });
  });

  test('goods that a count has since included are not added again', async () => {
    const { owner, tea, purchase } = await createCountedPurchase(20);

    await postPurchase(owner, tea, { qty: 10, replacedPurchaseId: purchase.id });

    expect(await readStockAndCost(server, tea)).toEqual({ stock: 20, cost: 30 });
  });

  test('a reversed purchase is not subtracted again', async () => {
    const { owner, tea } = await createOwnerWithTea(server);
    const purchase = await postPurchase(owner, tea, { qty: 100 });
    await reversePurchase(owner, purchase);

    await postPurchase(owner, tea, { qty: 10, replacedPurchaseId: purchase.id });

    expect(await readStock(server, tea)).toBe(20);
  });

  test('a second correction of one purchase is refused', async () => {
    const { owner, tea } = await createOwnerWithTea(server);
    const { id } = await postPurchase(owner, tea);
    await postPurchase(owner, tea, { replacedPurchaseId: id });

    const error = await postPurchase(owner, tea, { replacedPurchaseId: id });

    expect(error.code).toBe('PURCHASE_ALREADY_REPLACED');
  });

  test("another store's purchase is not found", async () => {
    const { owner, tea } = await createOwnerWithTea(server);
    const { purchase } = await createCountedPurchase(10);

    const error = await postPurchase(owner, tea, { replacedPurchaseId: purchase.id });

    expect(error.code).toBe('NOT_FOUND');
  });
});

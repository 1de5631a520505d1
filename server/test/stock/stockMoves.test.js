import { describe, expect, test } from 'vitest';
import { createOwner } from '../factories/accounts.js';
import {
  applyTestMoves,
  buildAdjustment,
  buildPurchase,
  createOwnerWithTea,
  listMoves,
  readStock,
} from '../factories/stock.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('POST /stock-moves', () => {
  test('a change of -3 records an adjust move and leaves stock 7', async () => {
    const { owner, tea } = await createOwnerWithTea(server);

    const response = await owner.client.post('/stock-moves').send(buildAdjustment(tea));

    expect(response.body).toEqual({ productId: tea.id, stock: 7 });
    const [move] = await listMoves(owner, tea);
    expect(move).toMatchObject({
      reason: 'adjust',
      delta: -3,
      note: 'Damaged',
      userName: owner.user.name,
    });
  });

  test('the same adjustment sent twice at once applies once', async () => {
    const { owner, tea } = await createOwnerWithTea(server);
    const adjustment = buildAdjustment(tea);

    const responses = await Promise.all([
      owner.client.post('/stock-moves').send(adjustment),
      owner.client.post('/stock-moves').send(adjustment),
    ]);

    expect(responses.map((response) => response.body.stock)).toEqual([7, 7]);
  });

  test('a repeated id with another delta is refused', async () => {
    const { owner, tea } = await createOwnerWithTea(server);
    const adjustment = buildAdjustment(tea);
    await owner.client.post('/stock-moves').send(adjustment);

    const response = await owner.client.post('/stock-moves').send({ ...adjustment, delta: -4 });

    expect(response.body.code).toBe('STOCK_DOCUMENT_ALREADY_POSTED');
  });

  test.each([
    [{ delta: 0 }, 'STOCK_CHANGE_ZERO'],
    [{ delta: 1.5 }, 'INVALID_INPUT'],
    [{ note: ' ' }, 'VALUE_REQUIRED'],
  ])('%j is refused with %s', async (overrides, expected) => {
    const { owner, tea } = await createOwnerWithTea(server);

    const response = await owner.client.post('/stock-moves').send(buildAdjustment(tea, overrides));

    expect(response.body.code).toBe(expected);
  });

  test('an untracked product is refused', async () => {
    const { owner, tea } = await createOwnerWithTea(server, { trackStock: false });

    const response = await owner.client.post('/stock-moves').send(buildAdjustment(tea));

    expect(response.body.code).toBe('STOCK_PRODUCT_UNAVAILABLE');
  });

  test("another store's product is refused", async () => {
    const { tea } = await createOwnerWithTea(server);
    const otherOwner = await createOwner(server);

    const response = await otherOwner.client.post('/stock-moves').send(buildAdjustment(tea));

    expect(response.body.code).toBe('STOCK_PRODUCT_UNAVAILABLE');
    expect(await readStock(server, tea)).toBe(10);
  });
});

describe('GET /stock-moves', () => {
  test('lists moves newest first, with running balances and document numbers', async () => {
    const { owner, tea } = await createOwnerWithTea(server);
    const purchase = buildPurchase(tea, { qty: 5 });
    await owner.client.post('/stock-moves').send(buildAdjustment(tea));
    await owner.client.post('/purchases').send(purchase);

    expect(await listMoves(owner, tea)).toMatchObject([
      { reason: 'purchase', delta: 5, balance: 12, documentId: purchase.id, documentNumber: '1' },
      { reason: 'adjust', delta: -3, balance: 7, documentNumber: null },
      { reason: 'opening', delta: 10, balance: 10 },
    ]);
  });

  test('the second page continues the balances after a newer sale', async () => {
    const { owner, tea } = await createOwnerWithTea(server);
    const sale = { productId: tea.id, delta: -1 };
    await applyTestMoves(server, owner, new Array(51).fill(sale));
    const firstPage = await owner.client.get('/stock-moves').query({ productId: tea.id });
    await applyTestMoves(server, owner, [sale]);

    const response = await owner.client
      .get('/stock-moves')
      .query({ productId: tea.id, cursor: firstPage.body.nextCursor });

    expect(response.body).toMatchObject({
      items: [{ balance: 9 }, { balance: 10 }],
      nextCursor: null,
    });
  });

  test("another store's product is not found", async () => {
    const { tea } = await createOwnerWithTea(server);
    const otherOwner = await createOwner(server);

    const response = await otherOwner.client.get('/stock-moves').query({ productId: tea.id });

    expect(response.status).toBe(404);
  });
});

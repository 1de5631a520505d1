import { expect, test } from 'vitest';
import { createOwner } from '../factories/accounts.js';
import { createTestProduct } from '../factories/catalog.js';
import { applyTestMoves, createOwnerWithTea, listMoves, readStock } from '../factories/stock.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('two moves of one product in a batch both change its stock', async () => {
  const { owner, tea } = await createOwnerWithTea(server);

  await applyTestMoves(server, owner, [
    { productId: tea.id, delta: -2 },
    { productId: tea.id, delta: -9 },
  ]);

  expect(await readStock(server, tea)).toBe(-1);
});

test('moves without a product or with delta 0 are skipped', async () => {
  const { owner, tea } = await createOwnerWithTea(server);

  await applyTestMoves(server, owner, [
    { productId: null, delta: -1 },
    { productId: tea.id, delta: 0 },
  ]);

  expect(await listMoves(owner, tea)).toMatchObject([{ reason: 'opening' }]);
});

test('an untracked product gets no move', async () => {
  const { owner, tea } = await createOwnerWithTea(server, { trackStock: false, stock: 0 });

  await applyTestMoves(server, owner, [{ productId: tea.id, delta: -2 }]);

  expect(await listMoves(owner, tea)).toEqual([]);
  expect(await readStock(server, tea)).toBe(0);
});

test('a deleted product still moves', async () => {
  const { owner, tea } = await createOwnerWithTea(server);
  await owner.client.delete(`/products/${tea.id}`);

  await applyTestMoves(server, owner, [{ productId: tea.id, delta: -2 }]);

  expect(await readStock(server, tea)).toBe(8);
});

test("another store's product does not move", async () => {
  const { tea } = await createOwnerWithTea(server);
  const otherOwner = await createOwner(server);

  await applyTestMoves(server, otherOwner, [{ productId: tea.id, delta: -2 }]);

  expect(await readStock(server, tea)).toBe(10);
});

test('concurrent batches that list products in opposite orders all apply', async () => {
  const { owner, tea } = await createOwnerWithTea(server);
  const coffee = await createTestProduct(server.dependencies, owner.actor, { name: 'Coffee' });
  const moves = [tea, coffee].map((product) => ({ productId: product.id, delta: -1 }));
  const batches = Array.from({ length: 40 }, (_, index) =>
    index % 2 ? moves : moves.toReversed(),
  );

  await Promise.all(batches.map((batch) => applyTestMoves(server, owner, batch)));

  expect([await readStock(server, tea), await readStock(server, coffee)]).toEqual([-30, -30]);
});

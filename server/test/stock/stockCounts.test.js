import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  applyTestMoves,
  createOwnerWithTea,
  postCount,
  readStock,
  sellProduct,
  takeCount,
} from '../factories/stock.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function getCountLine(owner, count) {
  const response = await owner.client.get(`/stock-counts/${count.id}`);
  return response.body.lines[0];
}

test('count 9 against 10, sell 2, then post: delta -1, stock 7', async () => {
  const { owner, tea } = await createOwnerWithTea(server);
  const count = takeCount(server, tea, 9);
  await sellProduct(server, owner, tea, { qty: 2 });

  const response = await postCount(server, owner, count);

  expect(response.body.lines).toMatchObject([{ countedQty: 9, expectedQty: 10 }]);
  expect(await readStock(server, tea)).toBe(7);
});

test('sell 2 offline, count 8 and post, then sync the sale: stock 8', async () => {
  const { owner, tea } = await createOwnerWithTea(server);
  const issuedAt = server.clock.now();
  await postCount(server, owner, takeCount(server, tea, 8));

  await sellProduct(server, owner, tea, { qty: 2, issuedAt });

  expect(await readStock(server, tea)).toBe(8);
});

test('an offline sale that syncs while the count is posted leaves stock 8', async () => {
  const { owner, tea } = await createOwnerWithTea(server);
  const sale = { productId: tea.id, delta: -2, at: server.clock.now() };
  const count = takeCount(server, tea, 8);

  await Promise.all([postCount(server, owner, count), applyTestMoves(server, owner, [sale])]);

  expect(await readStock(server, tea)).toBe(8);
});

test('an offline sale made after the counting lowers stock when it syncs', async () => {
  const { owner, tea } = await createOwnerWithTea(server);
  const count = takeCount(server, tea, 10);
  const sale = { productId: tea.id, delta: -2, at: server.clock.now() };
  await postCount(server, owner, count);

  await applyTestMoves(server, owner, [sale]);

  expect(await readStock(server, tea)).toBe(8);
});

test('a late sale corrects the difference of the first count after it only', async () => {
  const { owner, tea } = await createOwnerWithTea(server);
  const sale = { productId: tea.id, delta: -2, at: server.clock.now() };
  const counts = [takeCount(server, tea, 8), takeCount(server, tea, 7)];
  for (const count of counts) await postCount(server, owner, count);

  await applyTestMoves(server, owner, [sale]);

  expect(await getCountLine(owner, counts[0])).toMatchObject({ countedQty: 8, expectedQty: 8 });
  expect(await getCountLine(owner, counts[1])).toMatchObject({ countedQty: 7, expectedQty: 8 });
});

test('an older count posted after a newer one leaves the newer quantity', async () => {
  const { owner, tea } = await createOwnerWithTea(server);
  const olderCount = takeCount(server, tea, 9);
  await postCount(server, owner, takeCount(server, tea, 6));

  await postCount(server, owner, olderCount);

  expect(await readStock(server, tea)).toBe(6);
});

test('a phone clock that is an hour behind does not change the result', async () => {
  const { owner, tea } = await createOwnerWithTea(server);
  const { id } = takeCount(server, tea, 9);
  const lines = [{ productId: tea.id, qty: 9, countedAt: '2027-01-08T05:01:00Z' }];

  await postCount(server, owner, { id, lines, sentAt: '2027-01-08T05:02:00Z' });

  expect(await readStock(server, tea)).toBe(9);
});

test('a count sent again later is posted once', async () => {
  const { owner, tea } = await createOwnerWithTea(server);
  const count = takeCount(server, tea, 7);
  await postCount(server, owner, count);
  server.clock.set('2027-01-08T07:00:00Z');

  await postCount(server, owner, count).expect(201);

  const response = await owner.client.get('/stock-counts');
  expect(response.body.items).toMatchObject([{ number: 1, lineCount: 1, differenceCost: -60 }]);
});

test('the lines of a posted count, sent under a new id, change no stock', async () => {
  const { owner, tea } = await createOwnerWithTea(server);
  const count = takeCount(server, tea, 7);
  await postCount(server, owner, count);

  await postCount(server, owner, { ...count, id: randomUUID() }).expect(201);

  expect(await readStock(server, tea)).toBe(7);
});

test('a preview gives the differences and changes no stock', async () => {
  const { owner, tea } = await createOwnerWithTea(server);
  const count = takeCount(server, tea, 7);

  const response = await owner.client
    .post('/stock-count-previews')
    .send({ ...count, sentAt: server.clock.now() });

  expect(response.body.lines).toMatchObject([{ countedQty: 7, expectedQty: 10, unitCost: 20 }]);
  expect(await readStock(server, tea)).toBe(10);
});

test("a preview omits another store's product", async () => {
  const { tea } = await createOwnerWithTea(server);
  const { owner: otherOwner } = await createOwnerWithTea(server);
  const count = takeCount(server, tea, 7);

  const response = await otherOwner.client
    .post('/stock-count-previews')
    .send({ ...count, sentAt: server.clock.now() });

  expect(response.body.lines).toEqual([]);
});

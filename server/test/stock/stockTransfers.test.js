import { describe, expect, test } from 'vitest';
import { addStore, createOwner } from '../factories/accounts.js';
import { createTestProduct, fetchProducts } from '../factories/catalog.js';
import {
  buildTransfer,
  cancelTransfer,
  createOwnerWithTea,
  listMoves,
  MINUTE_MS,
  postCount,
  readStock,
  readStockAndCost,
  receiveTransfer,
  takeCount,
} from '../factories/stock.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Sends 4 of 10 Tea, at cost 20, to a second store that has no products. */
async function createTransferInTransit() {
  const { owner, tea } = await createOwnerWithTea(server);
  const branch = await addStore(server, owner, { name: 'Branch' });
  const transfer = buildTransfer(tea, branch, 4);
  await owner.client.post('/stock-transfers').send(transfer).expect(201);
  return { owner, branch, tea, transfer };
}

describe('sending', () => {
  test("sending twice lowers the sender's stock once", async () => {
    const { owner, tea, transfer } = await createTransferInTransit();

    const response = await owner.client.post('/stock-transfers').send(transfer);

    expect(response.body).toMatchObject({ status: 'inTransit', destinationStoreName: 'Branch' });
    expect(await readStock(server, tea)).toBe(6);
  });

  test('each sending store numbers its transfers from 1', async () => {
    const { owner, branch } = await createTransferInTransit();
    const branchTea = await createTestProduct(server.dependencies, branch.actor);

    const response = await branch.client
      .post('/stock-transfers')
      .send(buildTransfer(branchTea, owner));

    expect(response.body.number).toBe(1);
  });

  test("another owner's store is refused as the destination", async () => {
    const { owner, tea } = await createOwnerWithTea(server);
    const transfer = buildTransfer(tea, await createOwner(server));

    const response = await owner.client.post('/stock-transfers').send(transfer);

    expect(response.body.code).toBe('TRANSFER_DESTINATION_INVALID');
  });

  test('the sending store is refused as the destination', async () => {
    const { owner, tea } = await createOwnerWithTea(server);

    const response = await owner.client.post('/stock-transfers').send(buildTransfer(tea, owner));

    expect(response.body.code).toBe('TRANSFER_DESTINATION_INVALID');
  });
});

describe('receiving', () => {
  test('a product that the destination lacks is created with the quantity that arrived', async () => {
    const { branch, tea, transfer } = await createTransferInTransit();

    await receiveTransfer(branch, transfer, 3);

    expect(await fetchProducts(branch)).toMatchObject([
      { name: 'Tea', chainProductId: tea.chainProductId, stock: 3, cost: 20 },
    ]);
    expect(await readStock(server, tea)).toBe(6);
  });

  test("the sender's cost is averaged into the destination's", async () => {
    const { branch, transfer } = await createTransferInTransit();
    const branchTea = await createTestProduct(server.dependencies, branch.actor, {
      stock: 4,
      cost: 30,
    });

    await receiveTransfer(branch, transfer, 4);

    expect(await readStockAndCost(server, branchTea)).toEqual({ stock: 8, cost: 25 });
  });

  test('a product that the sender deleted meanwhile still arrives', async () => {
    const { owner, branch, tea, transfer } = await createTransferInTransit();
    await owner.client.delete(`/products/${tea.id}`);

    await receiveTransfer(branch, transfer, 4);

    expect(await fetchProducts(branch)).toMatchObject([{ name: 'Tea', stock: 4 }]);
  });

  test('goods that arrived before a count are not added again', async () => {
    const { branch, transfer } = await createTransferInTransit();
    const branchTea = await createTestProduct(server.dependencies, branch.actor);
    const receivedAt = server.clock.now();
    await postCount(server, branch, takeCount(server, branchTea, 14));

    await receiveTransfer(branch, transfer, 4, { receivedAt }).expect(200);

    expect(await readStock(server, branchTea)).toBe(14);
  });

  test('receiving twice at once adds stock once', async () => {
    const { branch, transfer } = await createTransferInTransit();

    const responses = await Promise.all([
      receiveTransfer(branch, transfer, 4),
      receiveTransfer(branch, transfer, 4),
    ]);

    expect(responses.map((response) => response.body.status)).toEqual(['received', 'received']);
    expect(await fetchProducts(branch)).toMatchObject([{ stock: 4 }]);
  });

  test('receiving again with another quantity is refused', async () => {
    const { branch, transfer } = await createTransferInTransit();
    await receiveTransfer(branch, transfer, 4);

    const response = await receiveTransfer(branch, transfer, 3);

    expect(response.body.code).toBe('TRANSFER_ALREADY_RECEIVED');
  });

  test('more than was sent is refused', async () => {
    const { branch, transfer } = await createTransferInTransit();

    const response = await receiveTransfer(branch, transfer, 5);

    expect(response.body.code).toBe('TRANSFER_QTY_EXCEEDS_SENT');
  });

  test('a cancelled transfer is refused', async () => {
    const { owner, branch, transfer } = await createTransferInTransit();
    await cancelTransfer(owner, transfer);

    const response = await receiveTransfer(branch, transfer, 4);

    expect(response.body.code).toBe('TRANSFER_ALREADY_CANCELLED');
  });

  test("another owner's transfer is not found", async () => {
    const { transfer } = await createTransferInTransit();

    const response = await receiveTransfer(await createOwner(server), transfer, 4);

    expect(response.status).toBe(404);
  });
});

describe('cancelling', () => {
  test("cancelling twice restores the sender's stock once", async () => {
    const { owner, branch, tea, transfer } = await createTransferInTransit();

    await Promise.all([cancelTransfer(owner, transfer), cancelTransfer(branch, transfer)]);

    expect(await readStock(server, tea)).toBe(10);
  });

  test('goods that never left and were counted since are not added again', async () => {
    const { owner, tea, transfer } = await createTransferInTransit();
    await postCount(server, owner, takeCount(server, tea, 10));

    await cancelTransfer(owner, transfer, { isReturned: false });

    expect(await readStock(server, tea)).toBe(10);
  });

  test('goods that came back after a count are added to the counted stock', async () => {
    const { owner, tea, transfer } = await createTransferInTransit();
    await postCount(server, owner, takeCount(server, tea, 6));

    await cancelTransfer(owner, transfer, { isReturned: true });

    expect(await readStock(server, tea)).toBe(10);
  });

  test('the history names the other store for the sending and none for the cancellation', async () => {
    const { owner, tea, transfer } = await createTransferInTransit();

    await cancelTransfer(owner, transfer);

    const [cancellation, sending] = await listMoves(owner, tea);
    expect([sending.otherStoreName, cancellation.otherStoreName]).toEqual(['Branch', null]);
  });

  test('a received transfer is refused', async () => {
    const { owner, branch, transfer } = await createTransferInTransit();
    await receiveTransfer(branch, transfer, 4);

    const response = await cancelTransfer(owner, transfer);

    expect(response.body.code).toBe('TRANSFER_ALREADY_RECEIVED');
  });
});

test('the destination lists a transfer in transit before a newer closed one', async () => {
  const { owner, branch, tea } = await createTransferInTransit();
  server.clock.advance(MINUTE_MS);
  const newerTransfer = buildTransfer(tea, branch);
  await owner.client.post('/stock-transfers').send(newerTransfer);
  await cancelTransfer(owner, newerTransfer);

  const response = await branch.client.get('/stock-transfers');

  expect(response.body.items.map((item) => item.status)).toEqual(['inTransit', 'cancelled']);
});

import { randomUUID } from 'node:crypto';
import { queryRow } from '../../src/db/query.js';
import { withTransaction } from '../../src/db/transaction.js';
import { applyStockMoves } from '../../src/features/stock/ledger.js';
import { createOwner } from './accounts.js';
import { createTestProduct } from './catalog.js';
import { buildCartLine, equipSeller, issueInvoice } from './invoices.js';
import { createTestRange } from './numbers.js';

export const MINUTE_MS = 60_000;

/** Creates an owner whose store has Tea: price 50, cost 20, stock 10. */
export async function createOwnerWithTea(server, productOverrides) {
  const owner = await createOwner(server);
  const tea = await createTestProduct(server.dependencies, owner.actor, {
    cost: 20,
    ...productOverrides,
  });
  return { owner, tea };
}

/** Applies `moves` in their own transaction. A move is a sale unless it has a `reason`. */
export function applyTestMoves(server, { actor }, moves) {
  const completeMoves = moves.map((move) => ({ reason: 'sale', userId: actor.userId, ...move }));
  return withTransaction(server.pool, (db) =>
    applyStockMoves(db, { storeId: actor.storeId, now: server.clock.now() }, completeMoves),
  );
}

/** Issues the store's first invoice, for `qty` of `product`. */
export async function sellProduct(server, owner, product, { qty, ...overrides }) {
  await createTestRange(server.dependencies, owner.actor);
  const seller = await equipSeller(server, owner, product);
  return issueInvoice(server, seller, { lines: [buildCartLine(product, qty)], ...overrides });
}

export function readStockAndCost(server, product) {
  return queryRow(server.pool, 'SELECT stock, cost FROM products WHERE id = $1', [product.id]);
}

export async function readStock(server, product) {
  return (await readStockAndCost(server, product)).stock;
}

export async function listMoves(owner, product) {
  const response = await owner.client.get('/stock-moves').query({ productId: product.id });
  return response.body.items;
}

export function buildAdjustment(product, overrides) {
  return { id: randomUUID(), productId: product.id, delta: -3, note: 'Damaged', ...overrides };
}

export function buildPurchase(product, { qty = 10, unitCost = 40, ...overrides } = {}) {
  return { id: randomUUID(), lines: [{ productId: product.id, qty, unitCost }], ...overrides };
}

export async function postPurchase(owner, product, overrides) {
  const response = await owner.client.post('/purchases').send(buildPurchase(product, overrides));
  return response.body;
}

export function reversePurchase(owner, purchase) {
  return owner.client.post(`/purchases/${purchase.id}/reverse`);
}

/** Builds a count of `product` taken now, and advances the clock past it. */
export function takeCount(server, product, qty) {
  server.clock.advance(MINUTE_MS);
  const countedAt = server.clock.now().toISOString();
  server.clock.advance(MINUTE_MS);
  return { id: randomUUID(), lines: [{ productId: product.id, qty, countedAt }] };
}

export function postCount(server, owner, count) {
  return owner.client.post('/stock-counts').send({ sentAt: server.clock.now(), ...count });
}

export function buildTransfer(product, destination, qty = 4) {
  return {
    id: randomUUID(),
    destinationStoreId: destination.store.id,
    lines: [{ productId: product.id, qty }],
  };
}

export function receiveTransfer(owner, transfer, receivedQty, overrides) {
  const lines = transfer.lines.map(({ productId }) => ({ productId, receivedQty }));
  return owner.client.post(`/stock-transfers/${transfer.id}/receive`).send({ lines, ...overrides });
}

export function cancelTransfer(owner, transfer, body = { isReturned: false }) {
  return owner.client.post(`/stock-transfers/${transfer.id}/cancel`).send(body);
}

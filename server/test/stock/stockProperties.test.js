import { sumBy } from '@palmtill/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { queryRows } from '../../src/db/query.js';
import { addStore } from '../factories/accounts.js';
import { createTestProduct, importProductFile } from '../factories/catalog.js';
import {
  buildCartLine,
  buildTestInvoice,
  createSeller,
  postAllowance,
  postInvoice,
  postVoid,
} from '../factories/invoices.js';
import {
  applyTestMoves,
  buildAdjustment,
  buildPurchase,
  buildTransfer,
  cancelTransfer,
  createOwnerWithTea,
  MINUTE_MS,
  postCount,
  readStock,
  receiveTransfer,
  reversePurchase,
  takeCount,
} from '../factories/stock.js';
import { setUpTestServer } from '../support/testServer.js';

const SEED = 20270108;
const server = setUpTestServer();

// Each posts a document and returns the requests that can follow it.
const OPERATIONS = {
  async sellProducts({ seller, products, product, qty }) {
    const issuedAt = new Date(server.clock.now() - (qty - 1) * MINUTE_MS);
    const lines = [product, ...products].map((item) => buildCartLine(item, qty));
    const invoice = buildTestInvoice(server, seller, { lines, issuedAt });
    await postInvoice(seller, invoice).expect(201);
    return [
      () => postInvoice(seller, invoice),
      () => postVoid(seller, invoice),
      () => postAllowance(seller, invoice),
    ];
  },
  async adjustStock({ seller, product, qty }) {
    const adjustment = buildAdjustment(product, { delta: -qty });
    const postAdjustment = () => seller.client.post('/stock-moves').send(adjustment);
    await postAdjustment().expect(201);
    return [postAdjustment];
  },
  async purchaseProduct({ seller, products, product, qty }) {
    const purchase = buildPurchase(product, { qty });
    const correction = buildPurchase(products[0], { replacedPurchaseId: purchase.id });
    const sendPurchase = (body) => seller.client.post('/purchases').send(body);
    await sendPurchase(purchase).expect(201);
    return [
      () => sendPurchase(purchase),
      () => reversePurchase(seller, purchase),
      () => sendPurchase(correction),
    ];
  },
  async countProduct({ seller, product, qty }) {
    const count = takeCount(server, product, qty);
    await postCount(server, seller, count).expect(201);
    return [() => postCount(server, seller, count)];
  },
  async transferProduct({ seller, branch, product, qty }) {
    const transfer = buildTransfer(product, branch, qty);
    await seller.client.post('/stock-transfers').send(transfer).expect(201);
    return [
      () => receiveTransfer(branch, transfer, qty - 1),
      () => cancelTransfer(seller, transfer),
    ];
  },
  async importStock({ seller, product, qty }) {
    await importProductFile(seller, `Name,Price,Stock\n${product.name},50,${qty}\n`).expect(200);
    return [];
  },
};

const qtyArbitrary = fc.integer({ min: 1, max: 12 });

async function createChain() {
  const seller = await createSeller(server);
  const coffee = await createTestProduct(server.dependencies, seller.actor, { name: 'Coffee' });
  return { seller, branch: await addStore(server, seller), products: [seller.tea, coffee] };
}

async function runOperation(chain, { name, productIndex, qty, followUpIndexes }) {
  const followUps = await OPERATIONS[name]({
    ...chain,
    product: chain.products[productIndex],
    qty,
  });
  const requests = followUpIndexes.flatMap((index) => followUps[index]?.() ?? []);
  for (const response of await Promise.all(requests)) expect(response.status).toBeLessThan(500);
}

function listUnbalancedProducts() {
  return queryRows(
    server.pool,
    `SELECT name, stock FROM products
     WHERE stock <> (SELECT coalesce(sum(delta), 0) FROM stock_moves WHERE product_id = products.id)`,
  );
}

test('stock equals the sum of its moves after any mix of concurrent operations', async () => {
  const operationArbitrary = fc.record({
    name: fc.constantFrom(...Object.keys(OPERATIONS)),
    productIndex: fc.nat(1),
    qty: qtyArbitrary,
    followUpIndexes: fc.array(fc.nat(2), { maxLength: 3 }),
  });
  const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 24, size: 'max' });

  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const chain = await createChain();

    await Promise.all(operations.map((operation) => runOperation(chain, operation)));

    expect(await listUnbalancedProducts()).toEqual([]);
  });

  await fc.assert(property, { seed: SEED, numRuns: 10 });
});

/** Dates a count or a sale now, and returns the function that delivers it to the server. */
function recordEvent({ owner, tea }, { isCount, qty }) {
  if (isCount) {
    const count = takeCount(server, tea, qty);
    return () => postCount(server, owner, count).expect(201);
  }
  const sale = { productId: tea.id, delta: -qty, at: server.clock.now() };
  return () => applyTestMoves(server, owner, [sale]);
}

test('stock is the last count minus the later sales, whatever the order of delivery', async () => {
  const eventsArbitrary = fc.array(
    fc.record({ isCount: fc.boolean(), qty: qtyArbitrary, deliveryRank: fc.nat(100) }),
  );

  const property = fc.asyncProperty(eventsArbitrary, async (events) => {
    const { owner, tea } = await createOwnerWithTea(server);
    const deliveries = events.map((event) => ({
      ...event,
      send: recordEvent({ owner, tea }, event),
    }));

    for (const delivery of deliveries.sort((a, b) => a.deliveryRank - b.deliveryRank)) {
      await delivery.send();
    }

    const lastCountIndex = events.findLastIndex((event) => event.isCount);
    const laterSoldQty = sumBy(events.slice(lastCountIndex + 1), (event) => event.qty);
    expect(await readStock(server, tea)).toBe((events[lastCountIndex]?.qty ?? 10) - laterSoldQty);
  });

  await fc.assert(property, { seed: SEED, numRuns: 25 });
});

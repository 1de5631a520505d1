import { expect, test } from 'vitest';
import { withTransaction } from '../../src/db/transaction.js';
import { storeInvoices } from '../../src/features/invoices/storing.js';
import { createTestProduct } from '../factories/catalog.js';
import {
  buildCartLine,
  buildTestInvoice,
  createSeller,
  createSellingCashier,
  getSortedStatuses,
  postInvoice,
} from '../factories/invoices.js';
import { readStock } from '../factories/stock.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function storeBatch(seller, invoices) {
  return withTransaction(server.pool, (db) =>
    storeInvoices(db, seller.actor, invoices, server.clock.now()),
  );
}

test('a batch skips the invoices that are already stored', async () => {
  const seller = await createSeller(server);
  const invoices = [1, 2, 3].map(() => buildTestInvoice(server, seller));
  await storeBatch(seller, [invoices[1]]);

  const newInvoiceIds = await storeBatch(seller, invoices);

  expect(newInvoiceIds).toEqual([invoices[0].id, invoices[2].id]);
  expect(await readStock(server, seller.tea)).toBe(4);
});

test.each([
  ['number', 'NUMBER_ALREADY_USED'],
  ['id', 'ID_CONFLICT'],
])('a batch in which the %s repeats stores nothing', async (field, code) => {
  const seller = await createSeller(server);
  const invoice = buildTestInvoice(server, seller);

  const result = storeBatch(seller, [
    invoice,
    buildTestInvoice(server, seller, { [field]: invoice[field] }),
  ]);

  await expect(result).rejects.toMatchObject({ code });
  expect(await readStock(server, seller.tea)).toBe(10);
});

test('two phones that sell the same products in opposite order do not deadlock', async () => {
  const seller = await createSeller(server);
  const cashier = await createSellingCashier(server, seller);
  const cake = await createTestProduct(server.dependencies, seller.actor, { name: 'Cake' });
  const lines = [buildCartLine(seller.tea, 1), buildCartLine(cake, 1)];
  const sendSalePair = () => [
    postInvoice(seller, buildTestInvoice(server, seller, { lines })),
    postInvoice(cashier, buildTestInvoice(server, cashier, { lines: lines.toReversed() })),
  ];

  const responses = await Promise.all(Array.from({ length: 8 }, sendSalePair).flat());

  expect(getSortedStatuses(responses)).toEqual(new Array(16).fill(201));
  expect(await readStock(server, cake)).toBe(-6);
});

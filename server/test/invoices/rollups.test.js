import { expect, test } from 'vitest';
import { queryRows } from '../../src/db/query.js';
import {
  buildCartLine,
  createSale,
  createSeller,
  issueAllowance,
  issueInvoice,
  postAllowanceVoid,
  postVoid,
} from '../factories/invoices.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function listHourlySales({ store }) {
  return queryRows(server.pool, 'SELECT * FROM hourly_sales WHERE store_id = $1 ORDER BY day', [
    store.id,
  ]);
}

function listProductSales({ store }) {
  return queryRows(server.pool, 'SELECT * FROM daily_product_sales WHERE store_id = $1', [
    store.id,
  ]);
}

test('sales of one Taipei hour add up in one row', async () => {
  const seller = await createSeller(server);

  await issueInvoice(server, seller, { issuedAt: '2027-01-07T16:00:00Z' });
  await issueInvoice(server, seller, { issuedAt: '2027-01-07T16:59:59Z' });

  expect(await listHourlySales(seller)).toMatchObject([
    { day: '2027-01-08', hour: 0, invoiceCount: 2, salesTotal: 180, taxTotal: 8, grossProfit: 92 },
  ]);
  expect(await listProductSales(seller)).toMatchObject([
    { day: '2027-01-08', qty: 4, salesTotal: 180 },
  ]);
});

test('a line without a cost counts as uncosted sales and adds no profit', async () => {
  const seller = await createSeller(server);
  const lines = [buildCartLine(seller.tea, 2), { name: 'Miscellaneous', qty: 1, amount: 110 }];

  await issueInvoice(server, seller, { lines, discount: null });

  expect(await listHourlySales(seller)).toMatchObject([
    { invoiceCount: 1, salesTotal: 210, grossProfit: 55, uncostedSalesTotal: 110 },
  ]);
});

test('a later void moves the sale to the voids of its issue date, at its recorded cost', async () => {
  const { seller, invoice } = await createSale(server);
  await seller.client.patch(`/products/${seller.tea.id}`).send({ cost: 35 }).expect(200);
  server.clock.set('2027-01-20T06:00:00Z');

  await postVoid(seller, invoice);

  expect(await listHourlySales(seller)).toMatchObject([
    {
      day: '2027-01-08',
      invoiceCount: 0,
      salesTotal: 0,
      grossProfit: 0,
      voidCount: 1,
      voidTotal: 90,
    },
  ]);
  expect(await listProductSales(seller)).toMatchObject([{ qty: 0, salesTotal: 0 }]);
});

test('an allowance counts on its own date and deducts its profit', async () => {
  const { seller, invoice } = await createSale(server);
  server.clock.set('2027-01-20T06:00:00Z');

  await issueAllowance(seller, invoice, { qty: 1, amount: 45 });

  expect(await listHourlySales(seller)).toMatchObject([
    { day: '2027-01-08', salesTotal: 90, allowanceTotal: 0, grossProfit: 46 },
    {
      day: '2027-01-20',
      allowanceCount: 1,
      allowanceTotal: 45,
      allowanceTaxTotal: 2,
      grossProfit: -23,
    },
  ]);
});

test('a voided allowance is removed from its own date', async () => {
  const { seller, invoice } = await createSale(server);
  const allowance = await issueAllowance(seller, invoice);
  server.clock.set('2027-01-20T06:00:00Z');

  await postAllowanceVoid(seller, allowance);

  expect(await listHourlySales(seller)).toMatchObject([
    { allowanceCount: 0, allowanceTotal: 0, grossProfit: 46 },
  ]);
});

import { describe, expect, test } from 'vitest';
import { copyCatalog } from '../../src/features/products/chain.js';
import { addStore, createCashier } from '../factories/accounts.js';
import { createTestProduct, fetchProducts } from '../factories/catalog.js';
import {
  buildCartLine,
  createSale,
  createSeller,
  equipSeller,
  issueAllowance,
  issueInvoice,
  postVoid,
} from '../factories/invoices.js';
import { createTestRange } from '../factories/numbers.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const JANUARY_8 = { from: '2027-01-08', to: '2027-01-08' };
const JANUARY_9 = { from: '2027-01-09', to: '2027-01-09' };

async function fetchReport(owner, query = JANUARY_8) {
  return (await owner.client.get('/reports').query(query).expect(200)).body;
}

/** Creates an owner whose two stores each sold two teas for 90. */
async function createChain() {
  const { seller } = await createSale(server);
  const branch = await addStore(server, seller, { name: 'Branch' });
  await copyCatalog(server.dependencies, seller.actor, { targetStoreId: branch.store.id });
  await createTestRange(server.dependencies, branch.actor, { start: 250, end: 299 });
  const [branchTea] = await fetchProducts(branch);
  await issueInvoice(server, await equipSeller(server, branch, branchTea));
  return seller;
}

describe('totals', () => {
  test('a sale counts in the sales total, tax and invoice count', async () => {
    const { seller } = await createSale(server);

    const { totals } = await fetchReport(seller);

    expect(totals).toMatchObject({ salesTotal: 90, taxTotal: 4, invoiceCount: 1 });
  });

  test('an invoice voided the next day moves to the void total of its issue date', async () => {
    const { seller, invoice } = await createSale(server);
    server.clock.set('2027-01-09T06:00:00Z');
    await postVoid(seller, invoice);

    const { totals } = await fetchReport(seller, JANUARY_8);

    expect(totals).toMatchObject({ salesTotal: 0, invoiceCount: 0, voidTotal: 90 });
  });

  test('an allowance counts on its own date', async () => {
    const { seller, invoice } = await createSale(server);
    server.clock.set('2027-01-09T06:00:00Z');
    await issueAllowance(seller, invoice);

    const { totals } = await fetchReport(seller, JANUARY_9);

    expect(totals).toMatchObject({ salesTotal: 0, allowanceTotal: 45 });
  });

  test('gross profit keeps the cost of the time of sale', async () => {
    const { seller } = await createSale(server);
    await seller.client.patch(`/products/${seller.tea.id}`).send({ cost: 45 }).expect(200);

    const { totals } = await fetchReport(seller);

    expect(totals.grossProfit).toBe(46);
  });

  test('a sale without a cost is left out of gross profit', async () => {
    const seller = await createSeller(server);
    await issueInvoice(server, seller, { lines: [{ name: 'Miscellaneous', qty: 1, amount: 110 }] });

    const { totals } = await fetchReport(seller);

    expect(totals).toMatchObject({ grossProfit: 0, uncostedSalesTotal: 100 });
  });
});

describe('breakdowns', () => {
  test('a sale at 16:00 UTC counts in hour 0 of the next Taipei day', async () => {
    server.clock.set('2027-01-08T16:00:00Z');
    const { seller } = await createSale(server);

    expect(await fetchReport(seller, JANUARY_9)).toMatchObject({
      days: [{ day: '2027-01-09', salesTotal: 90 }],
      hours: [{ hour: 0, salesTotal: 90 }],
    });
  });

  test('sales are split by payment method', async () => {
    const { seller } = await createSale(server);
    await issueInvoice(server, seller, { paymentMethod: 'card', discount: null });

    expect((await fetchReport(seller)).paymentMethods).toMatchObject([
      { paymentMethod: 'card', salesTotal: 100 },
      { paymentMethod: 'cash', salesTotal: 90 },
    ]);
  });

  test('top products are the ten with the largest sales', async () => {
    const seller = await createSeller(server);
    const products = await Promise.all(
      Array.from({ length: 11 }, (_, index) =>
        createTestProduct(server.dependencies, seller.actor, {
          name: `Product ${index}`,
          price: index + 1,
        }),
      ),
    );
    await issueInvoice(server, seller, {
      lines: products.map((product) => buildCartLine(product, 1)),
      discount: null,
    });

    const { topProducts } = await fetchReport(seller);

    expect(topProducts.map((product) => product.salesTotal)).toEqual([
      11, 10, 9, 8, 7, 6, 5, 4, 3, 2,
    ]);
  });

  test('low-stock items are those at or under the threshold', async () => {
    const seller = await createSeller(server);
    await createTestProduct(server.dependencies, seller.actor, { name: 'Soy Milk', stock: 5 });
    await createTestProduct(server.dependencies, seller.actor, { name: 'Coffee', stock: 6 });

    expect(await fetchReport(seller)).toMatchObject({
      lowStockProducts: [{ name: 'Soy Milk', stock: 5 }],
      lowStockCount: 1,
    });
  });

  test.each([
    ['13:00', '2027-01-09T05:00:00Z', 0],
    ['14:00', '2027-01-09T06:00:00Z', 90],
  ])(
    "at %s, today is compared with yesterday's sales through that hour",
    async (_, now, expectedTotal) => {
      const { seller } = await createSale(server);
      server.clock.set(now);

      expect((await fetchReport(seller, JANUARY_9)).previousSalesTotal).toBe(expectedTotal);
    },
  );
});

describe('chains', () => {
  test('a report covers only the selected store by default', async () => {
    expect((await fetchReport(await createChain())).totals.salesTotal).toBe(90);
  });

  test('across all stores, linked products count as one', async () => {
    const report = await fetchReport(await createChain(), { ...JANUARY_8, scope: 'all' });

    expect(report.topProducts).toMatchObject([{ name: 'Tea', qty: 4, salesTotal: 180 }]);
  });

  test('all stores excludes one where the user is a cashier', async () => {
    const { seller } = await createSale(server);
    const ownStoreMember = await addStore(server, await createCashier(server, seller), {
      name: 'Own store',
    });

    const report = await fetchReport(ownStoreMember, { ...JANUARY_8, scope: 'all' });

    expect(report.stores).toMatchObject([{ name: 'Own store', salesTotal: 0 }]);
  });
});

test.each([
  ['2027-01-09', 'DATE_RANGE_INVALID'],
  ['2026-01-07', 'DATE_RANGE_TOO_LONG'],
])('a report from %s to 2027-01-08 is refused with %s', async (from, expectedCode) => {
  const seller = await createSeller(server);

  const response = await seller.client.get('/reports').query({ from, to: '2027-01-08' });

  expect(response.body.code).toBe(expectedCode);
});

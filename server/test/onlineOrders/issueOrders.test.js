import { describe, expect, test } from 'vitest';
import { createTestProduct, fetchProducts } from '../factories/catalog.js';
import { reserveTestBlock } from '../factories/numbers.js';
import {
  buildNumberedRows,
  buildTemplateFile,
  createOnlineSeller,
  fetchPreview,
  importOrders,
  invoiceOrders,
  issueBatch,
} from '../factories/onlineOrders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function countInvoices(seller) {
  const { rows } = await server.pool.query(
    `SELECT count(*) AS "invoiceCount", count(DISTINCT order_number) AS "orderCount"
     FROM invoices WHERE store_id = $1`,
    [seller.store.id],
  );
  return rows[0];
}

async function fetchTeaStock(seller) {
  return (await fetchProducts(seller)).find(({ name }) => name === 'Tea').stock;
}

describe('the invoice of an order', () => {
  test('has its items, shipping, discount and buyer', async () => {
    const seller = await createOnlineSeller(server);
    const row = { Shipping: '60', Discount: '10', 'Buyer tax ID': '04595252' };

    expect(await invoiceOrders(seller, buildTemplateFile([row]))).toMatchObject([
      {
        number: 'AB00000001',
        orderNumber: 'A1',
        buyerTaxId: '04595252',
        lines: [
          { productId: seller.tea.id, qty: 2, amount: 100 },
          { productId: null, name: '運費', amount: 60 },
        ],
        total: 150,
        taxAmount: 7,
        uploadState: 'pending',
      },
    ]);
  });

  test('has no shipping line when the seller does not collect it', async () => {
    const seller = await createOnlineSeller(server, { collectsShipping: false });
    const [invoice] = await invoiceOrders(seller, buildTemplateFile([{ Shipping: '60' }]));
    expect(invoice).toMatchObject({ total: 100, lines: [{ name: 'Tea' }] });
  });

  test('has no tax on an exempt product', async () => {
    const seller = await createOnlineSeller(server);
    await createTestProduct(server.dependencies, seller.actor, { name: 'Rice', taxExempt: true });

    const [invoice] = await invoiceOrders(seller, buildTemplateFile([{ 'Product name': 'Rice' }]));

    expect(invoice).toMatchObject({ total: 100, taxAmount: 0 });
  });

  test('lowers the stock of matched items only', async () => {
    const seller = await createOnlineSeller(server);
    await invoiceOrders(seller, buildTemplateFile([{}, { 'Product name': 'Gift box' }]));
    expect(await fetchTeaStock(seller)).toBe(8);
  });

  test('is found by its order number', async () => {
    const seller = await createOnlineSeller(server);
    await invoiceOrders(seller, buildTemplateFile([{}, { 'Order number': '270108ABCD1234' }]));

    const { body } = await seller.client.get('/invoices').query({ search: '270108abcd1234' });

    expect(body.items).toMatchObject([{ number: 'AB00000002' }]);
  });
});

describe('numbers', () => {
  test('three orders take exactly three', async () => {
    const seller = await createOnlineSeller(server);
    const preview = await importOrders(seller, buildTemplateFile(buildNumberedRows(3)));

    await issueBatch(seller, preview).expect(200);

    expect((await fetchPreview(seller, preview)).availableNumberCount).toBe(47);
  });

  test("a phone's block is not used", async () => {
    const seller = await createOnlineSeller(server, { numberCount: 100 });
    await reserveTestBlock(server.dependencies, seller.actor);

    const [invoice] = await invoiceOrders(seller, buildTemplateFile([{}]));

    expect(invoice.number).toBe('AB00000051');
  });

  test('a phone that reserves between two batches leaves enough for the second', async () => {
    const seller = await createOnlineSeller(server, { numberCount: 250 });
    const preview = await importOrders(seller, buildTemplateFile(buildNumberedRows(210)));
    await issueBatch(seller, preview).expect({ remainingCount: 10 });

    await reserveTestBlock(server.dependencies, seller.actor);

    expect((await issueBatch(seller, preview)).body).toEqual({ remainingCount: 0 });
  });

  test('an abandoned run holds none after one minute', async () => {
    server.clock.set('2027-01-08T06:00:00Z');
    const seller = await createOnlineSeller(server, { numberCount: 250 });
    await issueBatch(seller, await importOrders(seller, buildTemplateFile(buildNumberedRows(210))));
    server.clock.set('2027-01-08T06:01:01Z');

    const block = await reserveTestBlock(server.dependencies, seller.actor);

    expect(block).toMatchObject({ start: 201, end: 250 });
  });

  test('a finished run holds none', async () => {
    const seller = await createOnlineSeller(server);
    await invoiceOrders(seller, buildTemplateFile([{}]));

    const block = await reserveTestBlock(server.dependencies, seller.actor);

    expect(block).toMatchObject({ start: 2, end: 50 });
  });

  test('too few for the last batch refuses the first', async () => {
    const seller = await createOnlineSeller(server, { numberCount: 250 });
    const preview = await importOrders(seller, buildTemplateFile(buildNumberedRows(251)));

    const { body } = await issueBatch(seller, preview);

    expect(body).toMatchObject({
      code: 'NOT_ENOUGH_NUMBERS',
      details: { requiredCount: 251, availableCount: 250 },
    });
    expect(await countInvoices(seller)).toEqual({ invoiceCount: 0, orderCount: 0 });
  });
});

describe('an order gets one invoice', () => {
  test('when an import is interrupted halfway and the file is imported again', async () => {
    const seller = await createOnlineSeller(server, { numberCount: 400 });
    const content = buildTemplateFile(buildNumberedRows(400));
    await issueBatch(seller, await importOrders(seller, content)).expect({ remainingCount: 200 });

    await issueBatch(seller, await importOrders(seller, content)).expect({ remainingCount: 0 });

    expect(await countInvoices(seller)).toEqual({ invoiceCount: 400, orderCount: 400 });
    expect(await fetchTeaStock(seller)).toBe(-790);
  });

  test('when a request is repeated after a lost response', async () => {
    const seller = await createOnlineSeller(server);
    const preview = await importOrders(seller, buildTemplateFile([{}]));
    await issueBatch(seller, preview);

    await issueBatch(seller, preview).expect({ remainingCount: 0 });

    expect(await countInvoices(seller)).toEqual({ invoiceCount: 1, orderCount: 1 });
  });

  test('when two imports of one file are issued at once', async () => {
    const seller = await createOnlineSeller(server);
    const content = buildTemplateFile(buildNumberedRows(10));
    const previews = [await importOrders(seller, content), await importOrders(seller, content)];

    await Promise.all(previews.map((preview) => issueBatch(seller, preview).expect(200)));

    expect(await countInvoices(seller)).toEqual({ invoiceCount: 10, orderCount: 10 });
  });

  test.each([
    ['00123', '123'],
    ['ab-1', 'ＡＢ－１'],
  ])('when %s is spelled %s in a later file', async (firstSpelling, laterSpelling) => {
    const seller = await createOnlineSeller(server);
    await invoiceOrders(seller, buildTemplateFile([{ 'Order number': firstSpelling }]));

    const { orders } = await importOrders(
      seller,
      buildTemplateFile([{ 'Order number': laterSpelling }]),
    );

    expect(orders[0].status).toBe('invoiced');
  });
});

test('a request that names a faulty order issues nothing', async () => {
  const seller = await createOnlineSeller(server);
  const { id } = await importOrders(
    seller,
    buildTemplateFile([{}, { 'Order number': 'A2', Quantity: 'x' }]),
  );

  const { body } = await seller.client
    .post(`/order-imports/${id}/invoices`)
    .send({ orderKeys: ['A1', 'A2'], collectsShipping: true });

  expect(body).toMatchObject({ code: 'ORDER_NOT_READY', details: { orderNumber: 'A2' } });
  expect(await countInvoices(seller)).toEqual({ invoiceCount: 0, orderCount: 0 });
});

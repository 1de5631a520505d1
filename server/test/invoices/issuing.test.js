import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  buildCartLine,
  buildTestInvoice,
  createSeller,
  fetchInvoice,
  getSortedStatuses,
  issueInvoice,
  listMessageTypes,
  postInvoice,
} from '../factories/invoices.js';
import { postCount, readStock, takeCount } from '../factories/stock.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('an invoice is stored with its stock move and its upload', async () => {
  const seller = await createSeller(server);
  const invoice = buildTestInvoice(server, seller);

  const response = await postInvoice(seller, invoice);

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    number: 'AB00000001',
    total: 90,
    taxAmount: 4,
    uploadState: 'pending',
  });
  expect(await readStock(server, seller.tea)).toBe(8);
  expect(await listMessageTypes(server, invoice)).toEqual(['F0401']);
});

test('every field of an invoice reads back as it was sent', async () => {
  const seller = await createSeller(server);
  const invoice = buildTestInvoice(server, seller, {
    lines: [
      buildCartLine(seller.tea, 1),
      { name: `茶 '"<&>\\{,}`, qty: 3, amount: 100, taxExempt: true },
    ],
    discount: { type: 'percent', value: 12.5 },
    buyerTaxId: '04595252',
    carrier: '/AB12+34',
    cashReceived: 500,
    orderNumber: 'web-17',
    issuedAt: '2027-01-08T05:59:59.123Z',
  });

  const response = await postInvoice(seller, invoice);

  expect(await fetchInvoice(seller, invoice)).toEqual(response.body);
});

test('a retry after a lost response returns the stored invoice and moves no stock', async () => {
  const seller = await createSeller(server);
  const invoice = buildTestInvoice(server, seller, { lines: [buildCartLine(seller.tea, 1)] });
  await postInvoice(seller, invoice);

  const response = await postInvoice(seller, Object.fromEntries(Object.entries(invoice).reverse()));

  expect(response.status).toBe(200);
  expect(await readStock(server, seller.tea)).toBe(9);
});

test('simultaneous copies of a request store one invoice', async () => {
  const seller = await createSeller(server);
  const invoice = buildTestInvoice(server, seller);

  const responses = await Promise.all([1, 2, 3].map(() => postInvoice(seller, invoice)));

  expect(getSortedStatuses(responses)).toEqual([200, 200, 201]);
  expect(await readStock(server, seller.tea)).toBe(8);
});

test.each([
  ['id', 'ID_CONFLICT'],
  ['number', 'NUMBER_ALREADY_USED'],
  ['orderNumber', 'ORDER_ALREADY_INVOICED'],
])('another invoice with the same %s is refused with %s', async (field, code) => {
  const seller = await createSeller(server);
  const storedInvoice = await issueInvoice(server, seller, { orderNumber: 'A1' });

  const response = await postInvoice(
    seller,
    buildTestInvoice(server, seller, { [field]: storedInvoice[field] }),
  );

  expect(response).toMatchObject({ status: 409, body: { code } });
});

test.each([
  [{ total: 1 }, 'INVOICE_TOTALS_MISMATCH'],
  [{ number: 'AB00000051' }, 'NUMBER_NOT_RESERVED'],
  [{ issuedAt: '2027-02-28T16:00:00.000Z' }, 'NUMBER_NOT_RESERVED'],
  [{ issuedAt: '2027-01-31T23:59:60.000Z' }, 'INVALID_INPUT'],
  [{ storeId: '00000000-0000-4000-8000-000000000000' }, 'INVOICE_STORE_MISMATCH'],
])('an invoice with %j is refused with %s and stores nothing', async (changes, code) => {
  const seller = await createSeller(server);
  const invoice = { ...buildTestInvoice(server, seller), ...changes };

  const response = await postInvoice(seller, invoice);

  expect(response.body.code).toBe(code);
  expect((await seller.client.get('/invoices')).body.items).toEqual([]);
  expect(await listMessageTypes(server, invoice)).toEqual([]);
});

test('a sale of a product that was deleted meanwhile keeps the name of its line', async () => {
  const seller = await createSeller(server);
  const invoice = buildTestInvoice(server, seller);
  await seller.client.delete(`/products/${seller.tea.id}`);

  await postInvoice(seller, invoice);

  expect((await fetchInvoice(seller, invoice)).lines).toMatchObject([{ name: 'Tea', amount: 100 }]);
});

test('a sale keeps the price and the tax type that it was issued with', async () => {
  const seller = await createSeller(server);
  const invoice = buildTestInvoice(server, seller);
  const zeroRate = { taxType: 'zero', customsClearanceMark: '1', zeroTaxRateReason: '71' };
  await seller.client.patch(`/products/${seller.tea.id}`).send({ price: 60 }).expect(200);
  await seller.client.patch('/stores/current').send(zeroRate).expect(200);

  await postInvoice(seller, invoice);

  expect(await fetchInvoice(seller, invoice)).toMatchObject({ total: 90, taxType: 'taxable' });
});

test('an unknown shift does not block the sale', async () => {
  const seller = await createSeller(server);
  const invoice = buildTestInvoice(server, seller, { shiftId: randomUUID() });

  await postInvoice(seller, invoice);

  expect((await fetchInvoice(seller, invoice)).shiftId).toBeNull();
});

test("a line that names another store's product leaves that product alone", async () => {
  const seller = await createSeller(server);
  const otherSeller = await createSeller(server);
  const invoice = buildTestInvoice(server, seller, { lines: [buildCartLine(otherSeller.tea, 2)] });

  await postInvoice(seller, invoice);

  expect((await fetchInvoice(seller, invoice)).lines[0].productId).toBeNull();
  expect(await readStock(server, otherSeller.tea)).toBe(10);
});

test('a refused sale that precedes a stock count leaves the counted stock', async () => {
  const seller = await createSeller(server);
  const invoice = buildTestInvoice(server, seller, { number: 'AB00000051' });
  await postCount(server, seller, takeCount(server, seller.tea, 9));

  const response = await postInvoice(seller, invoice);

  expect(response.body.code).toBe('NUMBER_NOT_RESERVED');
  expect(await readStock(server, seller.tea)).toBe(9);
});

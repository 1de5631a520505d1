import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addDevice, createCashier } from '../factories/accounts.js';
import {
  createSale,
  createSeller,
  getSortedStatuses,
  issueAllowance,
  issueInvoice,
  listMessageTypes,
  postAllowance,
  postVoid,
  putPrintCount,
} from '../factories/invoices.js';
import { readStock } from '../factories/stock.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('a void records its reason, restores the stock and uploads after the invoice', async () => {
  const { seller, invoice } = await createSale(server);

  const response = await postVoid(seller, invoice);

  expect(response.body).toMatchObject({
    status: 'voided',
    voidRecord: { reason: 'Wrong items', at: '2027-01-08T06:00:00.000Z', userId: seller.user.id },
  });
  expect(await readStock(server, seller.tea)).toBe(10);
  expect(await listMessageTypes(server, invoice)).toEqual(['F0401', 'F0501']);
});

test('repeating a void succeeds and restores the stock once', async () => {
  const { seller, invoice } = await createSale(server);
  const id = randomUUID();
  await postVoid(seller, invoice, { id });

  const response = await postVoid(seller, invoice, { id });

  expect(response.status).toBe(200);
  expect(await readStock(server, seller.tea)).toBe(10);
});

test('of two phones that void at once, one is refused', async () => {
  const { seller, invoice } = await createSale(server);
  const secondPhone = await addDevice(server, seller);

  const responses = await Promise.all([postVoid(seller, invoice), postVoid(secondPhone, invoice)]);

  expect(getSortedStatuses(responses)).toEqual([200, 409]);
  expect(await readStock(server, seller.tea)).toBe(10);
});

test('of a void and an allowance sent at once, one is refused', async () => {
  const { seller, invoice } = await createSale(server);

  const responses = await Promise.all([postVoid(seller, invoice), postAllowance(seller, invoice)]);

  expect(responses.filter((response) => response.status === 409)).toHaveLength(1);
});

test('a void after a return is refused and leaves the stock at 9', async () => {
  const { seller, invoice } = await createSale(server);
  await issueAllowance(seller, invoice);

  const response = await postVoid(seller, invoice);

  expect(response.body.code).toBe('INVOICE_HAS_ALLOWANCE');
  expect(await readStock(server, seller.tea)).toBe(9);
});

test('a January invoice cannot be voided on March 13', async () => {
  const { seller, invoice } = await createSale(server);
  server.clock.set('2027-03-13T00:00:00+08:00');

  expect((await postVoid(seller, invoice)).body.code).toBe('VOID_DEADLINE_PASSED');
});

test('a blank reason is refused', async () => {
  const { seller, invoice } = await createSale(server);

  expect((await postVoid(seller, invoice, { reason: '  ' })).body.code).toBe('VALUE_REQUIRED');
});

test.each([
  [false, { code: 'PROOF_NOT_RETURNED' }],
  [true, { status: 'voided' }],
])(
  'the void of a printed invoice with isProofReturned %s gives %j',
  async (isProofReturned, expected) => {
    const { seller, invoice } = await createSale(server);
    await putPrintCount(seller, invoice, 1);

    expect((await postVoid(seller, invoice, { isProofReturned })).body).toMatchObject(expected);
  },
);

test.each([
  [false, '2027-01-08T15:00:00+08:00', { code: 'CASHIER_VOID_DISABLED' }],
  [true, '2027-01-08T23:59:59+08:00', { status: 'voided' }],
  [true, '2027-01-09T00:00:00+08:00', { code: 'CASHIER_VOID_TODAY_ONLY' }],
])(
  "with cashierCanVoid %s, a cashier's void at %s gives %j",
  async (cashierCanVoid, now, expected) => {
    const { seller, invoice } = await createSale(server, { cashierCanVoid });
    const cashier = await createCashier(server, seller);
    server.clock.set(now);

    expect((await postVoid(cashier, invoice)).body).toMatchObject(expected);
  },
);

test('an order whose invoice is voided can be invoiced again', async () => {
  const seller = await createSeller(server);
  await postVoid(seller, await issueInvoice(server, seller, { orderNumber: 'A1' }));

  const invoice = await issueInvoice(server, seller, { orderNumber: 'A1' });

  expect(invoice).toMatchObject({ number: 'AB00000002', orderNumber: 'A1' });
});

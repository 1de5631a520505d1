import { expect, test } from 'vitest';
import { createCashier, createOwner, removeMember } from '../factories/accounts.js';
import {
  buildTestInvoice,
  createSale,
  createSeller,
  createSellingCashier,
  fetchInvoice,
  issueAllowance,
  postAllowance,
  postAllowanceVoid,
  postInvoice,
  postVoid,
  putPrintCount,
} from '../factories/invoices.js';
import { setUpTestServer } from '../support/testServer.js';

const BEFORE_REMOVAL = '2027-01-08T05:00:00Z';
const AFTER_REMOVAL = '2027-01-08T07:00:00Z';

const server = setUpTestServer();

async function createRemovedCashier(seller) {
  const cashier = await createSellingCashier(server, seller);
  await removeMember(server, cashier);
  return cashier;
}

test.each([
  [BEFORE_REMOVAL, 201],
  [AFTER_REMOVAL, 403],
])('a member removed at 06:00 who delivers a sale of %s gets %i', async (issuedAt, expected) => {
  const cashier = await createRemovedCashier(await createSeller(server));

  const response = await postInvoice(cashier, buildTestInvoice(server, cashier, { issuedAt }));

  expect(response.status).toBe(expected);
});

test("a removed member cannot deliver another member's sale", async () => {
  const seller = await createSeller(server);
  const cashier = await createRemovedCashier(seller);
  const invoice = buildTestInvoice(server, cashier, {
    issuedAt: BEFORE_REMOVAL,
    userId: seller.user.id,
  });

  expect((await postInvoice(cashier, invoice)).body.code).toBe('NOT_A_MEMBER');
});

test("a removed member cannot change the print count of another member's sale", async () => {
  const { seller, invoice } = await createSale(server);
  const cashier = await createRemovedCashier(seller);

  expect((await putPrintCount(cashier, invoice, 1)).body.code).toBe('NOT_A_MEMBER');
});

test("a member delivers a former member's sale with its original cashier", async () => {
  const seller = await createSeller(server);
  const cashier = await createRemovedCashier(seller);
  const invoice = buildTestInvoice(server, seller, { userId: cashier.user.id });

  await postInvoice(seller, invoice);

  expect((await fetchInvoice(seller, invoice)).userId).toBe(cashier.user.id);
});

test('a sale whose cashier never joined the store is refused', async () => {
  const seller = await createSeller(server);
  const otherOwner = await createOwner(server);

  const response = await postInvoice(
    seller,
    buildTestInvoice(server, seller, { userId: otherOwner.user.id }),
  );

  expect(response.body.code).toBe('INVOICE_CASHIER_UNKNOWN');
});

test("a cashier reads an invoice without its products' costs", async () => {
  const { seller, invoice } = await createSale(server);
  await issueAllowance(seller, invoice);
  const cashier = await createCashier(server, seller);

  expect(JSON.stringify(await fetchInvoice(cashier, invoice))).not.toMatch(/cost/i);
});

test.each([
  ['read', (member, invoice) => member.client.get(`/invoices/${invoice.id}`)],
  ['print', (member, invoice) => putPrintCount(member, invoice, 1)],
  ['void', postVoid],
  ['refund', postAllowance],
])("another store's owner cannot %s the invoice", async (action, sendRequest) => {
  const { invoice } = await createSale(server);

  const response = await sendRequest(await createOwner(server), invoice);

  expect(response.body.code).toBe('INVOICE_NOT_FOUND');
});

test("another store's owner cannot void an allowance", async () => {
  const { seller, invoice } = await createSale(server);
  const allowance = await issueAllowance(seller, invoice);

  const response = await postAllowanceVoid(await createOwner(server), allowance);

  expect(response.body.code).toBe('ALLOWANCE_NOT_FOUND');
});

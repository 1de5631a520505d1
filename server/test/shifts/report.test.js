import { expect, test } from 'vitest';
import {
  buildTestInvoice,
  createSale,
  createSeller,
  issueAllowance,
  issueInvoice,
  postAllowanceVoid,
  postInvoice,
  postVoid,
} from '../factories/invoices.js';
import { closeTestShift, fetchShift, openTestShift, postCashMove } from '../factories/shifts.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Opens a shift with a float of 1,000, and makes a cash sale of 90 in it. */
async function createShiftWithSale() {
  const seller = await createSeller(server);
  const shift = await openTestShift(seller);
  return { seller, shift, invoice: await issueInvoice(server, seller, { shiftId: shift.id }) };
}

test('the report compares the counted cash with the float, sales and cash moves', async () => {
  const { seller, shift } = await createShiftWithSale();
  await postCashMove(seller, shift);

  const { report } = await closeTestShift(seller, shift, 985);

  expect(report).toMatchObject({ cashOut: 100, expectedCash: 990, difference: -5 });
});

test('the report has totals by payment method', async () => {
  const { seller, shift } = await createShiftWithSale();
  await issueInvoice(server, seller, { shiftId: shift.id, paymentMethod: 'card', discount: null });

  const { report } = await closeTestShift(seller, shift);

  expect(report.payments).toMatchObject([
    { paymentMethod: 'cash', invoiceCount: 1, netTotal: 90 },
    { paymentMethod: 'card', invoiceCount: 1, netTotal: 100 },
    { paymentMethod: 'mobile', invoiceCount: 0, netTotal: 0 },
    { paymentMethod: 'transfer', invoiceCount: 0, netTotal: 0 },
  ]);
});

test('a void counts in the shift in which the money went back', async () => {
  const { seller, shift: saleShift, invoice } = await createShiftWithSale();
  await closeTestShift(seller, saleShift);
  const refundShift = await openTestShift(seller);

  await postVoid(seller, invoice).expect(200);

  expect((await closeTestShift(seller, refundShift)).report.expectedCash).toBe(910);
  expect((await fetchShift(seller, saleShift)).report.expectedCash).toBe(1090);
});

test('an allowance counts in the shift in which it was given', async () => {
  const { seller, invoice } = await createSale(server);
  const shift = await openTestShift(seller);

  await issueAllowance(seller, invoice);

  expect((await closeTestShift(seller, shift)).report.expectedCash).toBe(955);
});

test('voiding an allowance returns its cash to the shift in which it was voided', async () => {
  const { seller, invoice } = await createSale(server);
  const allowance = await issueAllowance(seller, invoice);
  const shift = await openTestShift(seller);

  await postAllowanceVoid(seller, allowance).expect(200);

  expect((await closeTestShift(seller, shift)).report.expectedCash).toBe(1045);
});

test('an offline sale that syncs after the close keeps its shift', async () => {
  const seller = await createSeller(server);
  const shift = await openTestShift(seller);
  const offlineInvoice = buildTestInvoice(server, seller, { shiftId: shift.id });
  await closeTestShift(seller, shift, 1090);

  await postInvoice(seller, offlineInvoice).expect(201);

  expect((await fetchShift(seller, shift)).report.difference).toBe(0);
});

test('a sale issued an hour after the close does not change the report', async () => {
  const { seller, shift } = await createShiftWithSale();
  await closeTestShift(seller, shift, 1090);
  server.clock.advance(60 * 60_000);

  await issueInvoice(server, seller, { shiftId: shift.id });

  expect((await fetchShift(seller, shift)).report.difference).toBe(0);
});

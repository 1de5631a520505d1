import { expect, test } from 'vitest';
import { findRefundShiftId } from '../../src/features/shifts/refundShift.js';
import { createCashier } from '../factories/accounts.js';
import { createSale, issueAllowance, postAllowanceVoid, postVoid } from '../factories/invoices.js';
import { closeTestShift, openTestShift } from '../factories/shifts.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Makes a cash sale of 90 outside any shift, then opens a cashier's shift with a float of 1,000. */
async function createCashierShift() {
  const { seller: owner, invoice } = await createSale(server);
  const cashier = await createCashier(server, owner);
  return { owner, cashier, invoice, shift: await openTestShift(cashier) };
}

async function createTwoCashierShifts() {
  const fixture = await createCashierShift();
  await openTestShift(await createCashier(server, fixture.owner));
  return fixture;
}

test("an owner's allowance counts in the store's only open shift", async () => {
  const { owner, invoice, shift } = await createCashierShift();

  await issueAllowance(owner, invoice);

  expect((await closeTestShift(owner, shift)).report.expectedCash).toBe(955);
});

test("an owner's void counts in the store's only open shift", async () => {
  const { owner, invoice, shift } = await createCashierShift();

  await postVoid(owner, invoice).expect(200);

  expect((await closeTestShift(owner, shift)).report.expectedCash).toBe(910);
});

test("an allowance that the owner voids again leaves the cashier's cash unchanged", async () => {
  const { owner, invoice, shift } = await createCashierShift();
  const allowance = await issueAllowance(owner, invoice);

  await postAllowanceVoid(owner, allowance).expect(200);

  expect((await closeTestShift(owner, shift)).report.expectedCash).toBe(1000);
});

test("the refunding user's own shift precedes the shift of the sale", async () => {
  const { owner, shift } = await createCashierShift();
  const ownerShift = await openTestShift(owner);

  const shiftId = await findRefundShiftId(server.pool, owner.actor, { shiftId: shift.id });

  expect(shiftId).toBe(ownerShift.id);
});

test("an owner who signs in on a cashier's phone refunds from that cashier's shift", async () => {
  const { owner, cashier, invoice, shift } = await createTwoCashierShifts();
  const actor = { ...owner.actor, deviceId: cashier.actor.deviceId };

  expect(await findRefundShiftId(server.pool, actor, invoice)).toBe(shift.id);
});

test('of two open shifts, the one that made the sale pays the refund', async () => {
  const { owner, shift } = await createTwoCashierShifts();

  expect(await findRefundShiftId(server.pool, owner.actor, { shiftId: shift.id })).toBe(shift.id);
});

test('of two open shifts that did not make the sale, neither pays the refund', async () => {
  const { owner, invoice } = await createTwoCashierShifts();

  expect(await findRefundShiftId(server.pool, owner.actor, invoice)).toBeNull();
});

test("an online order is not refunded from a cashier's shift", async () => {
  const { owner } = await createCashierShift();

  expect(await findRefundShiftId(server.pool, owner.actor, { orderNumber: 'A1001' })).toBeNull();
});

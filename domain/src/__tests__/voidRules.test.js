import { getVoidErrorCode, requiresProofReturn } from '../index.js';
import { addAllowances, createInvoice } from './support/invoices.js';

const OWNER = { role: 'owner', cashierCanVoid: false, now: '2027-01-08T07:00:00Z' };
const CASHIER = { ...OWNER, role: 'cashier', cashierCanVoid: true };

test.each([
  ['2027-03-12T23:59:59+08:00', null],
  ['2027-03-13T00:00:00+08:00', 'VOID_DEADLINE_PASSED'],
])("the owner's void of a January invoice at %s gives the error code %s", (now, expected) => {
  expect(getVoidErrorCode(createInvoice(), { ...OWNER, now })).toBe(expected);
});

test.each([
  ['2027-01-08T23:59:59+08:00', null],
  ['2027-01-09T00:00:00+08:00', 'CASHIER_VOID_TODAY_ONLY'],
])("a cashier's void of a January 8 invoice at %s gives the error code %s", (now, expected) => {
  expect(getVoidErrorCode(createInvoice(), { ...CASHIER, now })).toBe(expected);
});

test("a cashier cannot void without the store's permission", () => {
  expect(getVoidErrorCode(createInvoice(), { ...CASHIER, cashierCanVoid: false })).toBe(
    'CASHIER_VOID_DISABLED',
  );
});

test.each([
  ['issued', 'INVOICE_HAS_ALLOWANCE'],
  ['voided', null],
])('an invoice whose allowance is %s gives the error code %s', (status, expected) => {
  const invoice = addAllowances(createInvoice(), [{ amount: 10, status }]);

  expect(getVoidErrorCode(invoice, OWNER)).toBe(expected);
});

test.each([
  [{ printCount: 0 }, false],
  [{ printCount: 1 }, true],
  [{ printCount: 1, carrier: '/AB12+34' }, false],
])('an invoice with %j requires the return of its proof: %s', (changes, expected) => {
  expect(requiresProofReturn({ ...createInvoice(), ...changes })).toBe(expected);
});

import * as fc from 'fast-check';
import {
  getAllowableAmount,
  getAllowableLines,
  getAllowanceErrorCode,
  getDefaultRefundAmount,
  sumBy,
} from '../index.js';
import {
  addAllowances,
  createInvoice,
  EXEMPT_RICE,
  invoiceArbitrary,
  PROPERTY_OPTIONS,
  TWO_TEAS,
} from './support/invoices.js';

function getTaxAmounts(invoice) {
  return invoice.allowances.map((allowance) => allowance.taxAmount);
}

test('returning 1 of 2 teas with a discount of 10 refunds 45 by default', () => {
  const [line] = getAllowableLines(createInvoice());

  expect(getDefaultRefundAmount(line, 1)).toBe(45);
});

test('the default refund deducts an earlier price reduction', () => {
  const [line] = getAllowableLines(addAllowances(createInvoice(), [{ amount: 40 }]));

  expect(getDefaultRefundAmount(line, 2)).toBe(50);
});

test('an allowance of 40 on an invoice of 90 leaves 50', () => {
  expect(getAllowableAmount(addAllowances(createInvoice(), [{ amount: 40 }]))).toBe(50);
});

test('a voided allowance frees its amount', () => {
  const invoice = addAllowances(createInvoice(), [{ amount: 40, status: 'voided' }]);

  expect(getAllowableAmount(invoice)).toBe(90);
});

test.each([
  [[{ lineId: 1, qty: 2, amount: 90 }], null],
  [[{ lineId: 1, qty: 0, amount: 100 }], 'ALLOWANCE_EXCEEDS_TOTAL'],
  [[{ lineId: 1, qty: 3, amount: 10 }], 'ALLOWANCE_EXCEEDS_LINE_QTY'],
  [[{ lineId: 1, qty: 1, amount: 0 }], 'ALLOWANCE_EMPTY'],
  [[{ lineId: 2, qty: 1, amount: 10 }], 'ALLOWANCE_LINE_INVALID'],
  [new Array(2).fill({ lineId: 1, qty: 2, amount: 10 }), 'ALLOWANCE_LINE_INVALID'],
])('the lines %j give the error code %s', (lines, expected) => {
  expect(getAllowanceErrorCode(createInvoice(), lines)).toBe(expected);
});

test("a refund within the total but above its line's discounted amount is refused", () => {
  const invoice = createInvoice({ lines: [TWO_TEAS, EXEMPT_RICE] });

  const errorCode = getAllowanceErrorCode(invoice, [{ lineId: 1, qty: 2, amount: 100 }]);

  expect(errorCode).toBe('ALLOWANCE_EXCEEDS_LINE_AMOUNT');
});

test('the 100th allowance of an invoice is refused', () => {
  const invoice = addAllowances(
    createInvoice(),
    new Array(99).fill({ amount: 1, status: 'voided' }),
  );

  expect(getAllowanceErrorCode(invoice, [{ lineId: 1, qty: 0, amount: 1 }])).toBe(
    'TOO_MANY_ALLOWANCES',
  );
});

test('three allowances of 30 on a total of 90 have the taxes 1, 2 and 1', () => {
  const invoice = addAllowances(createInvoice(), new Array(3).fill({ amount: 30 }));

  expect(getTaxAmounts(invoice)).toEqual([1, 2, 1]);
});

test('the tax is not negative after an earlier allowance was voided', () => {
  const invoice = addAllowances(createInvoice(), [{ amount: 30 }, { amount: 30 }]);
  invoice.allowances[0].status = 'voided';

  expect(getTaxAmounts(addAllowances(invoice, [{ amount: 1 }]))).toEqual([1, 2, 0]);
});

test('the refund of an exempt line has no tax', () => {
  const invoice = createInvoice({ lines: [TWO_TEAS, EXEMPT_RICE] });

  expect(getTaxAmounts(addAllowances(invoice, [{ lineId: 2, amount: 200 }]))).toEqual([0]);
});

test('allowance numbers join the invoice number, its period and a sequence number', () => {
  const { allowances } = addAllowances(createInvoice(), [
    { amount: 1, status: 'voided' },
    { amount: 1 },
  ]);

  expect(allowances.map(({ number }) => number)).toEqual(['AB00000001116101', 'AB00000001116102']);
});

test("refunding every line separately always returns exactly the invoice's tax", () => {
  fc.assert(
    fc.property(invoiceArbitrary, (invoice) => {
      const refunds = getAllowableLines(invoice).map((line) => ({
        lineId: line.id,
        amount: line.allowableAmount,
      }));
      const { allowances } = addAllowances(invoice, refunds);
      expect(sumBy(allowances, (allowance) => allowance.taxAmount)).toBe(invoice.taxAmount);
    }),
    PROPERTY_OPTIONS,
  );
});

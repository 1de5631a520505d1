import { calculateTotals, getTotalsErrorCode } from '../index.js';

const TEN_OFF = { type: 'amount', value: 10 };

test('100 with a discount of 10 totals 90 with a tax of 4', () => {
  const totals = calculateTotals({
    lines: [{ amount: 100 }],
    discount: TEN_OFF,
    taxType: 'taxable',
  });

  expect(totals).toEqual({ subtotal: 100, discount: 10, taxAmount: 4, total: 90 });
});

test.each([
  [[90], 35, { discount: 32, total: 58 }],
  [[15, 15], 10, { discount: 3, total: 27 }],
  [[100], 12.5, { discount: 13, total: 87 }],
])('lines of %j at %d percent off give %j', (amounts, value, expected) => {
  const lines = amounts.map((amount) => ({ amount }));

  const totals = calculateTotals({
    lines,
    discount: { type: 'percent', value },
    taxType: 'taxable',
  });

  expect(totals).toMatchObject(expected);
});

test('a zero-rated sale has no tax', () => {
  expect(calculateTotals({ lines: [{ amount: 100 }], taxType: 'zero' }).taxAmount).toBe(0);
});

test('only the taxable lines, after their share of the discount, are taxed', () => {
  const lines = [{ amount: 1000 }, { amount: 3000, taxExempt: true }];

  const totals = calculateTotals({
    lines,
    discount: { type: 'amount', value: 400 },
    taxType: 'taxable',
  });

  expect(totals).toEqual({ subtotal: 4000, discount: 400, taxAmount: 43, total: 3600 });
});

test('an empty cart totals zero', () => {
  const totals = calculateTotals({ lines: [], discount: null, taxType: 'taxable' });

  expect(totals).toEqual({ subtotal: 0, discount: 0, taxAmount: 0, total: 0 });
});

test.each([
  [11, null],
  [10, 'TOTAL_TOO_SMALL'],
  [9, 'DISCOUNT_EXCEEDS_SUBTOTAL'],
  [100_000_000, 'TOTAL_TOO_LARGE'],
])('a subtotal of %i with a discount of 10 gives the error code %s', (amount, expected) => {
  const totals = calculateTotals({ lines: [{ amount }], discount: TEN_OFF, taxType: 'taxable' });

  expect(getTotalsErrorCode(totals)).toBe(expected);
});

import * as fc from 'fast-check';
import { allocateAmount, calculateIncludedTax, sumBy } from '../index.js';
import { PROPERTY_OPTIONS } from './support/invoices.js';

test.each([
  [10, 0],
  [11, 1],
  [90, 4],
  [917, 44],
  [99_999_999, 4_761_905],
])('an amount of %i includes a tax of %i', (amount, expected) => {
  expect(calculateIncludedTax(amount)).toBe(expected);
});

test.each([
  [27, [15, 15], [14, 13]],
  [10, [1, 1, 1], [4, 3, 3]],
  [10, [1, 0, 2], [3, 0, 7]],
  [0, [5, 5], [0, 0]],
  [3, [0, 0], [2, 1]],
  [-10, [1, 0, 2], [-3, 0, -7]],
  [99_999_998, [99_999_998, 1], [99_999_997, 1]],
])('allocating %i by %j gives %j', (total, weights, expected) => {
  expect(allocateAmount(total, weights)).toEqual(expected);
});

test('allocated shares always sum to the total', () => {
  const amounts = fc.nat({ max: 99_999_999 });
  fc.assert(
    fc.property(amounts, fc.array(amounts, { minLength: 1 }), (total, weights) => {
      expect(sumBy(allocateAmount(total, weights), (share) => share)).toBe(total);
    }),
    PROPERTY_OPTIONS,
  );
});

import { formatMoney, formatNumber, formatSignedNumber } from '../formatNumber';

test.each([
  [0, '0'],
  [999, '999'],
  [1000, '1,000'],
  [-1234567, '−1,234,567'],
])('formatNumber(%i) returns %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test.each([
  [1200, '+1,200'],
  [0, '0'],
  [-3, '−3'],
])('formatSignedNumber(%i) returns %s', (value, expected) => {
  expect(formatSignedNumber(value)).toBe(expected);
});

test('formatMoney puts the minus sign before the dollar sign', () => {
  expect(formatMoney(-1040)).toBe('−$1,040');
});

import { calculateChangeDue, discountPercentSchema, listCashSuggestions } from '../checkout.js';

test.each([
  [360, [400, 500, 1000]],
  [90, [100, 500, 1000]],
  [500, [1000]],
  [1240, [1300, 1500, 2000]],
  [1000, []],
  [99_999_999, []],
])('a total of %i suggests the cash amounts %j', (total, expectedAmounts) => {
  expect(listCashSuggestions(total)).toEqual(expectedAmounts);
});

test.each([
  [500, 140],
  [360, 0],
  [null, null],
])('cash of %p for a total of 360 gives the change %p', (cashReceived, expectedChange) => {
  expect(calculateChangeDue({ cashReceived, total: 360 })).toBe(expectedChange);
});

test.each([
  ['10', 10],
  [' １２．５ ', 12.5],
  ['12.', 12],
  ['', null],
])('the percentage %j parses to %p', (text, expectedPercent) => {
  expect(discountPercentSchema.parse(text)).toBe(expectedPercent);
});

test.each(['101', '-5', '1.234', '1e1', 'ten'])('the percentage %j is refused', (text) => {
  expect(discountPercentSchema.safeParse(text).error.issues[0].message).toBe('PERCENT_INVALID');
});

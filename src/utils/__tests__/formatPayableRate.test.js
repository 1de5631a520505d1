import { formatPayableRate } from '../formatPayableRate';

test.each([
  [10, '9'],
  [15, '85'],
  [12.5, '8.75'],
  [90, '1'],
  [95, '0.5'],
])('%d percent off is %s折', (percentOff, expected) => {
  expect(formatPayableRate(percentOff)).toBe(expected);
});

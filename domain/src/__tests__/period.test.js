import {
  addPeriods,
  formatRocPeriod,
  formatRocYearMonth,
  getPeriod,
  getPeriodDayRange,
  getPeriodEnd,
  getVoidDeadline,
  parseRocYearMonth,
} from '../index.js';

test.each([
  ['2027-02-28T15:59:59.999Z', '202701'],
  ['2027-02-28T16:00:00Z', '202703'],
  ['2026-12-31T16:00:00Z', '202701'],
])('%s is in period %s', (time, expected) => {
  expect(getPeriod(new Date(time))).toBe(expected);
});

test.each([
  ['202611', 1, '202701'],
  ['202701', -1, '202611'],
  ['202703', 6, '202803'],
])('period %s plus %i is %s', (period, periodCount, expected) => {
  expect(addPeriods(period, periodCount)).toBe(expected);
});

test('a period ends at midnight in Taipei', () => {
  expect(getPeriodEnd('202701')).toEqual(new Date('2027-02-28T16:00:00Z'));
});

test('the first period of a leap year includes February 29', () => {
  expect(getPeriodDayRange('202801')).toEqual({ from: '2028-01-01', to: '2028-02-29' });
});

test('the ROC year and month name the even month', () => {
  expect(formatRocYearMonth('202701')).toBe('11602');
});

test('the ROC period names both months', () => {
  expect(formatRocPeriod('202701')).toBe('116年01-02月');
});

test.each([
  ['11602', '202701'],
  ['11511', '202611'],
  ['11613', null],
])('the ROC month %s parses to %s', (text, expected) => {
  expect(parseRocYearMonth(text)).toBe(expected);
});

test.each([
  ['2027-01-08T06:00:00Z', '2027-03-13T00:00:00+08:00'],
  ['2027-02-28T16:00:00Z', '2027-05-13T00:00:00+08:00'],
  ['2026-12-31T15:00:00Z', '2027-01-13T00:00:00+08:00'],
])('an invoice issued at %s has the void deadline %s', (issuedAt, expected) => {
  expect(getVoidDeadline(issuedAt)).toEqual(new Date(expected));
});

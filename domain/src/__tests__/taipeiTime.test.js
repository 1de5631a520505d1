import {
  dayRangeSchema,
  formatRocDate,
  formatTaipeiTime,
  getDayRangeBounds,
  getTaipeiDay,
  getTaipeiHour,
  listDays,
} from '../index.js';

const TAIPEI_MIDNIGHT = '2027-02-28T16:00:00Z';

test('16:00 UTC starts the next Taipei day', () => {
  expect(getTaipeiDay(TAIPEI_MIDNIGHT)).toBe('2027-03-01');
  expect(getTaipeiHour(TAIPEI_MIDNIGHT)).toBe(0);
});

test('a pattern formats the Taipei time', () => {
  expect(formatTaipeiTime('2027-01-08T06:05:22Z', 'yyyyMMdd HH:mm:ss')).toBe('20270108 14:05:22');
});

test('the ROC date uses the Taipei day', () => {
  expect(formatRocDate(TAIPEI_MIDNIGHT)).toBe('1160301');
});

test('the bounds of a day range include its whole last day', () => {
  expect(getDayRangeBounds({ from: '2027-02-28', to: '2027-02-28' })).toEqual({
    start: new Date('2027-02-27T16:00:00Z'),
    end: new Date(TAIPEI_MIDNIGHT),
  });
});

test('days are listed across the end of a year', () => {
  expect(listDays({ from: '2026-12-31', to: '2027-01-02' })).toEqual([
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
  ]);
});

test.each([
  ['2028-01-01', '2028-12-31', undefined],
  ['2028-01-01', '2029-01-01', 'DATE_RANGE_TOO_LONG'],
  ['2027-01-02', '2027-01-01', 'DATE_RANGE_INVALID'],
  ['2027-02-30', '2027-03-05', 'DATE_RANGE_INVALID'],
])('the range from %s to %s gives the error code %s', (from, to, expected) => {
  expect(dayRangeSchema.safeParse({ from, to }).error?.issues[0].message).toBe(expected);
});

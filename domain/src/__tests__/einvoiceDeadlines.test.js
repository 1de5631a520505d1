import {
  getLastReportablePeriod,
  getUnusedNumberReportDay,
  getUploadAlertLevel,
  needsNextPeriodNumbers,
} from '../einvoiceDeadlines.js';

describe('getUploadAlertLevel', () => {
  test.each([
    ['2027-01-09T05:59:59Z', null],
    ['2027-01-09T06:00:00Z', 'late'],
    ['2027-01-10T05:59:59Z', 'late'],
    ['2027-01-10T06:00:00Z', 'overdue'],
  ])('an invoice of January 8, 06:00 UTC has at %s the level %s', (now, expected) => {
    expect(getUploadAlertLevel('2027-01-08T06:00:00Z', new Date(now))).toBe(expected);
  });

  test('there is no alert when everything is uploaded', () => {
    expect(getUploadAlertLevel(null, new Date('2027-01-08T06:00:00Z'))).toBeNull();
  });
});

describe('needsNextPeriodNumbers', () => {
  test.each([
    ['2027-02-18T23:59:59+08:00', false],
    ['2027-02-19T00:00:00+08:00', true],
    ['2027-02-28T23:59:59+08:00', true],
  ])('without a range for March, at %s it is %s', (now, expected) => {
    expect(needsNextPeriodNumbers([{ period: '202701' }], new Date(now))).toBe(expected);
  });

  test('a range for the next period ends the reminder', () => {
    const now = new Date('2027-02-28T12:00:00+08:00');

    expect(needsNextPeriodNumbers([{ period: '202703' }], now)).toBe(false);
  });
});

test("November and December's unused numbers are reported on January 5", () => {
  expect(getUnusedNumberReportDay('202611')).toBe('2027-01-05');
});

test.each([
  ['2027-03-04T23:59:59+08:00', '202611'],
  ['2027-03-05T00:00:00+08:00', '202701'],
  ['2027-04-02T00:00:00+08:00', '202701'],
])('at %s the last reportable period is %s', (now, expected) => {
  expect(getLastReportablePeriod(new Date(now))).toBe(expected);
});

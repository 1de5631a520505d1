import { createDateFormatter } from '../dateFormatter';

const english = createDateFormatter('en');
const chinese = createDateFormatter('zh-TW');

test('an instant late in the UTC day shows as the next Taipei day', () => {
  expect(english.formatDateTime('2027-02-28T16:05:00Z')).toBe('Mar 1, 2027 00:05');
});

test('a Chinese day names its weekday', () => {
  expect(chinese.formatDay('2027-01-08')).toBe('1月8日 星期五');
});

test.each([
  ['2027-01-08', '2027-01-08', 'Jan 8'],
  ['2027-01-02', '2027-01-08', 'Jan 2 – 8'],
  ['2027-01-28', '2027-02-03', 'Jan 28 – Feb 3'],
  ['2026-12-28', '2027-01-03', 'Dec 28, 2026 – Jan 3, 2027'],
])('the range %s to %s shows as %s', (from, to, expected) => {
  expect(english.formatDateRange({ from, to })).toBe(expected);
});

test.each([
  ['en', 'Jan – Feb 2027'],
  ['zh-TW', '116年01-02月'],
])('period 202701 in %s shows as %s', (language, expected) => {
  expect(createDateFormatter(language).formatPeriod('202701')).toBe(expected);
});

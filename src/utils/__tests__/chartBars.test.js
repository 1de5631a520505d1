import { buildHourBars, buildSalesBars, formatAxisAmount, getAxisMaximum } from '../chartBars';
import { createDateFormatter } from '../dateFormatter';

const format = createDateFormatter('en');
const days = [
  { day: '2027-01-06', salesTotal: 90, invoiceCount: 1 },
  { day: '2027-01-08', salesTotal: 50, invoiceCount: 1 },
];

function listLabelledTotals(bars) {
  return bars.map((bar) => `${bar.label} ${bar.salesTotal}`);
}

test('a day without sales gets an empty bar', () => {
  const bars = buildSalesBars({ days }, { from: '2027-01-06', to: '2027-01-08' }, format);

  expect(listLabelledTotals(bars)).toEqual(['Wed 90', 'Thu 0', 'Fri 50']);
});

test('a range of over two months is charted by month', () => {
  const bars = buildSalesBars({ days }, { from: '2026-11-01', to: '2027-01-08' }, format);

  expect(listLabelledTotals(bars)).toEqual(['Nov 0', 'Dec 0', 'Jan 140']);
});

test('a sale before opening hours extends the hour bars', () => {
  const bars = buildHourBars([{ hour: 6, salesTotal: 30, invoiceCount: 1 }]);

  expect(listLabelledTotals(bars)[0]).toBe('6 30');
});

test.each([
  [0, 100],
  [1000, 1000],
  [18400, 20000],
  [81000, 100000],
])('the axis for a largest bar of %i ends at %i', (value, expectedMaximum) => {
  expect(getAxisMaximum(value)).toBe(expectedMaximum);
});

test.each([
  [500, '500'],
  [2500, '2.5k'],
  [1000000, '1M'],
])('the axis shows %i as %s', (amount, expectedText) => {
  expect(formatAxisAmount(amount)).toBe(expectedText);
});

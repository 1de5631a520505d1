import {
  addInvoicesToSummary,
  calculateChangePercent,
  getPresetRange,
  getPreviousRange,
  moveRangeEnd,
  moveRangeStart,
  restrictSummary,
} from '../salesReport.js';

const NOW = new Date('2027-01-08T06:05:00Z');
const TODAY_RANGE = { from: '2027-01-08', to: '2027-01-08' };
const QUEUED_INVOICE = { id: 'queued', issuedAt: '2027-01-08T06:00:00Z', total: 90 };

function buildSummary(overrides) {
  return {
    days: [{ day: '2027-01-08', salesTotal: 100, invoiceCount: 2 }],
    hours: [{ hour: 14, salesTotal: 100, invoiceCount: 2 }],
    countedInvoiceIds: [],
    ...overrides,
  };
}

test.each([
  ['today', '2027-01-03'],
  ['week', '2026-12-28'],
  ['month', '2027-01-01'],
])('on January 3 the %s preset starts on %s', (preset, expectedFrom) => {
  expect(getPresetRange(preset, '2027-01-03')).toEqual({ from: expectedFrom, to: '2027-01-03' });
});

describe('getPreviousRange', () => {
  test('a range that ends today is compared through the current Taipei hour', () => {
    expect(getPreviousRange({ from: '2027-01-02', to: '2027-01-08' }, NOW)).toEqual({
      from: '2026-12-26',
      to: '2027-01-01',
      lastHour: 14,
    });
  });

  test('a finished range is compared with whole days', () => {
    expect(getPreviousRange({ from: '2027-01-07', to: '2027-01-07' }, NOW).lastHour).toBe(23);
  });
});

test.each([
  [112, 100, 12],
  [0, 100, -100],
  [999, 1000, 0],
  [100, 0, null],
])('the change to %i from %i is %p percent', (total, previousTotal, expectedPercent) => {
  expect(calculateChangePercent(total, previousTotal)).toBe(expectedPercent);
});

describe('addInvoicesToSummary', () => {
  test('a queued invoice is added to its day', () => {
    const summary = addInvoicesToSummary(buildSummary(), [QUEUED_INVOICE], TODAY_RANGE);

    expect(summary.days).toEqual([{ day: '2027-01-08', salesTotal: 190, invoiceCount: 3 }]);
  });

  test('a queued invoice that the server has counted is not added again', () => {
    const serverSummary = buildSummary({ countedInvoiceIds: ['queued'] });

    const summary = addInvoicesToSummary(serverSummary, [QUEUED_INVOICE], TODAY_RANGE);

    expect(summary.days).toEqual([{ day: '2027-01-08', salesTotal: 100, invoiceCount: 2 }]);
  });

  test('a queued invoice from before the range is not added', () => {
    const invoice = { ...QUEUED_INVOICE, issuedAt: '2027-01-07T15:59:59Z' };

    const summary = addInvoicesToSummary(buildSummary(), [invoice], TODAY_RANGE);

    expect(summary.hours).toEqual([{ hour: 14, salesTotal: 100, invoiceCount: 2 }]);
  });
});

test.each([
  ['2027-01-01', '2027-01-08'],
  ['2027-01-09', '2027-01-09'],
  ['2025-01-01', '2026-01-01'],
])('moving the start to %s leaves the end at %s', (from, expectedTo) => {
  expect(moveRangeStart(TODAY_RANGE, from)).toEqual({ from, to: expectedTo });
});

test('moving the end before the start moves both', () => {
  expect(moveRangeEnd(TODAY_RANGE, '2027-01-05')).toEqual({ from: '2027-01-05', to: '2027-01-05' });
});

describe("yesterday's summary", () => {
  const summary = buildSummary({ range: TODAY_RANGE });

  test('keeps the days that are still in the range', () => {
    expect(restrictSummary(summary, { from: '2027-01-03', to: '2027-01-09' }).days).toHaveLength(1);
  });

  test("does not show its hours as today's", () => {
    expect(restrictSummary(summary, { from: '2027-01-09', to: '2027-01-09' }).hours).toEqual([]);
  });
});

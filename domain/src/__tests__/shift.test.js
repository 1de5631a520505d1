import { buildShiftReport } from '../shift.js';

function buildShift(overrides) {
  return { openingFloat: 1000, countedCash: 1000, cashMoves: [], ...overrides };
}

function buildTotals(paymentMethod, overrides) {
  return {
    paymentMethod,
    invoiceCount: 1,
    salesTotal: 500,
    voidTotal: 0,
    allowanceTotal: 0,
    ...overrides,
  };
}

test('expected cash is the float plus cash sales, minus cash voids and allowances', () => {
  const report = buildShiftReport(buildShift(), [
    buildTotals('cash', { voidTotal: 90, allowanceTotal: 40 }),
  ]);

  expect(report.expectedCash).toBe(1370);
});

test('card sales do not change the expected cash', () => {
  expect(buildShiftReport(buildShift(), [buildTotals('card')]).expectedCash).toBe(1000);
});

test('cash in raises the expected cash and cash out lowers it', () => {
  const cashMoves = [
    { direction: 'in', amount: 500 },
    { direction: 'out', amount: 120 },
  ];

  expect(buildShiftReport(buildShift({ cashMoves }), [])).toMatchObject({
    cashIn: 500,
    cashOut: 120,
    expectedCash: 1380,
  });
});

test('a shortage is a negative difference', () => {
  expect(buildShiftReport(buildShift({ countedCash: 980 }), []).difference).toBe(-20);
});

import { advanceBlockCursor, getSaleReadiness, listReservePeriods } from '../numberBlocks.js';

const NOW = new Date('2027-01-08T06:00:00Z');
const BLOCK = { period: '202701', prefix: 'AB', start: 1, next: 41, end: 50 };

test.each([
  ['AB00000045', NOW, [46]],
  ['AB00000003', NOW, [41]],
  ['CD00000045', NOW, [41]],
  ['AB00000045', '2027-03-08T06:00:00Z', [41]],
  ['AB00000050', NOW, []],
])('invoice %s of %s leaves the cursors %j', (number, issuedAt, expectedCursors) => {
  const blocks = advanceBlockCursor([BLOCK], { number, issuedAt });

  expect(blocks.map((block) => block.next)).toEqual(expectedCursors);
});

test.each([
  ['2027-02-21T15:59:59Z', ['202701']],
  ['2027-02-21T16:00:00Z', ['202701', '202703']],
  ['2027-12-31T06:00:00Z', ['202711', '202801']],
])('at %s a phone reserves for %j', (time, expectedPeriods) => {
  expect(listReservePeriods(new Date(time))).toEqual(expectedPeriods);
});

test.each([
  [40, { remainingCount: 50, isLow: true }],
  [41, { remainingCount: 51, isLow: false }],
])('10 own and %i unreserved numbers give %j, whatever other phones hold', (count, expected) => {
  const availabilityByPeriod = { 202701: { unreservedCount: count, otherDeviceCount: 500 } };

  expect(getSaleReadiness({ blocks: [BLOCK], availabilityByPeriod }, NOW)).toMatchObject(expected);
});

import { createRangeSplitSchema, splitAtMultiples, splitRange } from '../booklets.js';

test('numbers 1 to 50 lie in two booklets', () => {
  expect(splitAtMultiples({ start: 1, end: 50 }, 50)).toEqual([
    { start: 1, end: 49 },
    { start: 50, end: 50 },
  ]);
});

test('a split gives consecutive booklets to each store that has a share', () => {
  const range = { period: '202701', prefix: 'AB', start: 1000, end: 1149 };

  const parts = splitRange(range, [
    { storeId: 'north', bookletCount: 2 },
    { storeId: 'east', bookletCount: 0 },
    { storeId: 'south', bookletCount: 1 },
  ]);

  expect(parts).toEqual([
    { storeId: 'north', period: '202701', prefix: 'AB', start: 1000, end: 1099 },
    { storeId: 'south', period: '202701', prefix: 'AB', start: 1100, end: 1149 },
  ]);
});

describe('a split of 10 booklets', () => {
  const schema = createRangeSplitSchema({ start: 0, end: 499 });

  test('leaves the rest to the active store, and reads a blank as none', () => {
    expect(schema.parse({ branchCounts: ['3', ''] })).toEqual([7, 3, 0]);
  });

  test('refuses 11 booklets for the branches', () => {
    const { error } = schema.safeParse({ branchCounts: ['6', '5'] });

    expect(error.issues[0].message).toBe('RANGE_SPLIT_TOO_LARGE');
  });
});

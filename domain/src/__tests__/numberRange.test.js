import { isBookletAligned, numberRangeSchema } from '../numberRange.js';

const RANGE = { period: '202701', prefix: 'AB', start: 1, end: 50 };

test('typed fields accept lower case, spaces, leading zeros and full-width characters', () => {
  const typedRange = { period: '202701', prefix: ' ａb ', start: '00000001', end: '５０' };

  expect(numberRangeSchema.parse(typedRange)).toEqual(RANGE);
});

test.each([
  [{ period: '202702' }, 'PERIOD_INVALID'],
  [{ prefix: 'A1' }, 'RANGE_PREFIX_INVALID'],
  [{ start: 51 }, 'RANGE_END_BEFORE_START'],
  [{ end: 1_000_001 }, 'RANGE_TOO_LARGE'],
  [{ start: 99_999_999, end: 100_000_000 }, 'NUMBER_TOO_LARGE'],
])('a range with %j is refused with %s', (overrides, expectedCode) => {
  const { error } = numberRangeSchema.safeParse({ ...RANGE, ...overrides });

  expect(error.issues[0].message).toBe(expectedCode);
});

test.each([
  [0, 49, true],
  [150, 299, true],
  [1, 50, false],
  [0, 50, false],
])('isBookletAligned of %i to %i is %s', (start, end, expected) => {
  expect(isBookletAligned({ start, end })).toBe(expected);
});

import * as fc from 'fast-check';
import { normalizeBarcode } from '../barcode.js';

test.each([
  ['0036000291452', '036000291452'],
  ['04710000000017', '4710000000017'],
  ['036000291452', '36000291452'],
  ['４７１００００００００１７', ' 4710000000017 '],
  ['978-986-181-728-6', '9789861817286'],
  ['abc-123', 'ABC-123'],
])('%j and %j share a key', (spelling, otherSpelling) => {
  expect(normalizeBarcode(spelling)).toBe(normalizeBarcode(otherSpelling));
});

test.each([
  ['007', '7'],
  ['1-23', '12-3'],
  ['4710000000017', '4710000000018'],
])('%j and %j have different keys', (barcode, otherBarcode) => {
  expect(normalizeBarcode(barcode)).not.toBe(normalizeBarcode(otherBarcode));
});

test('a key is its own key', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'00112３ -a'), minLength: 8 }), (text) => {
      const key = normalizeBarcode(text);
      expect(normalizeBarcode(key)).toBe(key);
    }),
    { seed: 20270108 },
  );
});

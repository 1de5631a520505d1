import * as fc from 'fast-check';
import { isRightQrCode, parseInvoiceCode, parseSellerTaxId } from '../invoiceCode.js';

const BARCODE = '11602AB000000010042';
const HEADER = 'AB0000000111601080042000000560000005a00000000123456757C3/Dw/2dQLZyDEWyDcliQ==';

describe('parseInvoiceCode', () => {
  test.each([
    ['a barcode', BARCODE],
    ['a barcode with a line break', `${BARCODE}\r\n`],
    ['a QR header', HEADER],
    ['a QR header after a byte order mark', `\uFEFF${HEADER}`],
    ['a QR header with upper-case amounts', HEADER.replace('5a', '5A')],
    ['a QR code with misdecoded lines', `${HEADER}:**********:1:1:0:\uFFFD\uFFFD:1`],
  ])('reads %s', (description, text) => {
    expect(parseInvoiceCode(text)).toEqual({
      number: 'AB00000001',
      period: '202701',
      randomCode: '0042',
    });
  });

  test.each([BARCODE, HEADER])('four spaces as the random code of %s read as null', (text) => {
    expect(parseInvoiceCode(text.replace('0042', '    '))).toEqual({
      number: 'AB00000001',
      period: '202701',
      randomCode: null,
    });
  });

  test.each([
    ['empty text', ''],
    ['a product barcode', '4710000000017'],
    ['a URL', 'https://example.com/AB00000001'],
    ['a right QR code', '**Tea:2:50'],
    ['a truncated QR header', HEADER.slice(0, 76)],
    ['month 13', '11613AB000000010042'],
  ])('returns null for %s', (description, text) => {
    expect(parseInvoiceCode(text)).toBeNull();
  });

  test('a code with any text inserted gives null or a well-formed result', () => {
    const parts = [fc.constantFrom(BARCODE, HEADER), fc.nat(77), fc.string({ unit: 'binary' })];
    const property = fc.property(...parts, (code, index, insertion) => {
      const result = parseInvoiceCode(code.slice(0, index) + insertion + code.slice(index + 1));
      expect(result ? `${result.number} ${result.period}` : 'null').toMatch(
        /^(null|[A-Z]{2}\d{8} \d{4}(01|03|05|07|09|11))$/,
      );
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('parseSellerTaxId', () => {
  test('reads the seller from a left QR code', () => {
    expect(parseSellerTaxId(HEADER)).toBe('12345675');
  });

  test('returns null for a barcode', () => {
    expect(parseSellerTaxId(BARCODE)).toBeNull();
  });
});

test('isRightQrCode is true only for text that starts with two asterisks', () => {
  expect(['**', '**Tea:2:50', HEADER].map(isRightQrCode)).toEqual([true, true, false]);
});

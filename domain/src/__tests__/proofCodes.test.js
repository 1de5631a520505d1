import * as fc from 'fast-check';
import { parseInvoiceCode } from '../invoiceCode.js';
import { buildProofCodes } from '../proofCodes.js';

const SELLER = { sellerTaxId: '12345675', qrKey: '6647A889B4B5912BECB5D01065CCD670' };
const HEADER = 'AB0000000111601080042000000560000005a00000000123456757C3/Dw/2dQLZyDEWyDcliQ==';

function buildCodes(overrides) {
  const invoice = {
    number: 'AB00000001',
    issuedAt: '2027-01-08T06:05:22Z',
    randomCode: '0042',
    discount: 0,
    taxAmount: 4,
    total: 90,
    lines: [{ name: 'Tea', qty: 2, amount: 90 }],
    ...overrides,
  };
  return buildProofCodes(invoice, SELLER);
}

function buildLines(names) {
  return names.map((name) => ({ name, qty: 1, amount: 30 }));
}

describe('buildProofCodes', () => {
  test('a short invoice fits the left QR code', () => {
    expect(buildCodes()).toEqual({
      barcode: '11602AB000000010042',
      leftQr: `${HEADER}:**********:1:1:1:Tea:2:45`,
      rightQr: '**',
    });
  });

  test("the verification field equals the Ministry's published vector", () => {
    const { leftQr } = buildCodes({ number: 'AA12345678', randomCode: '1234' });
    expect(leftQr.slice(53, 77)).toBe('dSypnr83S3oOPU5HiEx49w==');
  });

  test('a buyer tax ID replaces the eight zeros', () => {
    expect(buildCodes({ buyerTaxId: '04595252' }).leftQr.slice(37, 45)).toBe('04595252');
  });

  test('a sale at 16:00 UTC on February 28 is dated March 1', () => {
    const { barcode, leftQr } = buildCodes({ issuedAt: '2027-02-28T16:00:00Z' });
    expect([barcode.slice(0, 5), leftQr.slice(10, 17)]).toEqual(['11604', '1160301']);
  });

  test('a discount is a line with a negative price', () => {
    const { leftQr } = buildCodes({ discount: 10, lines: [{ name: 'Tea', qty: 2, amount: 100 }] });
    expect(leftQr).toBe(`${HEADER}:**********:2:2:1:Tea:2:50:折扣:1:-10`);
  });

  test('100 for 3 has a fractional unit price', () => {
    const { leftQr } = buildCodes({ lines: [{ name: 'Misc', qty: 3, amount: 100 }] });
    expect(leftQr).toBe(`${HEADER}:**********:1:1:1:Misc:3:33.3333333`);
  });

  test('a colon in a name becomes a full-width colon', () => {
    const { leftQr } = buildCodes({ lines: buildLines(['Model 1:64']) });
    expect(leftQr).toBe(`${HEADER}:**********:1:1:1:Model 1：64:1:30`);
  });

  test('lines that overflow continue in the right code, after a kept colon', () => {
    expect(buildCodes({ lines: buildLines(['烏龍茶', '鳳梨酥', '帆布袋']) })).toMatchObject({
      leftQr: `${HEADER}:**********:3:3:1:烏龍茶:1:30:鳳梨酥:1:30:`,
      rightQr: '**帆布袋:1:30',
    });
  });

  test('a line that fits neither code is omitted and not counted as encoded', () => {
    const { leftQr } = buildCodes({ lines: buildLines(['茶'.repeat(60), 'Tea']) });
    expect(leftQr).toBe(`${HEADER}:**********:1:2:1:Tea:1:30`);
  });
});

describe('buildProofCodes with any line names', () => {
  const codesArbitrary = fc
    .array(fc.string({ unit: 'binary', maxLength: 20 }), { maxLength: 30, size: 'max' })
    .map((names) => buildCodes({ lines: buildLines(names) }));

  function assertForAllCodes(checkCodes) {
    fc.assert(fc.property(codesArbitrary, checkCodes), { seed: 1 });
  }

  test('neither QR code exceeds 134 bytes', () => {
    assertForAllCodes(({ leftQr, rightQr }) => {
      expect(Math.max(new Blob([leftQr]).size, new Blob([rightQr]).size)).toBeLessThanOrEqual(134);
    });
  });

  test('the joined codes hold three fields for each encoded line', () => {
    assertForAllCodes(({ leftQr, rightQr }) => {
      const fields = (leftQr + rightQr.slice(2)).split(':');
      expect(fields.slice(5)).toHaveLength(3 * Number(fields[2]));
    });
  });

  test('the left QR code and the barcode identify the same invoice', () => {
    assertForAllCodes(({ barcode, leftQr }) => {
      const expectedCode = { number: 'AB00000001', period: '202701', randomCode: '0042' };
      expect([barcode, leftQr].map(parseInvoiceCode)).toEqual([expectedCode, expectedCode]);
    });
  });
});

import { buyerSchema, hasProof, hasValidTaxIdChecksum } from '../index.js';

const CITIZEN_CERTIFICATE = 'TP03000001234567';

test.each([
  ['04595252', true],
  ['00000074', true],
  ['12345675', true],
  ['04595253', false],
  ['1234', false],
])('the checksum of tax ID %s is valid: %s', (taxId, expected) => {
  expect(hasValidTaxIdChecksum(taxId)).toBe(expected);
});

test('buyer fields accept lower case, spaces and full-width characters', () => {
  const buyer = buyerSchema.parse({
    buyerTaxId: '０４５９５２５２',
    carrier: ' ／ab12+34 ',
    donationCode: '',
  });

  expect(buyer).toEqual({ buyerTaxId: '04595252', carrier: '/AB12+34', donationCode: null });
});

test.each([
  [{ carrier: CITIZEN_CERTIFICATE }, undefined],
  [{ donationCode: '001' }, undefined],
  [{ buyerTaxId: '1234' }, 'TAX_ID_LENGTH'],
  [{ carrier: '/ABC,123' }, 'CARRIER_INVALID'],
  [{ donationCode: '12' }, 'DONATION_CODE_INVALID'],
  [{ carrier: '/AB12+34', donationCode: '168' }, 'CARRIER_WITH_DONATION'],
  [{ buyerTaxId: '04595252', donationCode: '168' }, 'TAX_ID_WITH_DONATION'],
  [{ buyerTaxId: '04595252', carrier: CITIZEN_CERTIFICATE }, 'TAX_ID_WITH_CERTIFICATE'],
])('the buyer %j gives the error code %s', (buyer, expected) => {
  expect(buyerSchema.safeParse(buyer).error?.issues[0].message).toBe(expected);
});

test.each([
  [{}, true],
  [{ buyerTaxId: '04595252', carrier: '/AB12+34' }, true],
  [{ carrier: '/AB12+34' }, false],
  [{ donationCode: '168' }, false],
])('an invoice for the buyer %j has a proof: %s', (buyer, expected) => {
  expect(hasProof(buyer)).toBe(expected);
});

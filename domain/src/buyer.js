import { z } from 'zod';
import { sumBy } from './money.js';
import { createOptionalSchema, normalizeTypedCode } from './typedText.js';

export const BUYER_FIELDS = ['carrier', 'buyerTaxId', 'donationCode'];

const TAX_ID_PATTERN = /^\d{8}$/;
const TAX_ID_WEIGHTS = [1, 2, 1, 2, 1, 2, 4, 1];
const MOBILE_BARCODE_PATTERN = /^\/[0-9A-Z+.-]{7}$/;
const CITIZEN_CERTIFICATE_PATTERN = /^[A-Z]{2}\d{14}$/;
const DONATION_CODE_PATTERN = /^\d{3,7}$/;

/** Whether `taxId` has 8 digits that pass the Ministry's modulo-5 checksum. */
export function hasValidTaxIdChecksum(taxId) {
  if (!TAX_ID_PATTERN.test(taxId)) return false;
  const products = TAX_ID_WEIGHTS.map((weight, index) => weight * Number(taxId[index]));
  const checksum = sumBy(products, (product) => Math.floor(product / 10) + (product % 10));
  // A seventh digit of 7 gives the digit sum 10, which counts as either 0 or 1.
  return checksum % 5 === 0 || (taxId[6] === '7' && (checksum + 1) % 5 === 0);
}

/** Returns `'mobileBarcode'`, `'citizenCertificate'`, or null if `carrier` is neither. */
export function getCarrierType(carrier) {
  if (MOBILE_BARCODE_PATTERN.test(carrier)) return 'mobileBarcode';
  if (CITIZEN_CERTIFICATE_PATTERN.test(carrier)) return 'citizenCertificate';
  return null;
}

/** Whether the invoice has a paper proof (PrintMark Y) and not only a detail slip. */
export function hasProof({ buyerTaxId, carrier, donationCode }) {
  return Boolean(buyerTaxId) || (!carrier && !donationCode);
}

function createCodeSchema(isValid, errorCode) {
  return z.string(errorCode).overwrite(normalizeTypedCode).refine(isValid, errorCode);
}

export const taxIdSchema = createCodeSchema((code) => TAX_ID_PATTERN.test(code), 'TAX_ID_LENGTH');

export const carrierSchema = createCodeSchema(getCarrierType, 'CARRIER_INVALID');

export const donationCodeSchema = createCodeSchema(
  (code) => DONATION_CODE_PATTERN.test(code),
  'DONATION_CODE_INVALID',
);

export const buyerSchema = z
  .object({
    buyerTaxId: createOptionalSchema(taxIdSchema),
    carrier: createOptionalSchema(carrierSchema),
    donationCode: createOptionalSchema(donationCodeSchema),
  })
  .refine(({ carrier, donationCode }) => !(carrier && donationCode), {
    path: ['donationCode'],
    error: 'CARRIER_WITH_DONATION',
  })
  .refine(({ buyerTaxId, donationCode }) => !(buyerTaxId && donationCode), {
    path: ['donationCode'],
    error: 'TAX_ID_WITH_DONATION',
  })
  .refine(
    ({ buyerTaxId, carrier }) => !(buyerTaxId && getCarrierType(carrier) === 'citizenCertificate'),
    { path: ['carrier'], error: 'TAX_ID_WITH_CERTIFICATE' },
  );

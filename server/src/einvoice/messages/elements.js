import { createHash } from 'node:crypto';
import { formatTaipeiTime } from '@palmtill/domain';
import { createTextNode } from './xml.js';

const CONSUMER_IDENTIFIER = '0000000000';
const UNIT_PRICE_DECIMAL_COUNT = 7;

/** The InvoiceType of an e-invoice under the general tax rules. */
export const GENERAL_INVOICE_TYPE = '07';

export const TAX_TYPE_CODES = { taxable: 1, zero: 2, exempt: 3, mixed: 9 };

export function formatDate(date) {
  return formatTaipeiTime(date, 'yyyyMMdd');
}

export function formatTime(date) {
  return formatTaipeiTime(date, 'HH:mm:ss');
}

export function formatSequenceNumber(sequenceNumber) {
  return String(sequenceNumber).padStart(3, '0');
}

export function formatUnitPrice(amount, qty) {
  return String(Number((amount / qty).toFixed(UNIT_PRICE_DECIMAL_COUNT)));
}

export function buildSeller(store) {
  return {
    Identifier: store.taxId,
    Name: createTextNode(store.registeredName ?? store.name),
    Address: createTextNode(store.address),
    PersonInCharge: createTextNode(store.personInCharge),
    TelephoneNumber: createTextNode(store.telephone),
  };
}

export function getBuyerIdentifier(invoice) {
  return invoice.buyerTaxId ?? CONSUMER_IDENTIFIER;
}

/**
 * Returns four digits that are neither 0000 nor the random code. They derive from the invoice's
 * random id, so that every attempt and every allowance names the same buyer.
 */
function getConsumerName(invoice) {
  const candidate = (createHash('sha256').update(invoice.id).digest().readUInt32BE() % 9998) + 1;
  const number = candidate === Number(invoice.randomCode) ? 9999 : candidate;
  return String(number).padStart(4, '0');
}

export function buildBuyer(invoice) {
  return {
    Identifier: getBuyerIdentifier(invoice),
    Name: invoice.buyerTaxId ?? getConsumerName(invoice),
  };
}

import { buildInvoice, toPendingInvoice } from '@palmtill/domain';
import { interpretEscPos } from '../../../../dev/printer/interpretEscPos';
import { buildInvoiceLayout } from '../invoiceLayout';
import { renderEscPos } from '../renderEscPos';

export const QR_KEY = '6647A889B4B5912BECB5D01065CCD670';
export const STORE = { id: 'store-1', name: '街角商行', taxId: '12345675', taxType: 'taxable' };
export const TEA_LINE = { name: 'Tea', qty: 2, unitPrice: 50 };
export const THREE_LINES = [
  { name: '凍頂烏龍茶', qty: 2, unitPrice: 50 },
  { name: '鳳梨酥', qty: 3, unitPrice: 45 },
  { name: '帆布袋', qty: 1, unitPrice: 165 },
];

/** Builds AB00000001 for two Tea with a discount of 10, unless `cartOverrides` differ. */
export function buildTestInvoice(cartOverrides, store = STORE) {
  const cart = {
    id: 'invoice-1',
    lines: [TEA_LINE],
    discount: { type: 'amount', value: 10 },
    paymentMethod: 'cash',
    ...cartOverrides,
  };
  const context = {
    store,
    number: 'AB00000001',
    randomCode: '0042',
    issuedAt: '2027-01-08T06:05:22Z',
  };
  return toPendingInvoice(buildInvoice(cart, context));
}

export function buildTestLayout(cartOverrides, { store = STORE, isReprint = false } = {}) {
  const invoice = buildTestInvoice(cartOverrides, store);
  return buildInvoiceLayout(invoice, { store, qrKey: QR_KEY, isReprint });
}

export function printSlips(layout, charset = 'big5') {
  return interpretEscPos(renderEscPos(layout, charset), charset);
}

/** Returns the slip's lines of text with single spaces, without blank lines and dividers. */
export function readLines(slip) {
  return slip.lines
    .map(({ text }) => text.replace(/ +/g, ' ').trim())
    .filter((text) => !/^-*$/.test(text));
}

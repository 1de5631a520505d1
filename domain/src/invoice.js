import { getAllowanceTotal } from './allowance.js';
import { calculateTotals } from './totals.js';

export const PAYMENT_METHODS = ['cash', 'card', 'mobile', 'transfer'];

/** Returns the unit price that is stored for a line, rounded to whole NT$. */
export function calculateUnitPrice({ amount, qty }) {
  return Math.round(amount / qty);
}

/** False for an unlisted sale such as 100 for 3, whose rounded unit price must not be shown. */
export function hasExactUnitPrice({ amount, qty, unitPrice }) {
  return qty * unitPrice === amount;
}

function buildLine(cartLine, index) {
  const { name, qty } = cartLine;
  const amount = cartLine.amount ?? qty * cartLine.unitPrice;
  return {
    id: index + 1,
    productId: cartLine.productId ?? null,
    name,
    qty,
    unitPrice: calculateUnitPrice({ amount, qty }),
    amount,
    taxExempt: cartLine.taxExempt ?? false,
  };
}

/**
 * Builds the invoice that the phone queues and the server stores. Each cart line has a `unitPrice`
 * or an authoritative `amount`. `getInvoiceErrorCode` validates the result.
 */
export function buildInvoice(cart, context) {
  const { store, userId, shiftId, number, randomCode, issuedAt } = context;
  const { discount, paymentMethod } = cart;
  const lines = cart.lines.map(buildLine);
  const isZeroRated = store.taxType === 'zero';
  return {
    id: cart.id,
    storeId: store.id,
    userId,
    shiftId: shiftId ?? null,
    number,
    issuedAt: new Date(issuedAt).toISOString(),
    randomCode,
    taxType: store.taxType,
    customsClearanceMark: isZeroRated ? store.customsClearanceMark : null,
    zeroTaxRateReason: isZeroRated ? store.zeroTaxRateReason : null,
    lines,
    ...calculateTotals({ lines, discount, taxType: store.taxType }),
    discountPercent: discount?.type === 'percent' && discount.value ? discount.value : null,
    buyerTaxId: cart.buyerTaxId || null,
    carrier: cart.carrier || null,
    donationCode: cart.donationCode || null,
    paymentMethod,
    cashReceived: paymentMethod === 'cash' ? (cart.cashReceived ?? null) : null,
    orderNumber: cart.orderNumber ?? null,
  };
}

/** Completes a result of `buildInvoice` with the state of an invoice that was just issued. */
export function toPendingInvoice(newInvoice, overrides) {
  return {
    printCount: 0,
    status: 'issued',
    uploadState: 'pending',
    voidRecord: null,
    allowances: [],
    ...newInvoice,
    ...overrides,
  };
}

/** Reduces an invoice to the fields of a list row. */
export function toInvoiceSummary(invoice) {
  return {
    id: invoice.id,
    number: invoice.number,
    issuedAt: invoice.issuedAt,
    randomCode: invoice.randomCode,
    total: invoice.total,
    paymentMethod: invoice.paymentMethod,
    buyerTaxId: invoice.buyerTaxId,
    carrier: invoice.carrier,
    donationCode: invoice.donationCode,
    orderNumber: invoice.orderNumber,
    printCount: invoice.printCount,
    status: invoice.status,
    uploadState: invoice.uploadState,
    allowanceTotal: getAllowanceTotal(invoice),
  };
}

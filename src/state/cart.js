import {
  BUYER_FIELDS,
  getEnteredDiscount,
  hasExactUnitPrice,
  MAX_LINE_COUNT,
  MAX_LINE_QTY,
  sumBy,
} from '@palmtill/domain';

/**
 * Text fields hold what was typed; `evaluateCart` parses them. `buyerFields` names the buyer fields
 * that are switched on. A line keeps the name and price that its product had when it was added.
 * `shiftId`, if set, overrides this phone's open shift.
 */
export const EMPTY_CART = {
  id: null,
  lines: [],
  unlistedQty: '1',
  unlistedAmount: '',
  discountType: 'amount',
  discountValue: '',
  buyerFields: [],
  carrier: '',
  buyerTaxId: '',
  donationCode: '',
  paymentMethod: 'cash',
  cashReceived: '',
  note: '',
  shiftId: null,
};

export function isCartEmpty(cart) {
  return cart.lines.length === 0 && cart.unlistedAmount.trim() === '';
}

export function findProductLine(cart, productId) {
  return cart.lines.find((line) => line.productId === productId);
}

/** Returns the quantity in the cart by product ID. */
export function countProductUnits(cart) {
  const quantities = {};
  for (const { productId, qty } of cart.lines) {
    quantities[productId] = (quantities[productId] ?? 0) + qty;
  }
  return quantities;
}

/** Returns the code of the limit that one more unit of `product` would exceed, or null. */
export function getAddProductErrorCode(cart, product) {
  const line = findProductLine(cart, product.id);
  if (line) {
    return line.qty < MAX_LINE_QTY ? null : 'LINE_QTY_LIMIT';
  }
  return cart.lines.length < MAX_LINE_COUNT ? null : 'TOO_MANY_LINES';
}

export function addProduct(cart, { id, name, price, taxExempt }) {
  const line = findProductLine(cart, id);
  if (line) {
    return setLineQty(cart, line.id, line.qty + 1);
  }
  const newLine = { id, productId: id, name, qty: 1, unitPrice: price, taxExempt };
  return { ...cart, lines: [...cart.lines, newLine] };
}

/** Resets a cart whose items were all removed, so that the next buyer inherits none of its fields. */
export function resetAbandonedCart(cart) {
  return cart.id !== null && isCartEmpty(cart) ? EMPTY_CART : cart;
}

/** A `qty` of 0 removes the line. */
export function setLineQty(cart, lineId, qty) {
  const lines = cart.lines
    .map((line) => (line.id === lineId ? { ...line, qty } : line))
    .filter((line) => line.qty > 0);
  return resetAbandonedCart({ ...cart, lines });
}

/** A donation excludes the other buyer fields, and they exclude it. */
export function setBuyerFieldEnabled(cart, field, isEnabled) {
  const otherFields = cart.buyerFields.filter((name) => name !== field);
  if (!isEnabled) {
    return { ...cart, buyerFields: otherFields };
  }
  const compatibleFields = otherFields.filter((name) => ![name, field].includes('donationCode'));
  return { ...cart, buyerFields: [...compatibleFields, field] };
}

/** Returns a cart that reissues `invoice` at its original prices. */
export function createCartFromInvoice(invoice) {
  const discount = getEnteredDiscount(invoice);
  const buyerFields = BUYER_FIELDS.filter((field) => invoice[field]);
  const unlistedLines = invoice.lines.filter((line) => !hasExactUnitPrice(line));
  return {
    ...EMPTY_CART,
    lines: invoice.lines.filter(hasExactUnitPrice).map(({ amount, ...line }) => line),
    ...(unlistedLines.length > 0 && {
      unlistedQty: String(sumBy(unlistedLines, (line) => line.qty)),
      unlistedAmount: String(sumBy(unlistedLines, (line) => line.amount)),
    }),
    discountType: discount.type,
    discountValue: String(discount.value || ''),
    buyerFields,
    ...Object.fromEntries(buyerFields.map((field) => [field, invoice[field]])),
    paymentMethod: invoice.paymentMethod,
    // The payment never left the drawer from which the void was deducted.
    shiftId: invoice.voidRecord?.shiftId ?? null,
  };
}

import {
  buyerSchema,
  calculateTotals,
  discountPercentSchema,
  getTotalsErrorCode,
  lineQtySchema,
  MAX_LINE_COUNT,
  optionalAmountSchema,
  sumBy,
} from '@palmtill/domain';

function parseField(schema, text) {
  const { data, error } = schema.safeParse(text);
  return { value: data ?? null, errorCode: error?.issues[0].message };
}

function omitEmptyCodes(errorCodes) {
  return Object.fromEntries(Object.entries(errorCodes).filter(([, errorCode]) => errorCode));
}

function getLinesErrorCode(lines, subtotal) {
  return lines.length > MAX_LINE_COUNT
    ? 'TOO_MANY_LINES'
    : getTotalsErrorCode({ subtotal, discount: 0, total: subtotal });
}

/** Evaluates Step 1. `errorCodes` has an entry for each invalid field, and `lines` for the whole. */
export function evaluateCartLines(cart, unlistedLineName) {
  const qty = parseField(lineQtySchema, cart.unlistedQty);
  const amount = parseField(optionalAmountSchema, cart.unlistedAmount);
  const lines = cart.lines.map((line) => ({ ...line, amount: line.qty * line.unitPrice }));
  if (qty.value && amount.value) {
    lines.push({ name: unlistedLineName, qty: qty.value, amount: amount.value });
  }
  const subtotal = sumBy(lines, (line) => line.amount);
  const errorCodes = omitEmptyCodes({
    unlistedQty: amount.value && qty.errorCode,
    unlistedAmount: amount.errorCode,
    lines: getLinesErrorCode(lines, subtotal),
  });
  return {
    lines,
    subtotal,
    itemCount: sumBy(lines, (line) => line.qty),
    errorCodes,
    isValid: Object.keys(errorCodes).length === 0,
  };
}

function evaluateDiscount(cart, lines, taxType) {
  const schema = cart.discountType === 'percent' ? discountPercentSchema : optionalAmountSchema;
  const { value, errorCode } = parseField(schema, cart.discountValue);
  const discount = { type: cart.discountType, value: value ?? 0 };
  const totals = calculateTotals({ lines, discount, taxType });
  const totalsErrorCode = getTotalsErrorCode(totals);
  return {
    discount,
    // An excessive discount is left out, so that no negative total is displayed.
    totals: totalsErrorCode ? calculateTotals({ lines, taxType }) : totals,
    errorCode: errorCode ?? totalsErrorCode,
  };
}

function evaluateBuyer(cart) {
  const input = Object.fromEntries(cart.buyerFields.map((field) => [field, cart[field]]));
  const { data: buyer, error } = buyerSchema.safeParse(input);
  const issues = error?.issues ?? [];
  return {
    buyer,
    errorCodes: Object.fromEntries(issues.map(({ path, message }) => [path[0], message])),
  };
}

function evaluateCash(cart, total) {
  const cash = parseField(
    optionalAmountSchema,
    cart.paymentMethod === 'cash' ? cart.cashReceived : '',
  );
  return cash.value !== null && cash.value < total
    ? { value: null, errorCode: 'CASH_BELOW_TOTAL' }
    : cash;
}

/** Evaluates every step. When `isValid`, `sale` is the input of `issueInvoice`. */
export function evaluateCart(cart, { taxType, unlistedLineName }) {
  const {
    lines,
    itemCount,
    errorCodes: lineErrorCodes,
  } = evaluateCartLines(cart, unlistedLineName);
  const { discount, totals, errorCode: discountErrorCode } = evaluateDiscount(cart, lines, taxType);
  const { buyer, errorCodes: buyerErrorCodes } = evaluateBuyer(cart);
  const cash = evaluateCash(cart, totals.total);
  const errorCodes = omitEmptyCodes({
    ...lineErrorCodes,
    discountValue: discountErrorCode,
    ...buyerErrorCodes,
    cashReceived: cash.errorCode,
  });
  const { id, shiftId, paymentMethod } = cart;
  const payment = { paymentMethod, cashReceived: cash.value };
  return {
    sale: { id, shiftId, lines, discount, taxType, ...buyer, ...payment },
    totals,
    itemCount,
    errorCodes,
    isValid: Object.keys(errorCodes).length === 0,
  };
}

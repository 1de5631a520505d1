import {
  MAX_LINE_COUNT,
  buyerSchema,
  getTotalsErrorCode,
  getVoidDeadline,
  hasValidTaxIdChecksum,
  sumBy,
} from '@palmtill/domain';

const CAUSE_CODES_BY_STATE = {
  cancelled: 'ORDER_CANCELLED',
  unpaid: 'ORDER_UNPAID',
  returned: 'ORDER_RETURNED',
  partlyReturned: 'ORDER_PARTLY_RETURNED',
  returnRequested: 'ORDER_RETURN_REQUESTED',
};
const INVOICEABLE_STATES = ['paid', 'partlyReturned'];
const VOIDABLE_STATES = ['cancelled', 'returned'];

/** Returns the terms of the order's amount. `shipping` is 0 unless the seller collects it. */
export function calculateOrderAmounts(order, collectsShipping) {
  const itemsTotal = sumBy(order.items, (item) => item.qty * item.unitPrice);
  const shipping = collectsShipping ? order.shipping : 0;
  const { discount } = order;
  return { itemsTotal, discount, shipping, total: itemsTotal - discount + shipping };
}

function findSkipCause({ state, isSuperseded }) {
  if (!INVOICEABLE_STATES.includes(state)) return { code: CAUSE_CODES_BY_STATE[state] };
  return isSuperseded ? { code: 'ORDER_SUPERSEDED' } : null;
}

function findAmountsFault({ items, rowNumber }, { itemsTotal, discount, shipping, total }) {
  const lineCount = items.length + (shipping > 0 ? 1 : 0);
  if (lineCount > MAX_LINE_COUNT) return { code: 'TOO_MANY_LINES', rowNumber };
  const code = getTotalsErrorCode({ subtotal: itemsTotal + shipping, discount, total });
  return code && { code, rowNumber };
}

function findBuyerFault({ buyer, isBuyerConfirmed }) {
  const issue = buyerSchema.safeParse(buyer).error?.issues[0];
  if (issue) {
    const [field] = issue.path;
    return { code: issue.message, field, text: buyer[field] };
  }
  const { buyerTaxId } = buyer;
  if (!buyerTaxId || isBuyerConfirmed || hasValidTaxIdChecksum(buyerTaxId)) return null;
  return { code: 'ORDER_TAX_ID_MISTYPED', field: 'buyerTaxId', text: buyerTaxId };
}

/**
 * Returns `{ status: 'ready' | 'skipped' | 'faulty', cause? }` for an order without an invoice.
 * A fault that needs no change of the file also has the `correction` 'buyer'.
 */
export function classifyNewOrder(order, amounts) {
  const skipCause = findSkipCause(order);
  if (skipCause) return { status: 'skipped', cause: skipCause };
  if (order.fault) return { status: 'faulty', cause: order.fault };
  if (amounts.total === 0) return { status: 'skipped', cause: { code: 'ORDER_TOTAL_ZERO' } };
  const amountsFault = findAmountsFault(order, amounts);
  if (amountsFault) return { status: 'faulty', cause: amountsFault };
  const buyerFault = findBuyerFault(order);
  if (buyerFault) return { status: 'faulty', cause: buyerFault, correction: 'buyer' };
  return { status: 'ready' };
}

function needsCorrection({ state, items }, amounts, invoice) {
  if (state === 'paid' || state === 'unpaid') return false;
  const unrefundedAmount = invoice.total - invoice.allowanceTotal;
  if (state === 'cancelled') return unrefundedAmount > 0;
  if (state === 'returnRequested') return invoice.allowanceTotal === 0;
  // An allowance rounds each line's share of the discount, so it can differ by 1 per line.
  return unrefundedAmount > amounts.total + items.length;
}

/**
 * Returns the status 'invoiced', or 'needsCorrection' with its `cause` and `correction`. An order
 * whose invoice is voided is 'voided' if it could be invoiced again, and otherwise 'skipped'.
 */
export function classifyInvoicedOrder(order, amounts, invoice, now) {
  if (invoice.status === 'voided') {
    const cause = findSkipCause(order);
    return cause ? { status: 'skipped', cause } : { status: 'voided' };
  }
  if (!needsCorrection(order, amounts, invoice)) return { status: 'invoiced' };
  const canVoid =
    VOIDABLE_STATES.includes(order.state) &&
    invoice.allowanceTotal === 0 &&
    now < getVoidDeadline(invoice.issuedAt);
  return {
    status: 'needsCorrection',
    cause: { code: CAUSE_CODES_BY_STATE[order.state] },
    correction: canVoid ? 'void' : 'allowance',
  };
}

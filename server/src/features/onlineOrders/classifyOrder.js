import { MAX_LINE_COUNT, getTotalsErrorCode, getVoidDeadline, sumBy } from '@palmtill/domain';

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

function getAmountsErrorCode(order, { itemsTotal, discount, shipping, total }) {
  if (order.items.length + (shipping > 0 ? 1 : 0) > MAX_LINE_COUNT) return 'TOO_MANY_LINES';
  return getTotalsErrorCode({ subtotal: itemsTotal + shipping, discount, total });
}

/** Returns `{ status: 'ready' | 'skipped' | 'faulty', cause? }` for an order without an invoice. */
export function classifyNewOrder(order, amounts) {
  if (!INVOICEABLE_STATES.includes(order.state)) {
    return { status: 'skipped', cause: { code: CAUSE_CODES_BY_STATE[order.state] } };
  }
  if (order.fault) return { status: 'faulty', cause: order.fault };
  if (amounts.total === 0) return { status: 'skipped', cause: { code: 'ORDER_TOTAL_ZERO' } };
  const code = getAmountsErrorCode(order, amounts);
  return code
    ? { status: 'faulty', cause: { code, rowNumber: order.rowNumber } }
    : { status: 'ready' };
}

function needsCorrection({ state, items }, amounts, invoice) {
  if (invoice.status === 'voided' || state === 'paid' || state === 'unpaid') return false;
  const unrefundedAmount = invoice.total - invoice.allowanceTotal;
  if (state === 'cancelled') return unrefundedAmount > 0;
  if (state === 'returnRequested') return invoice.allowanceTotal === 0;
  // An allowance rounds each line's share of the discount, so it can differ by 1 per line.
  return unrefundedAmount > amounts.total + items.length;
}

/** Returns `{ status: 'invoiced' }`, or `'needsCorrection'` with its `cause` and `correction`. */
export function classifyInvoicedOrder(order, amounts, invoice, now) {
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

import { hasProof } from '@palmtill/domain';

const STATUSES = ['ready', 'needsCorrection', 'faulty', 'voided', 'skipped', 'invoiced'];

/** Groups `orders` by status, in display order. */
export function groupOrdersByStatus(orders) {
  return Object.fromEntries(
    STATUSES.map((status) => [status, orders.filter((order) => order.status === status)]),
  );
}

/** Returns the distinct items of the ready orders that have no product, or one by a link. */
export function listLinkableItems(orders) {
  const items = groupOrdersByStatus(orders)
    .ready.flatMap((order) => order.items)
    .filter((item) => item.isLinked || item.productName === null);
  return [...new Map(items.map((item) => [item.itemKey, item])).values()];
}

/** Returns the invoices of `orders` that have a proof, except those that are to be voided. */
export function listPrintableInvoices(orders) {
  return orders
    .filter(({ invoice, correction }) => invoice?.status === 'issued' && correction !== 'void')
    .map((order) => order.invoice)
    .filter(hasProof);
}

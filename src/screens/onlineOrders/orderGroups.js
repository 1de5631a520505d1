import { hasProof } from '@palmtill/domain';

const STATUSES = ['ready', 'needsCorrection', 'faulty', 'skipped', 'invoiced'];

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

/** Whether an order's `invoice`, which can be null, has a proof to print. */
export function isPrintableInvoice(invoice) {
  return invoice?.status === 'issued' && hasProof(invoice);
}

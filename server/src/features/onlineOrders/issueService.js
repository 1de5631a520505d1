import { randomUUID } from 'node:crypto';
import { getPeriod } from '@palmtill/domain';
import { withTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors/ApiError.js';
import { issueSales } from '../invoices/serverIssuing.js';
import { countUnreservedNumbers } from '../numbers/issuing.js';
import { findStore } from '../stores/queries.js';
import { calculateOrderAmounts, classifyNewOrder } from './classifyOrder.js';
import { requireImport } from './importService.js';
import { loadItemMatcher } from './linkService.js';
import { insertOrderInvoices, listUninvoicedOrders, lockOrderIssuing } from './orderQueries.js';

// Bounds the time for which a request locks products that checkout also sells.
const BATCH_ORDER_COUNT = 200;
const SHIPPING_LINE_NAME = '運費';

function buildCartLine(item, matchItem) {
  const { name, product } = matchItem(item);
  return {
    productId: product?.id,
    name: product?.name ?? name,
    qty: item.qty,
    unitPrice: item.unitPrice,
    taxExempt: product?.taxExempt,
  };
}

function buildCart(order, { collectsShipping, matchItem }) {
  const { orderNumber } = order;
  const amounts = calculateOrderAmounts(order, collectsShipping);
  if (classifyNewOrder(order, amounts).status !== 'ready') {
    throw new ApiError('ORDER_NOT_READY', { orderNumber });
  }
  const lines = order.items.map((item) => buildCartLine(item, matchItem));
  if (amounts.shipping > 0) {
    lines.push({ name: SHIPPING_LINE_NAME, qty: 1, unitPrice: amounts.shipping });
  }
  const discount = { type: 'amount', value: amounts.discount };
  return {
    id: randomUUID(),
    orderNumber,
    lines,
    discount,
    paymentMethod: 'transfer',
    ...order.buyer,
  };
}

async function assertEnoughNumbers(db, storeId, period, requiredCount) {
  const availableCount = await countUnreservedNumbers(db, storeId, period);
  if (availableCount < requiredCount) {
    throw new ApiError('NOT_ENOUGH_NUMBERS', { requiredCount, availableCount });
  }
}

/**
 * Issues the next batch of the orders in `orderKeys` that have no invoice, in one transaction. The
 * client repeats the request until `remainingCount` is 0.
 */
export function issueOrderBatch({ pool, clock }, actor, { importId, orderKeys, collectsShipping }) {
  const { storeId, userId } = actor;
  return withTransaction(pool, async (db) => {
    await lockOrderIssuing(db, storeId);
    await requireImport(db, storeId, importId);
    const selection = { importId, orderKeys, limit: BATCH_ORDER_COUNT };
    const { orders, totalCount } = await listUninvoicedOrders(db, storeId, selection);
    if (totalCount === 0) return { remainingCount: 0 };

    const now = clock.now();
    await assertEnoughNumbers(db, storeId, getPeriod(now), totalCount);
    const store = await findStore(db, storeId);
    const matchItem = await loadItemMatcher(db, storeId);
    const carts = orders.map((order) => buildCart(order, { collectsShipping, matchItem }));
    const sales = carts.map((cart) => ({ cart, issuedAt: now, userId }));
    const invoices = await issueSales(db, actor, { store, sales, now });
    await insertOrderInvoices(db, storeId, orders, invoices);
    return { remainingCount: totalCount - orders.length };
  });
}

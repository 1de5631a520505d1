import { getPeriod } from '@palmtill/domain';
import { withTransaction } from '../../db/transaction.js';
import { issueSales } from '../invoices/serverIssuing.js';
import { holdNumbers } from '../numbers/issuing.js';
import { findStore } from '../stores/queries.js';
import { buildCart } from './buildCart.js';
import { requireImport } from './importService.js';
import { loadItemMatcher } from './linkService.js';
import { insertOrderInvoices, listUninvoicedOrders, lockOrderIssuing } from './orderQueries.js';

// Bounds the time for which a request locks products that checkout also sells.
const BATCH_ORDER_COUNT = 200;

/**
 * Issues the next batch of the orders in `orderKeys` that have no invoice, in one transaction. The
 * client repeats the request until `remainingCount` is 0. Between requests, no phone can reserve
 * the numbers that the remaining orders need.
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
    const period = getPeriod(now);
    await holdNumbers(db, { storeId, period, count: totalCount, now });
    const store = await findStore(db, storeId);
    const matchItem = await loadItemMatcher(db, storeId);
    const carts = orders.map((order) => buildCart(order, { collectsShipping, matchItem }));
    const sales = carts.map((cart) => ({ cart, issuedAt: now, userId }));
    const invoices = await issueSales(db, actor, { store, sales, now });
    await insertOrderInvoices(db, storeId, {
      orders,
      invoices,
      includesShipping: collectsShipping,
    });

    const remainingCount = totalCount - orders.length;
    await holdNumbers(db, { storeId, period, count: remainingCount, now });
    return { remainingCount };
  });
}

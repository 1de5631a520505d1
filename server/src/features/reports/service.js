import { getPreviousRange, groupSales, sumBy } from '@palmtill/domain';
import { withSnapshot } from '../../db/snapshot.js';
import { listUserStores } from '../stores/queries.js';
import {
  findInvoicePresence,
  listDailyTotals,
  listHourlyTotals,
  listLowStockProducts,
  listTopProducts,
  sumSales,
} from './queries.js';

const TOTAL_FIELDS = [
  'salesTotal',
  'taxTotal',
  'invoiceCount',
  'voidTotal',
  'voidCount',
  'allowanceTotal',
  'allowanceTaxTotal',
  'allowanceCount',
  'grossProfit',
  'uncostedSalesTotal',
];

/** Adds up rows of `listDailyTotals`. */
export function sumTotals(dailyTotals) {
  return Object.fromEntries(
    TOTAL_FIELDS.map((field) => [field, sumBy(dailyTotals, (row) => row[field])]),
  );
}

/** Lists the stores that `scope` covers. A store where the user is a cashier is never covered. */
export async function listReportStores(db, actor, scope) {
  const stores = await listUserStores(db, actor.userId);
  return stores.filter(
    (store) => store.role === 'owner' && (scope === 'all' || store.id === actor.storeId),
  );
}

export function getSalesSummary({ pool, clock }, actor, { from, to, queuedInvoiceIds = [] }) {
  const filter = { storeIds: [actor.storeId], from, to };

  // The phone adds the queued invoices that are not counted, so both must describe one moment.
  return withSnapshot(pool, async (db) => ({
    days: groupSales(await listDailyTotals(db, filter), 'day'),
    hours: groupSales(await listHourlyTotals(db, filter), 'hour'),
    previousSalesTotal: await sumSales(db, { ...filter, ...getPreviousRange(filter, clock.now()) }),
    ...(await findInvoicePresence(db, actor.storeId, queuedInvoiceIds)),
  }));
}

async function buildReport(db, stores, { from, to }, now) {
  const filter = { storeIds: stores.map((store) => store.id), from, to };
  const dailyTotals = await listDailyTotals(db, filter);
  const hourlyTotals = await listHourlyTotals(db, filter);
  const lowStockRows = await listLowStockProducts(db, filter.storeIds);
  const storeSales = groupSales(dailyTotals, 'storeId');

  return {
    totals: sumTotals(dailyTotals),
    previousSalesTotal: await sumSales(db, { ...filter, ...getPreviousRange(filter, now) }),
    days: groupSales(dailyTotals, 'day'),
    hours: groupSales(hourlyTotals, 'hour'),
    paymentMethods: groupSales(hourlyTotals, 'paymentMethod'),
    stores: stores.map(({ id, name }) => ({
      storeId: id,
      name,
      salesTotal: storeSales.find((sales) => sales.storeId === id)?.salesTotal ?? 0,
    })),
    topProducts: await listTopProducts(db, filter),
    lowStockProducts: lowStockRows.map(({ id, name, storeName, stock }) => ({
      id,
      name,
      storeName,
      stock,
    })),
    lowStockCount: lowStockRows[0]?.totalCount ?? 0,
  };
}

export function getReport({ pool, clock }, actor, query) {
  return withSnapshot(pool, async (db) =>
    buildReport(db, await listReportStores(db, actor, query.scope), query, clock.now()),
  );
}

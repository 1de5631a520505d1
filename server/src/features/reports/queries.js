import { queryRow, queryRows } from '../../db/query.js';

const TOP_PRODUCT_COUNT = 10;
const MAX_LOW_STOCK_PRODUCT_COUNT = 50;

// A day of one store and a year of ten stores need different plans.
const UNPREPARED = { prepare: false };

/** Sums the sales by store and day. The result has at most 3,660 rows. */
export function listDailyTotals(db, { storeIds, from, to }) {
  return queryRows(
    db,
    `SELECT store_id, day,
       sum(sales_total) AS sales_total, sum(tax_total) AS tax_total,
       sum(invoice_count) AS invoice_count,
       sum(void_total) AS void_total, sum(void_count) AS void_count,
       sum(allowance_total) AS allowance_total, sum(allowance_tax_total) AS allowance_tax_total,
       sum(allowance_count) AS allowance_count,
       sum(gross_profit) AS gross_profit, sum(uncosted_sales_total) AS uncosted_sales_total
     FROM hourly_sales
     WHERE store_id = ANY ($1) AND day BETWEEN $2 AND $3
     GROUP BY store_id, day
     ORDER BY day`,
    [storeIds, from, to],
    UNPREPARED,
  );
}

/** Sums the sales by hour of the day and payment method. */
export function listHourlyTotals(db, { storeIds, from, to }) {
  return queryRows(
    db,
    `SELECT hour, payment_method,
       sum(sales_total) AS sales_total, sum(invoice_count) AS invoice_count
     FROM hourly_sales
     WHERE store_id = ANY ($1) AND day BETWEEN $2 AND $3
     GROUP BY hour, payment_method`,
    [storeIds, from, to],
    UNPREPARED,
  );
}

/** Sums the sales from the start of day `from` through hour `lastHour` of day `to`. */
export async function sumSales(db, { storeIds, from, to, lastHour }) {
  const row = await queryRow(
    db,
    `SELECT coalesce(sum(sales_total), 0) AS sales_total
     FROM hourly_sales
     WHERE store_id = ANY ($1) AND day BETWEEN $2 AND $3 AND (day < $3 OR hour <= $4)`,
    [storeIds, from, to, lastHour],
    UNPREPARED,
  );
  return row.salesTotal;
}

/** Returns which of `invoiceIds` the store has, and whether it has any invoice. */
export function findInvoicePresence(db, storeId, invoiceIds) {
  return queryRow(
    db,
    `SELECT
       ARRAY(SELECT id FROM invoices WHERE store_id = $1 AND id = ANY ($2)) AS counted_invoice_ids,
       EXISTS (SELECT FROM hourly_sales WHERE store_id = $1) AS has_invoices`,
    [storeId, invoiceIds],
    UNPREPARED,
  );
}

export function listTopProducts(db, { storeIds, from, to }) {
  return queryRows(
    db,
    `WITH product_sales AS (
       SELECT product_id, sum(qty) AS qty, sum(sales_total) AS sales_total
       FROM daily_product_sales
       WHERE store_id = ANY ($1) AND day BETWEEN $2 AND $3
       GROUP BY product_id
     )
     SELECT chain_product_id, min(name) AS name, sum(qty) AS qty, sum(sales_total) AS sales_total
     FROM product_sales JOIN products ON products.id = product_id
     WHERE qty > 0
     GROUP BY chain_product_id
     ORDER BY sales_total DESC, name
     LIMIT $4`,
    [storeIds, from, to, TOP_PRODUCT_COUNT],
    UNPREPARED,
  );
}

/** Lists the products with the least stock. Each row carries the count before the limit. */
export function listLowStockProducts(db, storeIds) {
  return queryRows(
    db,
    `SELECT products.id, products.name, stores.name AS store_name, stock,
       count(*) OVER () AS total_count
     FROM products JOIN stores ON stores.id = store_id
     WHERE store_id = ANY ($1) AND active AND track_stock AND stock <= low_stock_threshold
     ORDER BY stock, products.name, products.id
     LIMIT $2`,
    [storeIds, MAX_LOW_STOCK_PRODUCT_COUNT],
  );
}

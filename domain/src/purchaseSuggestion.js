export const RECENT_SALES_DAYS = 28;
const RESTOCK_COVERAGE_DAYS = 14;

/**
 * The quantity that keeps a product above `lowStockThreshold` for `RESTOCK_COVERAGE_DAYS`, given
 * that `soldQty` units were sold in the last `RECENT_SALES_DAYS`. Negative `stock` counts as 0.
 */
export function suggestPurchaseQty({ stock, soldQty }, lowStockThreshold) {
  const forecastQty = Math.ceil((Math.max(soldQty, 0) * RESTOCK_COVERAGE_DAYS) / RECENT_SALES_DAYS);
  return forecastQty + lowStockThreshold + 1 - Math.max(stock, 0);
}

import { createInvoicesApi } from './invoicesApi';
import { createNumbersApi } from './numbersApi';
import { createPurchasesApi } from './purchasesApi';
import { createReportsApi } from './reportsApi';
import { createStockCountsApi } from './stockCountsApi';
import { createStockMovesApi } from './stockMovesApi';
import { createStockTransfersApi } from './stockTransfersApi';
import { createSuppliersApi } from './suppliersApi';

/** Binds every resource's API module to `client`. */
export function createApi(client) {
  return {
    invoices: createInvoicesApi(client),
    numbers: createNumbersApi(client),
    purchases: createPurchasesApi(client),
    reports: createReportsApi(client),
    stockCounts: createStockCountsApi(client),
    stockMoves: createStockMovesApi(client),
    stockTransfers: createStockTransfersApi(client),
    suppliers: createSuppliersApi(client),
  };
}

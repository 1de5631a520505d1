import { createCategoriesApi } from './categoriesApi';
import { createInvoicesApi } from './invoicesApi';
import { createNumbersApi } from './numbersApi';
import { createProductFilesApi } from './productFilesApi';
import { createProductsApi } from './productsApi';
import { createPurchasesApi } from './purchasesApi';
import { createReportsApi } from './reportsApi';
import { createStockCountsApi } from './stockCountsApi';
import { createStockMovesApi } from './stockMovesApi';
import { createStockTransfersApi } from './stockTransfersApi';
import { createSuppliersApi } from './suppliersApi';

/** Binds every resource's API module to `client`. */
export function createApi(client) {
  return {
    categories: createCategoriesApi(client),
    invoices: createInvoicesApi(client),
    numbers: createNumbersApi(client),
    productFiles: createProductFilesApi(client),
    products: createProductsApi(client),
    purchases: createPurchasesApi(client),
    reports: createReportsApi(client),
    stockCounts: createStockCountsApi(client),
    stockMoves: createStockMovesApi(client),
    stockTransfers: createStockTransfersApi(client),
    suppliers: createSuppliersApi(client),
  };
}

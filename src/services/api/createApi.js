import { createAuthApi } from './authApi';
import { createCategoriesApi } from './categoriesApi';
import { createDevicesApi } from './devicesApi';
import { createInvoicesApi } from './invoicesApi';
import { createNumbersApi } from './numbersApi';
import { createOnlineOrdersApi } from './onlineOrdersApi';
import { createProductFilesApi } from './productFilesApi';
import { createProductsApi } from './productsApi';
import { createPurchasesApi } from './purchasesApi';
import { createRangeImportsApi } from './rangeImportsApi';
import { createReportsApi } from './reportsApi';
import { createShiftsApi } from './shiftsApi';
import { createStaffApi } from './staffApi';
import { createStockCountsApi } from './stockCountsApi';
import { createStockMovesApi } from './stockMovesApi';
import { createStockTransfersApi } from './stockTransfersApi';
import { createStoresApi } from './storesApi';
import { createSuppliersApi } from './suppliersApi';
import { createUploadsApi } from './uploadsApi';

/** Binds every resource's API module to `client`. */
export function createApi(client) {
  return {
    auth: createAuthApi(client),
    categories: createCategoriesApi(client),
    devices: createDevicesApi(client),
    invoices: createInvoicesApi(client),
    numbers: createNumbersApi(client),
    onlineOrders: createOnlineOrdersApi(client),
    productFiles: createProductFilesApi(client),
    products: createProductsApi(client),
    purchases: createPurchasesApi(client),
    rangeImports: createRangeImportsApi(client),
    reports: createReportsApi(client),
    shifts: createShiftsApi(client),
    staff: createStaffApi(client),
    stockCounts: createStockCountsApi(client),
    stockMoves: createStockMovesApi(client),
    stockTransfers: createStockTransfersApi(client),
    stores: createStoresApi(client),
    suppliers: createSuppliersApi(client),
    uploads: createUploadsApi(client),
  };
}

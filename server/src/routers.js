import { createAllowancesRouter } from './features/allowances/routes.js';
import { createPublicAuthRouter, createAuthRouter } from './features/auth/routes.js';
import { createCategoriesRouter } from './features/categories/routes.js';
import { createDevicesRouter } from './features/devices/routes.js';
import { createPublicHealthRouter } from './features/health/routes.js';
import { createPublicInvitesRouter, createInvitesRouter } from './features/invites/routes.js';
import { createInvoicesRouter } from './features/invoices/routes.js';
import { createNumbersRouter } from './features/numbers/routes.js';
import { createOnlineOrdersRouter } from './features/onlineOrders/routes.js';
import { createProductFilesRouter } from './features/productFiles/routes.js';
import { createProductPhotosRouter } from './features/productPhotos/routes.js';
import { createProductsRouter } from './features/products/routes.js';
import { createPurchasesRouter } from './features/purchases/routes.js';
import { createRangeImportsRouter } from './features/rangeImports/routes.js';
import { createReportsRouter } from './features/reports/routes.js';
import { createShiftsRouter } from './features/shifts/routes.js';
import { createStaffRouter } from './features/staff/routes.js';
import { createStockRouter } from './features/stock/routes.js';
import { createStockCountsRouter } from './features/stockCounts/routes.js';
import { createStockTransfersRouter } from './features/stockTransfers/routes.js';
import { createStoresRouter } from './features/stores/routes.js';
import { createSuppliersRouter } from './features/suppliers/routes.js';
import { createUnusedNumbersRouter } from './features/unusedNumbers/routes.js';
import { createUploadsRouter } from './features/uploads/routes.js';
import { createVoidsRouter } from './features/voids/routes.js';

/** Routers that are mounted before authentication. */
export const publicRouterFactories = [
  createPublicAuthRouter,
  createPublicHealthRouter,
  createPublicInvitesRouter,
];

/** Routers that require a session. */
export const routerFactories = [
  createAllowancesRouter,
  createAuthRouter,
  createCategoriesRouter,
  createDevicesRouter,
  createInvitesRouter,
  createInvoicesRouter,
  createNumbersRouter,
  createOnlineOrdersRouter,
  createProductFilesRouter,
  createProductPhotosRouter,
  createProductsRouter,
  createPurchasesRouter,
  createRangeImportsRouter,
  createReportsRouter,
  createShiftsRouter,
  createStaffRouter,
  createStockRouter,
  createStockCountsRouter,
  createStockTransfersRouter,
  createStoresRouter,
  createSuppliersRouter,
  createUnusedNumbersRouter,
  createUploadsRouter,
  createVoidsRouter,
];

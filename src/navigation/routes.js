import { authRoutes } from '../screens/auth/routes';
import { checkoutRoutes } from '../screens/checkout/routes';
import { einvoiceRoutes } from '../screens/einvoice/routes';
import { homeRoutes } from '../screens/home/routes';
import { invoiceRoutes } from '../screens/invoices/routes';
import { onlineOrdersRoutes } from '../screens/onlineOrders/routes';
import { printerRoutes } from '../screens/printer/routes';
import { productsRoutes } from '../screens/products/routes';
import { purchasesRoutes } from '../screens/purchases/routes';
import { reportRoutes } from '../screens/reports/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { shiftRoutes } from '../screens/shifts/routes';
import { staffRoutes } from '../screens/staff/routes';
import { stockRoutes } from '../screens/stock/routes';
import { stockCountsRoutes } from '../screens/stockCounts/routes';
import { stockTransfersRoutes } from '../screens/stockTransfers/routes';
import { storeRoutes } from '../screens/stores/routes';

/** Every screen, as `{ name, component, access, path? }`. `path` is its deep link. */
export const routes = [
  ...authRoutes,
  ...checkoutRoutes,
  ...einvoiceRoutes,
  ...homeRoutes,
  ...invoiceRoutes,
  ...onlineOrdersRoutes,
  ...printerRoutes,
  ...productsRoutes,
  ...purchasesRoutes,
  ...reportRoutes,
  ...settingsRoutes,
  ...shiftRoutes,
  ...staffRoutes,
  ...stockRoutes,
  ...stockCountsRoutes,
  ...stockTransfersRoutes,
  ...storeRoutes,
];

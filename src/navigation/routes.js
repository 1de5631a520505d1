import { authRoutes } from '../screens/auth/routes';
import { invoiceRoutes } from '../screens/invoices/routes';
import { printerRoutes } from '../screens/printer/routes';
import { reportRoutes } from '../screens/reports/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { staffRoutes } from '../screens/staff/routes';
import { storeRoutes } from '../screens/stores/routes';

/** Every screen, as `{ name, component, access, path? }`. `path` is its deep link. */
export const routes = [
  ...authRoutes,
  ...invoiceRoutes,
  ...printerRoutes,
  ...reportRoutes,
  ...settingsRoutes,
  ...staffRoutes,
  ...storeRoutes,
];

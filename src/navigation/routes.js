import { invoiceRoutes } from '../screens/invoices/routes';
import { printerRoutes } from '../screens/printer/routes';
import { reportRoutes } from '../screens/reports/routes';

/** Every screen, as `{ name, component, access, path? }`. `path` is its deep link. */
export const routes = [...invoiceRoutes, ...printerRoutes, ...reportRoutes];

import { invoiceRoutes } from '../screens/invoices/routes';
import { reportRoutes } from '../screens/reports/routes';

/** Every screen, as `{ name, component, access, path? }`. `path` is its deep link. */
export const routes = [...invoiceRoutes, ...reportRoutes];

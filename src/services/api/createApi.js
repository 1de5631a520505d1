import { createInvoicesApi } from './invoicesApi';
import { createReportsApi } from './reportsApi';

/** Binds every resource's API module to `client`. */
export function createApi(client) {
  return {
    invoices: createInvoicesApi(client),
    reports: createReportsApi(client),
  };
}

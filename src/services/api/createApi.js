import { createInvoicesApi } from './invoicesApi';

/** Binds every resource's API module to `client`. */
export function createApi(client) {
  return {
    invoices: createInvoicesApi(client),
  };
}

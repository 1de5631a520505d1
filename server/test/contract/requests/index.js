import { buildAccountRequests } from './accounts.js';
import { buildCatalogRequests } from './catalog.js';
import { buildEInvoiceRequests } from './einvoice.js';
import { buildSalesRequests } from './sales.js';
import { buildStockRequests } from './stock.js';

// Each returns `{ [access]: { [operationId]: request } }`. `access` names the least privileged
// caller that the operation admits.
const REQUEST_BUILDERS = [
  buildAccountRequests,
  buildCatalogRequests,
  buildEInvoiceRequests,
  buildSalesRequests,
  buildStockRequests,
];

/**
 * Returns the operation's `access` and a `request` that succeeds for the owner of `fixture`, as
 * `{ id?, query?, body?, file? }`. `id` is the path parameter.
 */
export function getExpectation({ operationId }, fixture) {
  const groups = REQUEST_BUILDERS.flatMap((buildRequests) =>
    Object.entries(buildRequests(fixture)),
  );
  const [access, requests] = groups.find(([, group]) => operationId in group) ?? [];
  if (!access) throw new Error(`Operation ${operationId} is missing from test/contract/requests`);
  return { access, request: requests[operationId] };
}

import { buyerSchema } from '@palmtill/domain';
import { withTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors/ApiError.js';
import { parseInput } from '../../http/parseInput.js';
import { findInvoices } from '../invoices/queries.js';
import { requireImport } from './importService.js';
import {
  deleteOrderInvoice,
  findOrder,
  lockOrderIssuing,
  upsertOrderBuyer,
} from './orderQueries.js';

/** Replaces the buyer fields of an order without an invoice. This also confirms its tax ID. */
export function setOrderBuyer({ pool }, { storeId }, { importId, orderKey, ...buyerFields }) {
  const buyer = parseInput(buyerSchema, buyerFields);
  return withTransaction(pool, async (db) => {
    await lockOrderIssuing(db, storeId);
    await requireImport(db, storeId, importId);
    const order = await findOrder(db, storeId, { importId, orderKey });
    if (!order) throw new ApiError('NOT_FOUND');
    if (order.invoiceId) throw new ApiError('ORDER_ALREADY_INVOICED');
    await upsertOrderBuyer(db, storeId, { orderKey, replacedBuyer: order.fileBuyer, buyer });
  });
}

/** Detaches a voided invoice from its order, which can then be invoiced again. */
export async function detachOrderInvoice({ pool }, { storeId }, invoiceId) {
  const [invoice] = await findInvoices(pool, storeId, [invoiceId]);
  if (!invoice) throw new ApiError('INVOICE_NOT_FOUND');
  if (invoice.orderNumber && invoice.status === 'issued') {
    throw new ApiError('ORDER_ALREADY_INVOICED');
  }
  await deleteOrderInvoice(pool, invoiceId);
}

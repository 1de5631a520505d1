import { getPeriod } from '@palmtill/domain';
import { ApiError } from '../../errors/ApiError.js';
import { findInvoices } from '../invoices/queries.js';
import { countUnreservedNumbers } from '../numbers/issuing.js';
import { findStore } from '../stores/queries.js';
import { calculateOrderAmounts, classifyInvoicedOrder, classifyNewOrder } from './classifyOrder.js';
import { deleteOldImports, findImport, insertImport, listImports } from './importQueries.js';
import { loadItemMatcher } from './linkService.js';
import { listOrders } from './orderQueries.js';
import { readOrderFile } from './readOrderFile.js';

const KEPT_IMPORT_COUNT = 20;

export async function requireImport(db, storeId, importId) {
  const orderImport = await findImport(db, storeId, importId);
  if (!orderImport) throw new ApiError('ORDER_IMPORT_NOT_FOUND');
  return orderImport;
}

/** Stores the orders of a file for previewing and issuing. A repeated `id` changes nothing. */
export async function createOrderImport(
  { pool, clock },
  { storeId },
  { id, fileName, content, password },
) {
  const { orders, ignoredHeaders } = await readOrderFile(content, password);
  const orderImport = { id, storeId, fileName, ignoredHeaders, createdAt: clock.now() };
  const isInserted = await insertImport(pool, orderImport, orders);
  if (!isInserted && !(await findImport(pool, storeId, id))) throw new ApiError('ID_CONFLICT');
  await deleteOldImports(pool, storeId, KEPT_IMPORT_COUNT);
  return { id };
}

export function listOrderImports({ pool }, actor) {
  return listImports(pool, actor.storeId);
}

function describeItem(item, matchItem) {
  const { product, ...match } = matchItem(item);
  return { ...match, qty: item.qty, unitPrice: item.unitPrice, productName: product?.name ?? null };
}

function describeOrder({ order, invoice }, { collectsShipping, matchItem, now }) {
  const { orderKey, orderNumber, buyer } = order;
  const amounts = calculateOrderAmounts(order, invoice?.includesShipping ?? collectsShipping);
  const classification = invoice
    ? classifyInvoicedOrder(order, amounts, invoice, now)
    : classifyNewOrder(order, amounts);
  const items = order.items.map((item) => describeItem(item, matchItem));
  return { orderKey, orderNumber, ...classification, ...amounts, items, buyer, invoice };
}

/** Returns the import's orders with their present status, amounts and products. */
export async function previewOrderImport({ pool, clock }, { storeId }, importId) {
  const orderImport = await requireImport(pool, storeId, importId);
  const now = clock.now();
  const [{ collectsShipping }, matchItem, rows, availableNumberCount] = await Promise.all([
    findStore(pool, storeId),
    loadItemMatcher(pool, storeId),
    listOrders(pool, storeId, importId),
    countUnreservedNumbers(pool, storeId, getPeriod(now)),
  ]);
  const orders = rows.map((row) => describeOrder(row, { collectsShipping, matchItem, now }));
  return { ...orderImport, collectsShipping, availableNumberCount, orders };
}

/** Returns the complete invoices of the import's orders, without the voided ones. */
export async function listOrderInvoices({ pool }, { storeId }, importId) {
  await requireImport(pool, storeId, importId);
  const rows = await listOrders(pool, storeId, importId);
  const invoiceIds = rows
    .filter(({ invoice }) => invoice?.status === 'issued')
    .map(({ invoice }) => invoice.id);
  return findInvoices(pool, storeId, invoiceIds);
}

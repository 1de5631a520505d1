import { createHash } from 'node:crypto';
import { getDiscountedLines, getInvoiceErrorCode, getPeriod } from '@palmtill/domain';
import { waitForPipeline } from '../../db/pipeline.js';
import { ApiError } from '../../errors/ApiError.js';
import { applyStockMoves } from '../stock/ledger.js';
import { enqueueUploads } from '../uploads/queries.js';
import { findConflicts, insertInvoiceRows } from './insertQueries.js';
import { addSalesToRollups } from './rollupQueries.js';

function hashInvoice(invoice) {
  // A key list fixes the order of the keys, whatever order the request had.
  const keys = [...Object.keys(invoice), ...Object.keys(invoice.lines[0])].sort();
  return createHash('sha256').update(JSON.stringify(invoice, keys)).digest('hex');
}

function assertValidInvoice(actor, invoice) {
  if (invoice.storeId !== actor.storeId) throw new ApiError('INVOICE_STORE_MISMATCH');
  const errorCode = getInvoiceErrorCode(invoice);
  if (errorCode) throw new ApiError(errorCode);
}

function toInvoiceRow(invoice) {
  const period = getPeriod(invoice.issuedAt);
  return { period, contentHash: hashInvoice(invoice), ...invoice, lines: undefined };
}

function toLineRows(invoice) {
  return getDiscountedLines(invoice).map((line) => ({ invoiceId: invoice.id, ...line }));
}

async function assertAlreadyStored(db, storeId, invoices) {
  const conflicts = await findConflicts(db, storeId, invoices);
  conflicts.forEach(({ storedContentHash, isOrderInvoiced }, index) => {
    if (storedContentHash === hashInvoice(invoices[index])) return;
    if (storedContentHash) throw new ApiError('ID_CONFLICT');
    throw new ApiError(isOrderInvoiced ? 'ORDER_ALREADY_INVOICED' : 'NUMBER_ALREADY_USED');
  });
}

async function insertNewInvoices(db, storeId, invoices) {
  const rows = { invoiceRows: invoices.map(toInvoiceRow), lineRows: invoices.flatMap(toLineRows) };
  const insertedIds = new Set(await insertInvoiceRows(db, storeId, rows));
  const skippedInvoices = invoices.filter((invoice) => !insertedIds.has(invoice.id));
  if (skippedInvoices.length > 0) await assertAlreadyStored(db, storeId, skippedInvoices);
  return invoices.filter((invoice) => insertedIds.has(invoice.id));
}

function toUpload({ id, issuedAt }) {
  return { messageType: 'F0401', documentId: id, invoiceId: id, documentAt: issuedAt };
}

function toStockMoves({ id, lines, userId, issuedAt }) {
  const move = { reason: 'sale', userId, at: issuedAt, invoiceId: id };
  return lines.map(({ productId, qty }) => ({ productId, delta: -qty, ...move }));
}

/**
 * Validates `invoices` and stores them with their upload rows, stock moves and roll-ups, in the
 * caller's transaction and in a constant number of statements. An invoice that is already stored
 * with the same content is skipped. Returns the ids of the others.
 *
 * `claimNumber(invoice)` runs for each new invoice. Omit it if the numbers are already taken.
 */
export async function storeInvoices(db, actor, invoices, now, claimNumber) {
  const { storeId } = actor;
  for (const invoice of invoices) assertValidInvoice(actor, invoice);
  if (new Set(invoices.map(({ id }) => id)).size < invoices.length) {
    throw new ApiError('ID_CONFLICT');
  }

  const newInvoices = await insertNewInvoices(db, storeId, invoices);
  if (newInvoices.length === 0) return [];
  const newInvoiceIds = newInvoices.map((invoice) => invoice.id);

  // Rows that more sales share are updated later, so their locks are held for less time.
  await waitForPipeline([
    enqueueUploads(db, storeId, newInvoices.map(toUpload)),
    ...newInvoices.map((invoice) => claimNumber?.(invoice)),
    applyStockMoves(db, { storeId, now }, newInvoices.flatMap(toStockMoves)),
    addSalesToRollups(db, newInvoiceIds),
  ]);
  return newInvoiceIds;
}

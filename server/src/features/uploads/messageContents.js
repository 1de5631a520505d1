import { findInvoices } from '../invoices/queries.js';
import { findStore } from '../stores/queries.js';
import { findReports } from '../unusedNumbers/queries.js';

function indexById(rows) {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Loads the `content` argument of `buildMessage` for each of one store's `uploads`, in order. */
export async function loadMessageContents(db, storeId, uploads) {
  const invoiceIds = uploads.map((upload) => upload.invoiceId).filter(Boolean);
  const reportIds = uploads
    .filter((upload) => upload.messageType === 'E0402')
    .map((upload) => upload.documentId);

  const store = await findStore(db, storeId);
  const invoices = indexById(await findInvoices(db, storeId, invoiceIds));
  const reports = indexById(await findReports(db, reportIds));

  return uploads.map(({ invoiceId, documentId }) => {
    const invoice = invoices.get(invoiceId);
    const allowance = invoice?.allowances.find(({ id }) => id === documentId);
    return { store, invoice, allowance, report: reports.get(documentId) };
  });
}

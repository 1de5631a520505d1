import { toPendingInvoice } from '@palmtill/domain';
import { selectInvoiceEntries } from './invoiceQueue';

/** Describes an invoice entry for display. Only a refusal makes it `failed`. */
export function describeEntry({ invoice, refusal }) {
  return { invoice, status: refusal ? 'failed' : 'pending', error: refusal };
}

/** Completes a queued invoice to the shape of a stored one, plus `isQueued` and `syncError`. */
function toQueuedInvoice(entry) {
  const { invoice, status, error } = describeEntry(entry);
  return toPendingInvoice(invoice, { uploadState: status, isQueued: true, syncError: error });
}

/** Returns the queued or recently synced invoice with `invoiceId`, or undefined. */
export function findLocalInvoice({ entries, syncedInvoices }, storeId, invoiceId) {
  const isMatch = ({ invoice }) => invoice?.id === invoiceId && invoice.storeId === storeId;
  const entry = entries.find(isMatch);
  return entry ? toQueuedInvoice(entry) : syncedInvoices.find(isMatch)?.invoice;
}

/** Returns the invoices that server data from `fetchedAtMs` can lack, newest first. */
export function listLocalInvoices(queueState, storeId, fetchedAtMs) {
  const syncedInvoices = queueState.syncedInvoices
    .filter(({ invoice, syncedAtMs }) => invoice.storeId === storeId && syncedAtMs > fetchedAtMs)
    .map(({ invoice }) => invoice);
  const queuedInvoices = selectInvoiceEntries(queueState, storeId).map(toQueuedInvoice);
  return [...syncedInvoices, ...queuedInvoices]
    .sort((left, right) => Date.parse(left.issuedAt) - Date.parse(right.issuedAt))
    .reverse();
}

import { hasProof } from '@palmtill/domain';
import { buildInvoiceLayout } from './invoiceLayout';
import { PrinterError } from './PrinterError';

/**
 * @typedef {object} PrintJob
 * @property {string} [id] A job is dropped while another one with its `id` is waiting.
 * @property {() => Promise<object[]>} buildLayout Called when the job starts.
 * @property {() => Promise<void>} [onPrinted] Called only if the job succeeds.
 */

/** @returns {PrintJob} */
export function createLayoutJob(layout) {
  return { buildLayout: async () => layout };
}

/**
 * Creates a job that prints the original or a reprint, by the print count at the time it starts.
 * Only proofs are counted.
 * @returns {PrintJob}
 */
export function createInvoiceJob(invoice, { store, getQrKey, getPrintCount, recordPrintCount }) {
  if (!hasProof(invoice)) {
    return { id: invoice.id, buildLayout: async () => buildInvoiceLayout(invoice, { store }) };
  }
  return {
    id: invoice.id,
    async buildLayout() {
      const qrKey = await getQrKey(store.id);
      if (!qrKey) {
        throw new PrinterError('QR_KEY_MISSING');
      }
      return buildInvoiceLayout(invoice, { store, qrKey, isReprint: getPrintCount(invoice) > 0 });
    },
    onPrinted: () => recordPrintCount(invoice, getPrintCount(invoice) + 1),
  };
}

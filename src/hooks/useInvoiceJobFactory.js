import { useServices } from '../context/ServicesContext';
import { createInvoiceJob } from '../services/printing/printJobs';
import { useActiveStore } from './useActiveStore';
import { useQueueActions } from './useQueue';

/** Returns a function that creates the print job for an invoice of the active store. */
export function useInvoiceJobFactory() {
  const { session } = useServices();
  const store = useActiveStore();
  const { getPrintCount, recordPrintCount } = useQueueActions();

  return (invoice) =>
    createInvoiceJob(invoice, {
      store,
      getQrKey: session.getQrKey,
      getPrintCount,
      recordPrintCount,
    });
}

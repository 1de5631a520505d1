import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { selectPrintCount } from '../services/offline/invoiceQueue';
import { usePrintCount } from './useQueue';

/** Returns this phone's `pairedPrinter` (or null) and its `connectionState`. */
export function usePrinter() {
  const { printer } = useServices();
  return {
    pairedPrinter: useStore(printer.pairingStore, (state) => state.pairedPrinter),
    connectionState: useStore(printer.statusStore, (state) => state.connectionState),
  };
}

/** Returns `isPrinting` and a `printCount` that includes prints the server has not received. */
export function usePrintStatus(invoice) {
  const { printer } = useServices();
  return {
    isPrinting: useStore(printer.statusStore, (state) => state.pendingJobIds.includes(invoice.id)),
    printCount: usePrintCount(invoice),
  };
}

/** Returns a predicate for invoices whose original proof has not been printed or shared. */
export function useIsUnprinted() {
  const printCounts = useStore(useServices().queue, (state) => state.printCounts);
  return (invoice) => selectPrintCount({ printCounts }, invoice) === 0;
}

import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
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

import { useMutation } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { createLayoutJob } from '../services/printing/printJobs';
import { buildTestPageLayout } from '../services/printing/testPageLayout';
import { useApi } from './useApi';
import { useSession } from './useSession';

/** Bluetooth needs no network, so these mutations also run offline. */
function usePrinterMutation(runAction, options) {
  const { printer } = useServices();
  const mutationFn = (variables) => runAction(printer, variables);
  return useMutation({ mutationFn, networkMode: 'always', ...options });
}

/** Pairs a scanned device, and records it as the store's last printer if the server is reachable. */
export function usePairPrinter({ onPaired }) {
  const api = useApi();
  const { saveStore } = useSession();
  const recordAddress = useMutation({
    mutationFn: async (device) => saveStore(await api.stores.recordPrinter(device.id)),
  });

  return usePrinterMutation((printer, device) => printer.pairDevice(device), {
    onSuccess(result, device) {
      recordAddress.mutate(device);
      onPaired();
    },
  });
}

export function useReconnectPrinter() {
  return usePrinterMutation((printer) => printer.reconnectDevice());
}

export function useForgetPrinter() {
  return usePrinterMutation((printer) => printer.forgetDevice());
}

export function useSetPrinterCharset() {
  return usePrinterMutation((printer, charset) => printer.setCharset(charset));
}

export function usePrintTestPage() {
  return usePrinterMutation((printer) => printer.printJob(createLayoutJob(buildTestPageLayout())));
}

import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { INITIAL_SCAN_STATE, scanForPrinters } from '../services/printing/scanForPrinters';

/** Scans on mount, on `restartScan`, and when Bluetooth is turned on after being found off. */
export function usePrinterScan() {
  const { bluetooth } = useServices();
  const [scanIndex, setScanIndex] = useState(0);
  const [scanState, setScanState] = useState(INITIAL_SCAN_STATE);
  const isBluetoothOff = scanState.error?.code === 'BLUETOOTH_OFF';

  const restartScan = useCallback(() => {
    setScanState(INITIAL_SCAN_STATE);
    setScanIndex((index) => index + 1);
  }, []);

  useEffect(() => scanForPrinters(bluetooth, setScanState), [bluetooth, scanIndex]);

  useEffect(
    () => (isBluetoothOff ? bluetooth.subscribeToPowerOn(restartScan) : undefined),
    [bluetooth, isBluetoothOff, restartScan],
  );

  return { ...scanState, restartScan };
}

const SCAN_DURATION_MS = 10_000;

export const INITIAL_SCAN_STATE = { isScanning: true, devices: [], error: null };

/**
 * Scans for ten seconds and passes each new `{ isScanning, devices, error }` to `onChange`.
 * Devices keep their order of discovery. Returns the function that cancels the scan.
 */
export function scanForPrinters(bluetooth, onChange) {
  let devices = [];
  let isActive = true;
  let stopScan;
  let timer;

  function cancelScan() {
    if (isActive) stopScan?.();
    isActive = false;
    clearTimeout(timer);
  }

  function finishScan(error = null) {
    if (isActive) onChange({ isScanning: false, devices, error });
    cancelScan();
  }

  function addDevice(device) {
    if (devices.some(({ id }) => id === device.id)) return;
    devices = [...devices, device];
    onChange({ ...INITIAL_SCAN_STATE, devices });
  }

  function startScan() {
    if (!isActive) return;
    stopScan = bluetooth.startScan({ onDevice: addDevice, onError: finishScan });
    timer = setTimeout(() => finishScan(), SCAN_DURATION_MS);
  }

  bluetooth.requestAccess().then(startScan).catch(finishScan);
  return cancelScan;
}

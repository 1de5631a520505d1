import { PrinterError } from '../../src/services/printing/PrinterError';

export const VIRTUAL_PRINTER = {
  id: '02:00:00:00:58:01',
  name: 'Virtual Printer',
  isPrinter: true,
};
const OTHER_DEVICE = { id: '02:00:00:00:58:02', name: 'Shop Speaker', isPrinter: false };

const ATT_HEADER_BYTES = 3;
const SMALL_BUFFER_BYTES = 256;
const DRAIN_BYTES_PER_MS = 8;
// Inside the barcode raster of a proof.
const DISCONNECT_AFTER_BYTES = 1500;

/**
 * Implements the `bluetooth` adapter with one virtual printer in range. `receivedBytes` collects
 * what the printer accepted.
 *
 * `setConditions` takes the flags `isDenied`, `isOff`, `isAbsent`, `disconnectsMidJob` and
 * `hasSmallBuffer`. A printer with a small buffer acknowledges nothing and drops what overflows.
 */
export function createVirtualBluetooth({ latencyMs = 0 } = {}) {
  const conditions = {};
  const receivedBytes = [];
  const powerOnListeners = new Set();
  let activeLink = null;

  const isReachable = () => !conditions.isDenied && !conditions.isOff && !conditions.isAbsent;

  function dropLink() {
    activeLink?.onDisconnect();
    activeLink = null;
  }

  function setConditions(changes) {
    Object.assign(conditions, changes);
    dropLink();
    if (changes.isOff === false) powerOnListeners.forEach((listener) => listener());
  }

  async function requestAccess() {
    if (conditions.isDenied) throw new PrinterError('BLUETOOTH_DENIED');
    if (conditions.isOff) throw new PrinterError('BLUETOOTH_OFF');
  }

  function subscribeToPowerOn(listener) {
    powerOnListeners.add(listener);
    return () => powerOnListeners.delete(listener);
  }

  function startScan({ onDevice }) {
    const devices = isReachable() ? [VIRTUAL_PRINTER, OTHER_DEVICE] : [];
    const timer = setTimeout(() => devices.forEach((device) => onDevice(device)), latencyMs);
    return () => clearTimeout(timer);
  }

  function acceptIntoSmallBuffer(link, bytes) {
    const bufferedByteCount = Math.max(0, link.drainedAtMs - Date.now()) * DRAIN_BYTES_PER_MS;
    const acceptedBytes = bytes.subarray(0, SMALL_BUFFER_BYTES - bufferedByteCount);
    link.drainedAtMs = Date.now() + (bufferedByteCount + acceptedBytes.length) / DRAIN_BYTES_PER_MS;
    return acceptedBytes;
  }

  async function writeBytes(link, bytes) {
    if (bytes.length > link.mtu - ATT_HEADER_BYTES) {
      throw new Error(`A chunk of ${bytes.length} bytes exceeds the MTU of ${link.mtu}`);
    }
    if (conditions.disconnectsMidJob && link.byteCount >= DISCONNECT_AFTER_BYTES) dropLink();
    if (link !== activeLink) throw new PrinterError('PRINT_INTERRUPTED');
    link.byteCount += bytes.length;
    receivedBytes.push(...(conditions.hasSmallBuffer ? acceptIntoSmallBuffer(link, bytes) : bytes));
  }

  async function connectDevice(deviceId, { onDisconnect }) {
    if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
    if (!isReachable()) throw new PrinterError('PRINTER_UNREACHABLE');
    if (deviceId !== VIRTUAL_PRINTER.id) throw new PrinterError('PRINTER_UNSUPPORTED');
    const mtu = conditions.hasSmallBuffer ? 23 : 185;
    const link = { mtu, onDisconnect, byteCount: 0, drainedAtMs: 0 };
    activeLink = link;
    return {
      mtu,
      acknowledgesWrites: !conditions.hasSmallBuffer,
      write: (bytes) => writeBytes(link, bytes),
      close: async () => dropLink(),
    };
  }

  return {
    requestAccess,
    subscribeToPowerOn,
    startScan,
    connectDevice,
    setConditions,
    receivedBytes,
  };
}

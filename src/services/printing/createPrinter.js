import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { createMutex, ignoreError } from '../offline/concurrency';
import { PrinterError } from './PrinterError';
import { renderEscPos, renderRecovery } from './renderEscPos';
import { sendBytes } from './sendBytes';
import { CHARSETS } from './textEncoding';
import { waitForTimer } from './waitForTimer';

/**
 * Creates this phone's Bluetooth printer: its stored pairing, its connection and its job queue.
 * The pairing belongs to the phone, so it survives a sign-out and a store switch.
 */
export function createPrinter({ storage, bluetooth }) {
  const pairingStore = createStore(
    persist(() => ({ pairedPrinter: null, needsRecovery: false }), {
      name: 'printer',
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  const statusStore = createStore(() => ({ connectionState: 'disconnected', pendingJobIds: [] }));
  const pendingJobs = new Map();
  const runExclusive = createMutex();
  let connection = null;

  function handleDisconnect() {
    connection = null;
    statusStore.setState({ connectionState: 'disconnected' });
  }

  async function openConnection(deviceId) {
    statusStore.setState({ connectionState: 'connecting' });
    try {
      await bluetooth.requestAccess();
      connection = await bluetooth.connectDevice(deviceId, { onDisconnect: handleDisconnect });
      statusStore.setState({ connectionState: 'connected' });
      return connection;
    } catch (error) {
      handleDisconnect();
      throw error;
    }
  }

  async function closeConnection() {
    await connection?.close();
    handleDisconnect();
  }

  function getPairedPrinter() {
    const { pairedPrinter } = pairingStore.getState();
    if (!pairedPrinter) throw new PrinterError('PRINTER_NOT_PAIRED');
    return pairedPrinter;
  }

  async function ensureConnection() {
    return connection ?? openConnection(getPairedPrinter().id);
  }

  async function pairDevice({ id, name }) {
    await closeConnection();
    await openConnection(id);
    await pairingStore.setState({ pairedPrinter: { id, name, charset: CHARSETS[0] } });
  }

  async function forgetDevice() {
    await closeConnection();
    await pairingStore.setState({ pairedPrinter: null });
  }

  async function setCharset(charset) {
    await pairingStore.setState({ pairedPrinter: { ...getPairedPrinter(), charset } });
  }

  // The flag is stored because the app can be killed mid-job. Full storage must not prevent printing.
  function setNeedsRecovery(needsRecovery) {
    return pairingStore.setState({ needsRecovery }).catch(ignoreError);
  }

  // An interrupted job is never resent automatically, because that could print two originals.
  async function sendJobBytes(bytes) {
    const activeConnection = await ensureConnection();
    const { needsRecovery } = pairingStore.getState();
    await setNeedsRecovery(true);
    try {
      if (needsRecovery) await sendBytes(activeConnection, renderRecovery());
      await sendBytes(activeConnection, bytes);
    } catch (error) {
      await closeConnection();
      throw error;
    }
    await setNeedsRecovery(false);
  }

  async function runJob(job) {
    const { charset } = getPairedPrinter();
    // Rendering is synchronous, so the screen updates first.
    await waitForTimer(0);
    await sendJobBytes(renderEscPos(await job.buildLayout(), charset));
    await job.onPrinted?.();
  }

  function publishPendingJobs() {
    statusStore.setState({ pendingJobIds: [...pendingJobs.keys()] });
  }

  /** Queues a `PrintJob`, reconnecting if needed. Resolves once the printer has received it. */
  function printJob(job) {
    if (!job.id) return runExclusive(() => runJob(job));
    if (!pendingJobs.has(job.id)) {
      const result = runExclusive(() => runJob(job)).finally(() => {
        pendingJobs.delete(job.id);
        publishPendingJobs();
      });
      pendingJobs.set(job.id, result);
      publishPendingJobs();
    }
    return pendingJobs.get(job.id);
  }

  return {
    pairingStore,
    statusStore,
    start: () => pairingStore.persist.rehydrate(),
    pairDevice: (device) => runExclusive(() => pairDevice(device)),
    reconnectDevice: () => runExclusive(ensureConnection),
    forgetDevice: () => runExclusive(forgetDevice),
    waitUntilIdle: () => runExclusive(() => {}),
    setCharset,
    printJob,
  };
}

import { createTurnkeyGateway } from '../../src/einvoice/turnkeyGateway.js';
import { startRepeatingTask } from '../../src/repeatingTask.js';
import { processFiles } from './processing.js';
import { listAcceptedMessages } from './queries.js';
import { deleteStorage, getStorageLocation, openStorage } from './storage.js';

const PROCESSING_INTERVAL_MS = 500;
const ALL_SELLERS = '*';

/**
 * - accept: accepts what the platform would.
 * - reject: ends each file in error, with `errorCode`.
 * - stall: takes files, and leaves them at `status` (P, G or I) until the mode changes.
 * - down: leaves the files in SRC. It cannot be limited to one seller.
 * - loseResponse: delivers each file, but logs a network error.
 */
export const SIMULATOR_MODES = ['accept', 'reject', 'stall', 'down', 'loseResponse'];

/**
 * Simulates Turnkey and the platform behind the real gateway. `databaseUrl` is the app's. With
 * `allowNumberReuse`, documents are not looked up by number: dev accounts can share example numbers,
 * demo invoices that were never sent can be voided, and only a repeated upload is a duplicate.
 */
export async function createTurnkeySimulator({
  databaseUrl,
  clock,
  reset = false,
  allowNumberReuse = true,
}) {
  const location = getStorageLocation(databaseUrl);
  if (reset) await deleteStorage(location);
  const pool = await openStorage(location);
  const { directory } = location;
  const behaviors = new Map([[ALL_SELLERS, { mode: 'accept' }]]);
  let processingTask;

  function getBehavior(sellerTaxId) {
    return behaviors.get(sellerTaxId) ?? behaviors.get(ALL_SELLERS);
  }

  function setMode(mode, { errorCode, status, sellerTaxId = ALL_SELLERS } = {}) {
    if (!SIMULATOR_MODES.includes(mode)) {
      throw new Error(`mode must be one of ${SIMULATOR_MODES.join(', ')}, but is ${mode}`);
    }
    behaviors.set(mode === 'down' ? ALL_SELLERS : sellerTaxId, { mode, errorCode, status });
  }

  async function processMessages() {
    if (getBehavior(ALL_SELLERS).mode === 'down') return;
    await processFiles({ pool, directory, clock, getBehavior, allowNumberReuse });
  }

  function startProcessing(logger) {
    processingTask = startRepeatingTask(processMessages, {
      intervalMs: PROCESSING_INTERVAL_MS,
      onError: (error) => logger.error({ err: error }, 'Turnkey simulator failed'),
    });
  }

  async function closeSimulator() {
    await processingTask?.stop();
    await pool.end();
  }

  async function destroySimulator() {
    await closeSimulator();
    await deleteStorage(location);
  }

  return {
    directory,
    pool,
    gateway: createTurnkeyGateway({ directory, pool }),
    setMode,
    processMessages,
    listAcceptedMessages: () => listAcceptedMessages(pool),
    start: startProcessing,
    close: closeSimulator,
    destroy: destroySimulator,
  };
}

import { createStore } from 'zustand/vanilla';
import { coalesceCalls, createMutex, ignoreError, waitWithTimeout } from './concurrency';
import { createQueueSender } from './queueSender';

const REFRESH_INTERVAL_MS = 60_000;
const QUEUE_WAIT_TIMEOUT_MS = 2000;
const UNKNOWN_OUTCOME_CODES = ['NETWORK_UNAVAILABLE', 'REQUEST_TIMEOUT', 'UNEXPECTED_RESPONSE'];

// The server may have stored such an invoice, and its stock would then count the sale already.
function hasUnknownOutcome({ invoice, error }) {
  return Boolean(invoice) && UNKNOWN_OUTCOME_CODES.includes(error?.code);
}

/**
 * Creates the coordinator that decides when the queue is sent and when server data is refreshed.
 * Its state is `{ isOnline }`.
 */
export function createSyncCoordinator(dependencies) {
  const { session, queue, catalog, numberSync, queryClient, refreshStores } = dependencies;
  const { network, appState, clock } = dependencies;
  const state = createStore(() => ({ isOnline: true }));
  const sender = createQueueSender(dependencies);
  // Sends and catalog fetches alternate, so fetched stock includes exactly the invoices sent so far.
  const runExclusive = createMutex();
  let isRunning = false;
  let cleanups = [];
  let retryTimer;

  const isDue = (entry) => entry.retryAtMs <= clock.now().getTime();
  const canSync = () => isRunning && state.getState().isOnline && session.getState().user !== null;

  function scheduleRetry() {
    clearTimeout(retryTimer);
    const retryTimes = sender.listSendableEntries().map((entry) => entry.retryAtMs);
    if (!canSync() || retryTimes.length === 0) return;
    // The cap keeps the delay valid after the phone's clock was set back.
    const delayMs = Math.min(Math.min(...retryTimes) - clock.now(), REFRESH_INTERVAL_MS);
    retryTimer = setTimeout(() => sendDueEntries().then(scheduleRetry), Math.max(delayMs, 0));
  }

  // Invalidation alone keeps a first fetch that is in flight, whose result can lack a sent invoice.
  async function refetchQueries() {
    await queryClient.cancelQueries();
    await queryClient.invalidateQueries();
  }

  async function sendEntries(isSelected) {
    const sentCount = await sender.sendEntries(isSelected);
    scheduleRetry();
    if (sentCount > 0) refetchQueries();
  }

  async function sendDueEntries() {
    if (canSync() && sender.listSendableEntries().some(isDue)) {
      await runExclusive(() => sendEntries(isDue));
    }
  }

  const syncCatalog = coalesceCalls(runExclusive, async () => {
    const { activeStoreId } = session.getState();
    const unsettledEntry = queue
      .getState()
      .entries.find((entry) => entry.storeId === activeStoreId && hasUnknownOutcome(entry));
    if (unsettledEntry && catalog.getState().isLoaded) return;
    await catalog.fetchChanges();
  });

  async function requestSync() {
    await sendDueEntries();
    if (!canSync()) return;
    await Promise.all([numberSync.refreshNumbers().catch(ignoreError), syncCatalog()]);
  }

  function refreshInBackground() {
    if (!canSync() || !appState.isActive()) return;
    refreshStores().catch(ignoreError);
    requestSync();
  }

  const sendAllEntries = () => runExclusive(() => sendEntries(() => true));

  async function resumeSync(isOnline) {
    state.setState({ isOnline });
    if (!canSync()) return;
    await sendAllEntries();
    refreshInBackground();
  }

  function handleResume(isOnline) {
    resumeSync(isOnline).then(() => canSync() && queryClient.invalidateQueries());
  }

  return {
    ...state,
    /** Sends the entries whose backoff has ended. */
    sendDueEntries,
    /** Like `sendDueEntries`, but a long queue or an unresponsive server delays it by 2 s at most. */
    waitForDueEntries: () => waitWithTimeout(sendDueEntries(), QUEUE_WAIT_TIMEOUT_MS),
    /** Sends every entry, whatever its backoff. */
    sendAllEntries,
    /** Sends what is due, then refreshes the active store's numbers and catalog. */
    requestSync,

    async retryQueue() {
      await sendAllEntries();
      await requestSync();
    },

    /** Resolves once the server has the invoice, and rejects with the cause if it does not. */
    async syncInvoice(invoiceId) {
      const isSelected = (entry) => entry.invoiceId === invoiceId;
      if (!queue.getState().entries.some(isSelected)) return;
      await runExclusive(() => sendEntries(isSelected));
      const failedEntry = queue
        .getState()
        .entries.find((entry) => isSelected(entry) && entry.error);
      if (failedEntry) throw failedEntry.error;
    },

    async refreshCatalog() {
      await runExclusive(() => sendEntries((entry) => isDue(entry) || hasUnknownOutcome(entry)));
      await syncCatalog();
    },

    async start() {
      isRunning = true;
      const refreshTimer = setInterval(refreshInBackground, REFRESH_INTERVAL_MS);
      cleanups = [
        () => clearInterval(refreshTimer),
        () => clearTimeout(retryTimer),
        network.subscribe((isOnline) => {
          if (isOnline !== state.getState().isOnline) handleResume(isOnline);
        }),
        // iOS delivers no network events in the background.
        appState.subscribe((isActive) => isActive && network.fetchIsOnline().then(handleResume)),
      ];
      resumeSync(await network.fetchIsOnline());
    },

    stop() {
      isRunning = false;
      cleanups.forEach((cleanUp) => cleanUp());
    },
  };
}

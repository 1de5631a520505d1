import { ignoreError, waitWithTimeout } from '../services/offline/concurrency';
import { selectInvoiceEntries } from '../services/offline/invoiceQueue';

const SEND_PROGRESS_TIMEOUT_MS = 15_000;

/** Waits for `sendPromise` until it resolves or the queue has not shrunk for 15 seconds. */
async function waitWhileQueueShrinks(queue, sendPromise) {
  const countEntries = () => queue.getState().entries.length;
  let previousCount;
  do {
    previousCount = countEntries();
    await waitWithTimeout(sendPromise, SEND_PROGRESS_TIMEOUT_MS);
  } while (countEntries() < previousCount);
}

/** Exchanges a Google ID token for a session, then sends what earlier sessions left in the queue. */
export async function signIn({ api, session, sync }, credentials) {
  const installationId = session.getInstallationId();
  const result = await api.auth.signInWithGoogle({ ...credentials, installationId });
  await session.beginSession(result);
  sync.retryQueue();
  return result;
}

/** Signs out, also offline. Unsent invoices stay on the phone, and so do their stores' blocks. */
export async function signOut({ api, session, sync, queue, numberSync }) {
  if (!sync.getState().isOnline) {
    await session.endSession();
    return;
  }
  await waitWhileQueueShrinks(queue, sync.sendAllEntries());
  const syncedStoreIds = session
    .getState()
    .stores.map((store) => store.id)
    .filter((storeId) => selectInvoiceEntries(queue.getState(), storeId).length === 0);
  await numberSync.withBlocksReturned(syncedStoreIds, () => {
    api.auth.signOut().catch(ignoreError);
    return session.endSession();
  });
}

/** Fetches the user's stores, with their settings and the user's roles. */
export async function refreshStores({ api, session }) {
  const { stores: previousStores } = session.getState();
  const stores = await api.stores.listStores();
  // A store that was saved in the meantime is newer than this response.
  if (session.getState().stores === previousStores) await session.setStores(stores);
}

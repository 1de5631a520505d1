import { ignoreError } from '../services/offline/concurrency';
import { selectInvoiceEntries } from '../services/offline/invoiceQueue';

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
  await sync.sendAllEntries();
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

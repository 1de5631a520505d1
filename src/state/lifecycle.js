import { ignoreError } from '../services/offline/concurrency';
import { persistQueries, restoreQueries } from '../services/offline/queryPersistence';
import { getStoreQueryKey } from './createQueryClient';

function listStoreIds({ stores }) {
  return stores.map((store) => store.id);
}

/** Creates the runtime's `start`, which reads storage and never waits for the server, and `stop`. */
export function createLifecycle(dependencies) {
  const { records, queryClient, session, queue, numberBlocks } = dependencies;
  const { catalog, cartStore, printer, sync, appState } = dependencies;
  let isStopped = false;
  let cleanups = [];

  async function loadSavedState() {
    await Promise.all([queue.loadEntries(), cartStore.getState().loadCarts(), printer.start()]);
    const queuedInvoices = queue.getState().entries.flatMap((entry) => entry.invoice ?? []);
    // The app can have been killed between a sale's commit and the clearing of its cart.
    for (const { storeId, id } of queuedInvoices) {
      cartStore.getState().discardIssuedCart(storeId, id).catch(ignoreError);
    }
    await session.restoreSession();
    await numberBlocks.loadBlocks(queuedInvoices);
    await Promise.allSettled(
      listStoreIds(session.getState()).map((storeId) => restoreQueries(dependencies, storeId)),
    );
  }

  function eraseFormerStores(current, previous) {
    const storeIds = listStoreIds(current);
    for (const storeId of listStoreIds(previous).filter((id) => !storeIds.includes(id))) {
      queryClient.removeQueries({ queryKey: getStoreQueryKey(storeId) });
    }
    records.eraseStoreData(storeIds).catch(ignoreError);
  }

  function handleSessionChange(current, previous) {
    if (current.activeStoreId !== previous.activeStoreId) {
      catalog.openStore(current.activeStoreId);
      sync.requestSync();
    }
    if (current.user && current.stores !== previous.stores) eraseFormerStores(current, previous);
  }

  return {
    async start() {
      await loadSavedState();
      if (isStopped) return;
      cleanups = [
        session.subscribe(handleSessionChange),
        appState.subscribe(numberBlocks.recheckClock),
        persistQueries(dependencies),
      ];
      // The first screen does not wait for a large catalog.
      catalog.openStore(session.getState().activeStoreId);
      await sync.start();
    },

    stop() {
      isStopped = true;
      sync.stop();
      records.close();
      cleanups.forEach((cleanUp) => cleanUp());
      queryClient.clear();
    },
  };
}

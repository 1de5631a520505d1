import { createStore } from 'zustand/vanilla';
import { createCatalogReplica } from '../services/offline/catalogReplica';
import { selectInvoiceEntries } from '../services/offline/invoiceQueue';
import {
  buildProductIndex,
  canReplaceProduct,
  replaceProducts,
} from '../services/offline/productIndex';
import { createStockOverlay } from '../services/offline/stockOverlay';

const EMPTY_STATE = {
  isLoaded: false,
  error: null,
  categories: [],
  productIndex: buildProductIndex([]),
};

/** Creates the active store's catalog: the server's products, less what this phone sold since. */
export function createCatalogStore({ records, queue, getStoreApi }) {
  const state = createStore(() => EMPTY_STATE);
  const overlay = createStockOverlay();
  let replica = null;
  let savedCopyLoad;

  function addQueuedSales() {
    const entries = selectInvoiceEntries(queue.getState(), replica?.storeId);
    return overlay.addInvoices(entries.map((entry) => entry.invoice));
  }

  function rebuildIndex() {
    return buildProductIndex([...replica.productsById.values()].map(overlay.adjustProduct));
  }

  // A sale changes only stock, which needs no new sort.
  function updateIndex(changedIds) {
    const { productIndex } = state.getState();
    const products = changedIds.map((id) => replica.productsById.get(id)).filter(Boolean);
    const canReplace =
      productIndex.products.length === replica.productsById.size &&
      products.every((product) => canReplaceProduct(productIndex, product));
    return canReplace
      ? replaceProducts(productIndex, products.map(overlay.adjustProduct))
      : rebuildIndex();
  }

  function publishCatalog(productIndex) {
    const categories = replica.getCategories();
    state.setState({ isLoaded: true, error: null, categories, productIndex });
  }

  async function loadSavedCopy(loadedReplica) {
    const hasSavedCopy = await loadedReplica.loadSavedCopy();
    if (hasSavedCopy && loadedReplica === replica) publishCatalog(rebuildIndex());
  }

  queue.subscribe(() => {
    const soldIds = addQueuedSales();
    if (soldIds.length > 0) state.setState({ productIndex: updateIndex(soldIds) });
  });

  return {
    ...state,

    /** Switches to the saved catalog of `storeId`, or to none for null. */
    async openStore(storeId) {
      replica?.close();
      replica = storeId && createCatalogReplica({ records, api: getStoreApi(storeId), storeId });
      overlay.clearInvoices();
      addQueuedSales();
      state.setState(EMPTY_STATE);
      savedCopyLoad = replica && loadSavedCopy(replica);
      await savedCopyLoad;
    },

    /** Must not overlap the sending of an invoice. A failure is published as `error`. */
    async fetchChanges() {
      const fetchedReplica = replica;
      await savedCopyLoad;
      try {
        await fetchedReplica?.fetchChanges((changedIds) => {
          if (fetchedReplica !== replica) return;
          const soldIds = [...overlay.clearInvoices(), ...addQueuedSales()];
          publishCatalog(updateIndex([...changedIds, ...soldIds]));
        });
      } catch (error) {
        if (fetchedReplica === replica) state.setState({ error });
      }
    },
  };
}

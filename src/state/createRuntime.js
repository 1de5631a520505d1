import { createClient } from '../services/api/client';
import { createApi } from '../services/api/createApi';
import { ignoreError } from '../services/offline/concurrency';
import { createInvoiceIssuer } from '../services/offline/invoiceIssuer';
import { createInvoiceQueue, selectPrintCount } from '../services/offline/invoiceQueue';
import { createNumberBlocks } from '../services/offline/numberBlocks';
import { createNumberSync } from '../services/offline/numberSync';
import { createRecords } from '../services/offline/records';
import { createSyncCoordinator } from '../services/offline/syncCoordinator';
import { createPrinter } from '../services/printing/createPrinter';
import { createCartStore } from './cartStore';
import { createCatalogStore } from './catalogStore';
import { createQueryClient } from './createQueryClient';
import { createLifecycle } from './lifecycle';
import * as sessionActions from './sessionActions';
import { createSessionStore } from './sessionStore';
import { createStockDraftStore } from './stockDraftStore';

/**
 * Builds the app's state and background work from the device adapters in `services`. It imports
 * nothing from React Native, so it also runs in Node.
 */
export function createRuntime(services) {
  const records = createRecords(services.storage);
  const queryClient = createQueryClient();
  const apisByStoreId = new Map();
  const base = { ...services, records, queryClient, getStoreApi, refreshStores };

  const cartStore = createCartStore(base);
  const stockDrafts = createStockDraftStore(base);
  const printer = createPrinter(services);
  const session = createSessionStore({ ...base, eraseUserData });
  const queue = createInvoiceQueue(base);
  const numberBlocks = createNumberBlocks(base);
  const catalog = createCatalogStore({ ...base, queue });
  const numberSync = createNumberSync({ ...base, session, numberBlocks });
  const parts = { cartStore, printer, session, queue, numberBlocks, catalog, numberSync };
  const sync = createSyncCoordinator({ ...base, ...parts });
  const api = getStoreApi(null);

  function getStoreApi(storeId) {
    if (!apisByStoreId.has(storeId)) {
      const client = createClient({
        apiUrl: services.config.apiUrl,
        httpAdapter: services.httpAdapter,
        storeId,
        getToken: () => session.getState().token,
        onError: handleApiError,
      });
      apisByStoreId.set(storeId, createApi(client));
    }
    return apisByStoreId.get(storeId);
  }

  function handleApiError(error) {
    if (error.kind === 'unauthenticated') session.expireSession();
    if (error.code === 'NOT_A_MEMBER') refreshStores().catch(ignoreError);
  }

  function refreshStores() {
    return sessionActions.refreshStores({ api, session });
  }

  async function eraseUserData() {
    queryClient.clear();
    queue.clearSyncedInvoices();
    stockDrafts.clearDrafts();
    await Promise.all([
      cartStore.getState().eraseCarts(),
      records.eraseStoreData([]),
      services.photos.clearCache(),
    ]);
  }

  async function recordPrintCount(invoice, printCount) {
    if (printCount <= selectPrintCount(queue.getState(), invoice)) return;
    const { id: invoiceId, storeId, userId } = invoice;
    await queue.addPrintCount({ invoiceId, storeId, userId, printCount });
    sync.sendDueEntries();
  }

  return {
    ...parts,
    ...createLifecycle({ ...base, ...parts, sync }),
    api,
    getStoreApi,
    queryClient,
    stockDrafts,
    sync,
    refreshStores,
    recordPrintCount,
    issueInvoice: createInvoiceIssuer({ ...base, ...parts, sync }),
    signIn: (credentials) => sessionActions.signIn({ ...parts, api, sync }, credentials),
    signOut: () => sessionActions.signOut({ ...parts, api, sync }),
  };
}

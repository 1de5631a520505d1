import { selectInvoiceEntries } from '../../src/services/offline/invoiceQueue';
import { describeEntry } from '../../src/services/offline/localInvoices';
import { selectSaleReadiness } from '../../src/services/offline/numberBlocks';
import { addProduct } from '../../src/state/cart';
import { selectCheckoutRecord } from '../../src/state/cartStore';
import { createRuntime } from '../../src/state/createRuntime';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { createManualAppState } from './manualAppState';
import { createManualNetwork } from './manualNetwork';
import { createMemorySecureStore } from './memorySecureStore';
import { createMemoryStorage } from './memoryStorage';
import { createSeededRandom } from './seededRandom';

export const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T06:00:00Z') }));
afterEach(() => jest.clearAllTimers());

/** Lets the runtime's background work finish, and the fake clock advance by `durationMs`. */
export const runBackgroundWork = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Creates a fake API whose store has Tea (price 50, stock 10) and the numbers AB 1–200. */
export function createShopApi(rangeOverrides) {
  const fakeApi = createFakeApi({ clock: { now: () => new Date() } });
  fakeApi.addProduct();
  fakeApi.addNumberRange({ end: 200, ...rangeOverrides });
  return fakeApi;
}

function createServices(fakeApi, seed) {
  const network = createManualNetwork();
  const clock = { skewMs: 0, now: () => new Date(Date.now() + clock.skewMs) };
  return {
    config: { apiUrl: 'https://api.palmtill.test' },
    appState: createManualAppState(),
    clock,
    httpAdapter: fakeApi.connectNetwork(network),
    network,
    photos: { clearCache: jest.fn() },
    random: createSeededRandom(seed),
    secureStore: createMemorySecureStore(),
    storage: createMemoryStorage(),
  };
}

/** Starts the app's runtime without screens, signed in. Each phone needs its own `seed`. */
export async function startPhone(fakeApi, { seed = 1 } = {}) {
  const services = createServices(fakeApi, seed);
  const getStoreId = () => phone.runtime.session.getState().activeStoreId;

  const phone = {
    services,
    runtime: null,

    async restartApp() {
      phone.runtime?.stop();
      phone.runtime = createRuntime(services);
      await phone.runtime.start();
      await runBackgroundWork();
    },

    async setOnline(isOnline) {
      services.network.setOnline(isOnline);
      await runBackgroundWork();
    },

    async signIn(user = fakeApi.user) {
      const credentials = { idToken: user.email, nonceSecret: 'a'.repeat(64), deviceName: 'Pixel' };
      await phone.runtime.signIn(credentials);
      await runBackgroundWork();
    },

    async selectStore(store) {
      await phone.runtime.session.selectStore(store.id);
      await runBackgroundWork();
    },

    async openCheckout() {
      phone.runtime.numberSync.openCheckout();
      await phone.runtime.numberSync.refreshNumbers();
    },

    /** Puts one Tea in the cart, and returns the sale that Confirm would issue. */
    fillCart() {
      const { updateCart } = phone.runtime.cartStore.getState();
      updateCart(getStoreId(), (cart) => addProduct(cart, phone.getTea()));
      return { id: phone.getCart().id, lines: phone.getCart().lines, paymentMethod: 'cash' };
    },

    async sellTea() {
      const invoice = await phone.runtime.issueInvoice(phone.fillCart());
      await runBackgroundWork();
      return invoice;
    },

    /** Rejects every write to a key that matches `keyPattern`. Returns the undo function. */
    failWrites(keyPattern) {
      const { setItem } = services.storage;
      services.storage.setItem = (key, text) =>
        keyPattern.test(key) ? Promise.reject(new Error('Disk is full')) : setItem(key, text);
      return () => Object.assign(services.storage, { setItem });
    },

    getCart: () => selectCheckoutRecord(phone.runtime.cartStore.getState(), getStoreId()).cart,
    listProducts: () => phone.runtime.catalog.getState().productIndex.products,
    getTea: () => phone.listProducts().find((product) => product.name === 'Tea'),
    listBlocks: () => phone.runtime.numberBlocks.getRecord(fakeApi.store.id).blocks,
    listQueue: (storeId = getStoreId()) =>
      selectInvoiceEntries(phone.runtime.queue.getState(), storeId).map(describeEntry),
    getReadiness: () =>
      selectSaleReadiness(
        phone.runtime.numberBlocks.getState(),
        getStoreId(),
        services.clock.now(),
      ),
  };

  await fakeApi.seedSession(services);
  await phone.restartApp();
  return phone;
}

/** Returns `{ fakeApi, phone }` for the store of `createShopApi`. */
export async function startShop(rangeOverrides) {
  const fakeApi = createShopApi(rangeOverrides);
  return { fakeApi, phone: await startPhone(fakeApi) };
}

export const listStoredNumbers = (fakeApi) => fakeApi.data.invoices.map(({ number }) => number);

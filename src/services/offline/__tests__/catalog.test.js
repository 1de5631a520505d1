import {
  MINUTE_MS,
  createShopApi,
  runBackgroundWork,
  startPhone,
  startShop,
} from '../../../../dev/testing/testPhone';

const ANDROID_MAX_VALUE_BYTES = 2_000_000;

async function startLargeShop(productCount) {
  const fakeApi = createShopApi();
  const [tea] = fakeApi.data.products;
  for (let index = 1; index < productCount; index += 1) {
    const id = `00000000-0000-4000-8000-${index.toString(16).padStart(12, '0')}`;
    fakeApi.data.products.push({ ...tea, id, name: `Product ${index}`, barcode: String(index) });
  }
  return { fakeApi, phone: await startPhone(fakeApi) };
}

describe('stock', () => {
  test('a queued sale lowers the stock, also after an offline restart', async () => {
    const { phone } = await startShop();
    await phone.setOnline(false);
    await phone.sellTea();
    expect(phone.getTea().stock).toBe(9);

    await phone.restartApp();

    expect(phone.getTea().stock).toBe(9);
  });

  test('a sale counts once at every step of its sync', async () => {
    const { fakeApi, phone } = await startShop();
    const shownStocks = new Set();
    phone.runtime.catalog.subscribe(() => shownStocks.add(phone.getTea().stock));
    fakeApi.dropResponse('POST /invoices', { times: 2 });

    await phone.sellTea();
    await runBackgroundWork(10 * MINUTE_MS);

    expect([...shownStocks]).toEqual([9]);
  });

  test('a stored sale counts once when a proxy answers its retry with 504', async () => {
    const { fakeApi, phone } = await startShop();
    fakeApi.dropResponse('POST /invoices', { times: 1 });
    await phone.sellTea();
    fakeApi.refuse('POST /invoices', { status: 504 });

    await phone.runtime.sync.retryQueue();

    expect(phone.getTea().stock).toBe(9);
  });

  test('a sale leaves a product without stock tracking unchanged', async () => {
    const fakeApi = createShopApi();
    fakeApi.data.products[0].trackStock = false;
    const phone = await startPhone(fakeApi);
    await phone.setOnline(false);

    await phone.sellTea();

    expect(phone.getTea().stock).toBe(10);
  });
});

describe('sync', () => {
  test("another phone's price change arrives within a minute", async () => {
    const { fakeApi, phone } = await startShop();

    fakeApi.data.products[0].price = 55;
    await runBackgroundWork(MINUTE_MS);

    expect(phone.getTea().price).toBe(55);
  });

  test('a deleted product stays deleted after an offline restart', async () => {
    const { fakeApi, phone } = await startShop();
    fakeApi.data.products[0].active = false;
    fakeApi.addProduct({ name: 'Coffee' });
    await phone.runtime.sync.refreshCatalog();
    await phone.setOnline(false);

    await phone.restartApp();

    expect(phone.listProducts()).toMatchObject([{ name: 'Coffee' }]);
  });

  test('a restart asks only for the changes since the saved copy', async () => {
    const { fakeApi, phone } = await startShop();

    await phone.restartApp();

    const cursors = fakeApi.getRequests('GET /products').map(({ query }) => query.cursor);
    expect(cursors).toEqual([undefined, '0']);
  });

  test('one changed product rewrites one bucket and the header', async () => {
    const { fakeApi, phone } = await startLargeShop(1000);
    const setItem = jest.spyOn(phone.services.storage, 'setItem');
    fakeApi.data.products[255].price = 55;

    await phone.runtime.sync.refreshCatalog();

    const names = setItem.mock.calls.map(([key]) => key.split(':catalog:')[1]);
    expect(names).toEqual(['bucket:ff', 'header']);
  });

  test('a sale keeps the identity of the other products', async () => {
    const { phone } = await startLargeShop(3);
    const previousProducts = phone.listProducts();

    await phone.sellTea();

    const changedProducts = phone.listProducts().filter((item) => !previousProducts.includes(item));
    expect(changedProducts).toMatchObject([{ name: 'Tea' }]);
  });
});

describe('saved copy', () => {
  test("8,000 products fit Android's limit per key, and load with the queue intact", async () => {
    const { phone } = await startLargeShop(8000);
    const { storage } = phone.services;
    await phone.setOnline(false);
    await phone.sellTea();

    await phone.restartApp();

    const pairs = await storage.multiGet(await storage.getAllKeys());
    const maxValueBytes = Math.max(...pairs.map(([, text]) => Buffer.byteLength(text)));
    expect(maxValueBytes).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
    expect(phone.listProducts()).toHaveLength(8000);
    expect(phone.listQueue()).toHaveLength(1);
  });

  test('a copy that lacks a bucket is fetched again in full', async () => {
    const { fakeApi, phone } = await startLargeShop(3);
    await phone.services.storage.removeItem(`cache:${fakeApi.store.id}:catalog:bucket:01`);

    await phone.restartApp();

    expect(phone.listProducts()).toHaveLength(3);
  });

  test('a change that could not be saved is fetched again after a restart', async () => {
    const { fakeApi, phone } = await startShop();
    const restoreWrites = phone.failWrites(/:bucket:/);
    fakeApi.data.products[0].price = 55;
    await phone.runtime.sync.refreshCatalog();
    restoreWrites();
    fakeApi.addProduct({ name: 'Coffee' });
    await phone.runtime.sync.refreshCatalog();

    await phone.restartApp();

    expect(phone.getTea().price).toBe(55);
  });
});

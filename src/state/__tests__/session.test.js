import {
  MINUTE_MS,
  listStoredNumbers,
  runBackgroundWork,
  startShop,
} from '../../../dev/testing/testPhone';

const QR_KEY = '6647A889B4B5912BECB5D01065CCD670';

async function readAllStorage({ services: { storage } }) {
  return JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
}

function addCashier(fakeApi) {
  const cashier = fakeApi.addUser({ email: 'carl@example.com' });
  fakeApi.data.members.push({ storeId: fakeApi.store.id, userId: cashier.id, role: 'cashier' });
  return cashier;
}

async function expireSession(fakeApi) {
  fakeApi.data.sessions.length = 0;
  await runBackgroundWork(MINUTE_MS);
}

async function startSignedOutWithUnsentInvoice() {
  const shop = await startShop();
  await shop.phone.setOnline(false);
  await shop.phone.sellTea();
  await shop.phone.runtime.signOut();
  await shop.phone.setOnline(true);
  return shop;
}

describe('start', () => {
  test('a signed-in app starts offline with its store and products', async () => {
    const { phone } = await startShop();
    await phone.setOnline(false);

    await phone.restartApp();

    expect(phone.runtime.session.getActiveStore().name).toBe('Corner Tea');
    expect(phone.getTea().stock).toBe(10);
  });

  test('without an installationId, the app clears secure storage and starts signed out', async () => {
    const { phone } = await startShop();
    await phone.services.storage.removeItem('installationId');

    await phone.restartApp();

    expect(phone.runtime.session.getState().user).toBeNull();
    expect(await phone.services.secureStore.getItem('session.credentials')).toBeNull();
  });

  test('the token and the QR key are restored from secure storage only', async () => {
    const { fakeApi, phone } = await startShop();
    fakeApi.store.qrKey = QR_KEY;
    await phone.runtime.refreshStores();
    await phone.setOnline(false);

    await phone.restartApp();

    expect(phone.runtime.session.getQrKey(fakeApi.store.id)).toBe(QR_KEY);
    expect(await readAllStorage(phone)).not.toContain(QR_KEY);
    expect(await readAllStorage(phone)).not.toContain(fakeApi.data.sessions[0].token);
  });
});

describe('a 401', () => {
  test('clears the token and keeps the invoice, which is sent after sign-in', async () => {
    const { fakeApi, phone } = await startShop();
    fakeApi.data.sessions.length = 0;
    await phone.sellTea();
    expect(phone.runtime.session.getState()).toMatchObject({ token: null, isExpired: true });

    await phone.signIn();

    expect(listStoredNumbers(fakeApi)).toEqual(['AB00000001']);
  });

  test('keeps the cart for the same user', async () => {
    const { fakeApi, phone } = await startShop();
    phone.fillCart();
    await expireSession(fakeApi);

    await phone.signIn();

    expect(phone.getCart().lines).toHaveLength(1);
  });

  test("leaves the next user neither the cart nor the owner's costs", async () => {
    const { fakeApi, phone } = await startShop();
    phone.fillCart();
    await expireSession(fakeApi);

    await phone.signIn(addCashier(fakeApi));

    expect(phone.getCart().lines).toEqual([]);
    expect(await readAllStorage(phone)).not.toContain('cost');
  });
});

describe('sign-out', () => {
  test('revokes the session on the server', async () => {
    const { fakeApi, phone } = await startShop();

    await phone.runtime.signOut();
    await runBackgroundWork();

    expect(fakeApi.data.sessions).toEqual([]);
  });

  test('takes 15 seconds with unsent invoices when the server does not answer', async () => {
    const { fakeApi, phone } = await startShop();
    fakeApi.delay('POST /invoices', Infinity);
    await phone.sellTea();
    await phone.sellTea();

    phone.runtime.signOut();
    await runBackgroundWork(15_000);

    expect(phone.runtime.session.getState().user).toBeNull();
  });

  test('waits until a slow server has stored the whole queue', async () => {
    const { fakeApi, phone } = await startShop();
    fakeApi.delay('POST /invoices', 10_000);
    for (let saleIndex = 0; saleIndex < 4; saleIndex += 1) await phone.sellTea();

    phone.runtime.signOut();
    await runBackgroundWork(MINUTE_MS);

    expect(listStoredNumbers(fakeApi)).toHaveLength(4);
  });

  test('erases all store data except blocks and queue entries', async () => {
    const { phone } = await startSignedOutWithUnsentInvoice();

    const keyNames = (await phone.services.storage.getAllKeys()).map((key) => key.split(':')[0]);

    expect(keyNames.sort()).toEqual(['clockCheck', 'installationId', 'numbers', 'queue']);
    expect(phone.services.photos.clearCache).toHaveBeenCalled();
  });

  test('another member sends the unsent invoice with its original cashier', async () => {
    const { fakeApi, phone } = await startSignedOutWithUnsentInvoice();

    await phone.signIn(addCashier(fakeApi));

    expect(fakeApi.data.invoices).toMatchObject([{ userId: fakeApi.user.id }]);
  });

  test('a member can sign in and send the unsent invoice while storage is full', async () => {
    const { fakeApi, phone } = await startSignedOutWithUnsentInvoice();
    phone.failWrites(/./);

    await phone.signIn();

    expect(listStoredNumbers(fakeApi)).toEqual(['AB00000001']);
  });

  test('a user of another store neither sees nor sends the unsent invoice', async () => {
    const { fakeApi, phone } = await startSignedOutWithUnsentInvoice();
    const otherOwner = fakeApi.addUser({ email: 'other@example.com' });
    fakeApi.addStore({ userId: otherOwner.id });

    await phone.signIn(otherOwner);

    expect(phone.listQueue()).toEqual([]);
    expect(fakeApi.getRequests('POST /invoices')).toEqual([]);
    expect(phone.listQueue(fakeApi.store.id)).toHaveLength(1);
  });
});

describe('a removed member', () => {
  test('loses the store and its cached data on the next request', async () => {
    const { fakeApi, phone } = await startShop();
    fakeApi.data.members.length = 0;

    await phone.runtime.sync.refreshCatalog();
    await runBackgroundWork();

    expect(phone.runtime.session.getActiveStore()).toBeNull();
    expect(await readAllStorage(phone)).not.toContain('Tea');
  });

  test('still sends the invoices that they issued', async () => {
    const { fakeApi, phone } = await startSignedOutWithUnsentInvoice();
    fakeApi.data.members.length = 0;

    await phone.signIn();

    expect(fakeApi.getRequests('POST /invoices')).toHaveLength(1);
  });
});

describe('a chain', () => {
  async function startChain() {
    const { fakeApi, phone } = await startShop();
    const branch = fakeApi.addStore({ name: 'Branch' });
    fakeApi.addProduct({ storeId: branch.id, stock: 30 });
    fakeApi.addNumberRange({ storeId: branch.id, prefix: 'CD', end: 200 });
    await phone.runtime.refreshStores();
    await phone.selectStore(branch);
    await phone.setOnline(false);
    return { fakeApi, phone, branch };
  }

  test("an offline switch shows the other store's own cart, stock and queue", async () => {
    const { fakeApi, phone } = await startChain();
    await phone.sellTea();
    phone.fillCart();

    await phone.selectStore(fakeApi.store);

    expect(phone.getCart().lines).toEqual([]);
    expect(phone.getTea().stock).toBe(10);
    expect(phone.listQueue()).toEqual([]);
  });

  test('reconnecting sends the invoices of both stores', async () => {
    const { fakeApi, phone } = await startChain();
    await phone.sellTea();
    await phone.selectStore(fakeApi.store);
    await phone.sellTea();

    await phone.setOnline(true);

    expect(listStoredNumbers(fakeApi)).toEqual(['CD00000001', 'AB00000001']);
  });

  test('the selected store is active after a restart', async () => {
    const { phone } = await startChain();

    await phone.restartApp();

    expect(phone.runtime.session.getActiveStore().name).toBe('Branch');
  });
});

import {
  createShopApi,
  runBackgroundWork,
  startPhone,
  startShop,
} from '../../../../dev/testing/testPhone';

const RESERVE_ROUTE = 'POST /number-ranges/reserve';

describe('reserving', () => {
  test('two phones that reserve at once sell different numbers offline', async () => {
    const fakeApi = createShopApi();
    const phones = await Promise.all([1, 2].map((seed) => startPhone(fakeApi, { seed })));
    fakeApi.dropRequest('*');

    const invoices = await Promise.all(phones.map((phone) => phone.sellTea()));

    expect(invoices.map(({ number }) => number).sort()).toEqual(['AB00000001', 'AB00000051']);
  });

  test('a phone reserves again once it holds fewer than 25 numbers', async () => {
    const { phone } = await startShop();
    for (let saleIndex = 0; saleIndex < 25; saleIndex += 1) await phone.sellTea();
    expect(phone.listBlocks()).toHaveLength(1);

    await phone.sellTea();

    expect(phone.listBlocks()).toMatchObject([{ next: 27 }, { next: 51, end: 100 }]);
  });

  test("the store's last block is taken only when checkout is open", async () => {
    const { phone } = await startShop({ end: 50 });
    expect(phone.listBlocks()).toEqual([]);

    await phone.openCheckout();

    expect(phone.listBlocks()).toMatchObject([{ next: 1, end: 50 }]);
  });

  test('a lost reserve response and a restart strand no block', async () => {
    const fakeApi = createShopApi();
    fakeApi.dropResponse(RESERVE_ROUTE, { times: 1 });
    const phone = await startPhone(fakeApi);

    await phone.restartApp();

    expect(phone.listBlocks()).toMatchObject([{ next: 1, end: 50 }]);
    expect(fakeApi.data.numberBlocks).toHaveLength(1);
  });

  test('a block granted to a delayed copy of a refused request reaches the phone', async () => {
    const { fakeApi, phone } = await startShop({ end: 50 });
    fakeApi.refuse(RESERVE_ROUTE, { status: 409, code: 'NO_INVOICE_NUMBERS' }, { times: 1 });
    await phone.openCheckout();
    const [{ body }] = fakeApi.getRequests(RESERVE_ROUTE);
    await phone.runtime.getStoreApi(fakeApi.store.id).numbers.reserveBlock(body);

    await phone.runtime.sync.requestSync();

    expect(phone.listBlocks()).toMatchObject([{ next: 1, end: 50 }]);
  });

  test('reserveExtraBlock adds 50 numbers', async () => {
    const { fakeApi, phone } = await startShop();

    await phone.runtime.numberSync.reserveExtraBlock(fakeApi.store.id);

    expect(phone.listBlocks()).toMatchObject([{ end: 50 }, { end: 100 }]);
  });
});

describe('periods', () => {
  test("an offline sale at 00:00 on March 1 uses the block reserved in February's last days", async () => {
    const { fakeApi, phone } = await startShop();
    fakeApi.addNumberRange({ period: '202703', prefix: 'CD', end: 200 });
    jest.setSystemTime(new Date('2027-02-25T06:00:00Z'));
    await phone.restartApp();
    await phone.setOnline(false);
    jest.setSystemTime(new Date('2027-02-28T16:00:00Z'));

    const invoice = await phone.sellTea();

    expect(invoice.number).toBe('CD00000001');
  });

  test("February's block is not used in March", async () => {
    const { phone } = await startShop();
    jest.setSystemTime(new Date('2027-02-28T16:00:00Z'));

    await expect(phone.sellTea()).rejects.toMatchObject({ code: 'NO_INVOICE_NUMBERS' });
  });
});

describe('blocked sales', () => {
  test('an offline phone without reserved numbers cannot sell', async () => {
    const { phone } = await startShop({ end: 50 });
    await phone.setOnline(false);

    await expect(phone.sellTea()).rejects.toMatchObject({ code: 'NO_RESERVED_NUMBERS' });
  });

  test('the reason names other phones when they hold all numbers', async () => {
    const { fakeApi, phone } = await startShop({ end: 50 });
    await phone.openCheckout();

    const secondPhone = await startPhone(fakeApi, { seed: 2 });

    expect(secondPhone.getReadiness().blockedCode).toBe('NUMBERS_ON_OTHER_DEVICES');
  });
});

describe('returning', () => {
  function deleteRange({ fakeApi, phone }) {
    const [{ id, storeId }] = fakeApi.data.numberRanges;
    const { numberSync, getStoreApi } = phone.runtime;
    return numberSync.withRangeReturned(storeId, id, () =>
      getStoreApi(storeId).numbers.deleteRange(id),
    );
  }

  test('signing out online with an empty queue returns the unissued numbers', async () => {
    const { fakeApi, phone } = await startShop();
    await phone.sellTea();

    await phone.runtime.signOut();
    await runBackgroundWork();

    expect(phone.listBlocks()).toEqual([]);
    expect(fakeApi.data.numberBlocks).toMatchObject([{ start: 1, end: 1 }]);
  });

  test('signing out with an unsent invoice keeps the block', async () => {
    const { fakeApi, phone } = await startShop();
    fakeApi.dropRequest('POST /invoices');
    await phone.sellTea();

    await phone.runtime.signOut();

    expect(phone.listBlocks()).toMatchObject([{ next: 2, end: 50 }]);
  });

  test('a lost return request is repeated after the next sign-in', async () => {
    const { fakeApi, phone } = await startShop();
    fakeApi.dropRequest('POST /number-blocks/{id}/return', { times: 1 });
    await phone.runtime.signOut();
    expect(phone.listBlocks()).toEqual([]);

    await phone.signIn();

    expect(fakeApi.data.numberBlocks).toMatchObject([{ end: 0 }, { start: 1, end: 50 }]);
  });

  test("deleting a range returns the acting phone's block first", async () => {
    const shop = await startShop();

    await deleteRange(shop);

    expect(shop.fakeApi.data.numberRanges).toEqual([]);
    expect(shop.phone.listBlocks()).toEqual([]);
  });

  test('an attempt to delete a range offline keeps the block', async () => {
    const shop = await startShop();
    await shop.phone.setOnline(false);

    await expect(deleteRange(shop)).rejects.toMatchObject({ kind: 'network' });

    expect(shop.phone.listBlocks()).toHaveLength(1);
  });
});

import { listStoredNumbers, runBackgroundWork, startShop } from '../../../../dev/testing/testPhone';

const getInvoiceKey = (invoice) => `queue:invoice:${invoice.id}`;

async function startShopWithDamagedInvoice() {
  const shop = await startShop();
  await shop.phone.setOnline(false);
  const invoice = await shop.phone.sellTea();
  await shop.phone.services.storage.setItem(getInvoiceKey(invoice), '{"version":1,"da');
  await shop.phone.restartApp();
  return shop;
}

test('a sale whose write was rejected but still persisted is not sent after a restart', async () => {
  const { fakeApi, phone } = await startShop();
  const { storage } = phone.services;
  const { setItem } = storage;
  storage.setItem = async (key, text) => {
    await setItem(key, text);
    throw new Error('Failed to write manifest file.');
  };
  await expect(phone.sellTea()).rejects.toMatchObject({ code: 'STORAGE_FULL' });
  storage.setItem = setItem;

  await phone.restartApp();

  expect(listStoredNumbers(fakeApi)).toEqual([]);
});

test('a response that reaches a stopped runtime does not move the saved cursor back', async () => {
  const { fakeApi, phone } = await startShop();
  fakeApi.delay('GET /number-availability', 5000, { times: 1 });
  phone.runtime.sync.requestSync();
  await runBackgroundWork();
  await phone.restartApp();
  await phone.sellTea();
  await runBackgroundWork(5000);
  await phone.restartApp();

  const invoice = await phone.sellTea();

  expect(invoice.number).toBe('AB00000002');
});

test("a phone that starts as a new device holds none of the former device's blocks", async () => {
  const { phone } = await startShop();
  await phone.services.storage.removeItem('installationId');

  await phone.restartApp();

  expect(phone.listBlocks()).toEqual([]);
});

test('an invoice in a newer format version stops the start', async () => {
  const { phone } = await startShop();
  await phone.services.storage.setItem(getInvoiceKey({ id: '1' }), '{"version":99,"data":{}}');

  await expect(phone.restartApp()).rejects.toThrow('format version 99');
});

describe('an invoice record that cannot be parsed', () => {
  test('is reported', async () => {
    const { phone } = await startShopWithDamagedInvoice();

    expect(phone.runtime.queue.getState().damagedInvoiceKeys).toHaveLength(1);
  });

  test('keeps its number used', async () => {
    const { phone } = await startShopWithDamagedInvoice();

    const invoice = await phone.sellTea();

    expect(invoice.number).toBe('AB00000002');
  });

  test('is not reported again after it was acknowledged', async () => {
    const { phone } = await startShopWithDamagedInvoice();
    await phone.runtime.queue.acknowledgeDamagedInvoices();

    await phone.restartApp();

    expect(phone.runtime.queue.getState().damagedInvoiceKeys).toEqual([]);
  });
});

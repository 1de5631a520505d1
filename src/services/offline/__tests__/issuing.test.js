import { listStoredNumbers, runBackgroundWork, startShop } from '../../../../dev/testing/testPhone';

test('a confirmed sale takes the first number and reaches the server', async () => {
  const { fakeApi, phone } = await startShop();

  const invoice = await phone.sellTea();

  expect(invoice).toMatchObject({ number: 'AB00000001', total: 50, uploadState: 'pending' });
  expect(listStoredNumbers(fakeApi)).toEqual(['AB00000001']);
  expect(phone.listQueue()).toEqual([]);
});

test('a sale is issued and its cart cleared while the server does not answer', async () => {
  const { fakeApi, phone } = await startShop();
  fakeApi.delay('*', Infinity);
  await phone.sellTea();

  const invoice = await phone.sellTea();

  expect(invoice.number).toBe('AB00000002');
  expect(phone.getCart().lines).toEqual([]);
});

test('a confirm handler that fires twice issues one invoice with one number', async () => {
  const { fakeApi, phone } = await startShop();
  const sale = phone.fillCart();

  await Promise.all([phone.runtime.issueInvoice(sale), phone.runtime.issueInvoice(sale)]);
  await phone.sellTea();

  expect(listStoredNumbers(fakeApi)).toEqual(['AB00000001', 'AB00000002']);
});

test('a confirmation that is repeated after the sync returns the same invoice', async () => {
  const { phone } = await startShop();
  const sale = phone.fillCart();
  await phone.runtime.issueInvoice(sale);
  await runBackgroundWork();

  const invoice = await phone.runtime.issueInvoice(sale);

  expect(invoice.number).toBe('AB00000001');
});

test('a cart that is left without confirming uses no number', async () => {
  const { fakeApi, phone } = await startShop();
  phone.runtime.cartStore.getState().removeCart(fakeApi.store.id, phone.fillCart().id);

  const invoice = await phone.sellTea();

  expect(invoice.number).toBe('AB00000001');
});

test('a sale that the server would refuse is not issued and uses no number', async () => {
  const { phone } = await startShop();
  const sale = { ...phone.fillCart(), discount: { type: 'amount', value: 50 } };

  await expect(phone.runtime.issueInvoice(sale)).rejects.toMatchObject({ code: 'TOTAL_TOO_SMALL' });

  expect(phone.listBlocks()).toMatchObject([{ next: 1 }]);
});

test('a kill between the commit and clearing the cart leaves one invoice and an empty cart', async () => {
  const { fakeApi, phone } = await startShop();
  const sale = phone.fillCart();
  await runBackgroundWork();
  const restoreWrites = phone.failWrites(/:checkout$/);
  await phone.runtime.issueInvoice(sale);
  await runBackgroundWork();
  restoreWrites();

  await phone.restartApp();

  expect(phone.getCart().lines).toEqual([]);
  expect(listStoredNumbers(fakeApi)).toEqual(['AB00000001']);
});

test('after a restart, numbering continues above the queued invoices', async () => {
  const { phone } = await startShop();
  await phone.setOnline(false);
  await phone.sellTea();
  await phone.restartApp();

  const invoice = await phone.sellTea();

  expect(invoice.number).toBe('AB00000002');
});

test('a synced number is not reused when the block cursor could not be saved', async () => {
  const { phone } = await startShop();
  phone.failWrites(/^numbers:/);
  await phone.sellTea();
  await phone.restartApp();

  const invoice = await phone.sellTea();

  expect(invoice.number).toBe('AB00000002');
});

test('a full cache is evicted to make room for the invoice', async () => {
  const { phone } = await startShop();
  const { storage } = phone.services;
  const { setItem } = storage;
  storage.setItem = async (key, text) => {
    const keys = await storage.getAllKeys();
    if (keys.some((storedKey) => storedKey.startsWith('cache:'))) throw new Error('Disk is full');
    return setItem(key, text);
  };

  const invoice = await phone.sellTea();

  expect(invoice.number).toBe('AB00000001');
});

test('a sale that cannot be saved is refused, and keeps its cart and its number', async () => {
  const { phone } = await startShop();
  phone.failWrites(/./);

  await expect(phone.sellTea()).rejects.toMatchObject({ code: 'STORAGE_FULL' });

  expect(phone.getCart().lines).toHaveLength(1);
  expect(phone.listBlocks()).toMatchObject([{ next: 1 }]);
});

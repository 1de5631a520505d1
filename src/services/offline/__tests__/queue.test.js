import {
  MINUTE_MS,
  listStoredNumbers,
  runBackgroundWork,
  startShop,
} from '../../../../dev/testing/testPhone';
import { listLocalInvoices } from '../localInvoices';

const SEND_ROUTE = 'POST /invoices';
const UNAVAILABLE = { status: 503, code: 'SERVICE_UNAVAILABLE' };
const REFUSAL = { status: 409, code: 'NUMBER_NOT_RESERVED' };

async function startShopWithFailedSend(refusal = UNAVAILABLE) {
  const shop = await startShop();
  shop.fakeApi.refuse(SEND_ROUTE, refusal, { times: 1 });
  return { ...shop, invoice: await shop.phone.sellTea() };
}

describe('delivery', () => {
  test('a lost response and a retry give one invoice and stock 9', async () => {
    const { fakeApi, phone } = await startShop();
    fakeApi.dropResponse(SEND_ROUTE, { times: 1 });
    await phone.sellTea();

    await phone.runtime.sync.retryQueue();

    expect(listStoredNumbers(fakeApi)).toEqual(['AB00000001']);
    expect(phone.getTea().stock).toBe(9);
    expect(phone.listQueue()).toEqual([]);
  });

  test('reconnecting and tapping Retry at the same moment sends the invoice once', async () => {
    const { fakeApi, phone } = await startShop();
    await phone.setOnline(false);
    await phone.sellTea();

    await Promise.all([phone.setOnline(true), phone.runtime.sync.retryQueue()]);

    expect(fakeApi.getRequests(SEND_ROUTE)).toHaveLength(1);
  });

  test('an offline sale is sent after the app was killed', async () => {
    const { fakeApi, phone } = await startShop();
    await phone.setOnline(false);
    await phone.sellTea();
    phone.runtime.stop();
    await phone.setOnline(true);

    await phone.restartApp();

    expect(listStoredNumbers(fakeApi)).toEqual(['AB00000001']);
  });

  test('when the network drops after the first of three, two stay pending and follow later', async () => {
    const { fakeApi, phone } = await startShop();
    await phone.setOnline(false);
    for (let saleIndex = 0; saleIndex < 3; saleIndex += 1) await phone.sellTea();
    fakeApi.delay(SEND_ROUTE, 100, { times: 1 });
    await phone.setOnline(true);
    await phone.setOnline(false);
    await runBackgroundWork(100);
    expect(phone.listQueue()).toMatchObject([{ status: 'pending' }, { status: 'pending' }]);

    await phone.setOnline(true);

    expect(listStoredNumbers(fakeApi)).toEqual(['AB00000001', 'AB00000002', 'AB00000003']);
  });

  test('a refused invoice shows as failed with its reason', async () => {
    const { phone } = await startShopWithFailedSend(REFUSAL);

    expect(phone.listQueue()).toMatchObject([
      { status: 'failed', error: { code: 'NUMBER_NOT_RESERVED' } },
    ]);
  });

  test('a refused invoice still shows as failed after an offline restart and Retry', async () => {
    const { phone } = await startShopWithFailedSend(REFUSAL);
    await phone.setOnline(false);
    await phone.restartApp();

    await phone.runtime.sync.retryQueue();

    expect(phone.listQueue()).toMatchObject([
      { status: 'failed', error: { code: 'NUMBER_NOT_RESERVED' } },
    ]);
  });

  test('a refused invoice that is stored later leaves no key in storage', async () => {
    const { phone, invoice } = await startShopWithFailedSend(REFUSAL);

    await phone.restartApp();

    expect(String(await phone.services.storage.getAllKeys())).not.toContain(invoice.id);
  });

  test.each([REFUSAL, { status: 500, code: 'INTERNAL_ERROR' }])(
    'an invoice that gets $status does not block the next one',
    async (refusal) => {
      const { fakeApi, phone } = await startShop();
      await phone.setOnline(false);
      await phone.sellTea();
      await phone.sellTea();
      fakeApi.refuse(SEND_ROUTE, refusal, { times: 1 });

      await phone.setOnline(true);

      expect(listStoredNumbers(fakeApi)).toEqual(['AB00000002']);
    },
  );

  test.each(['<html>Log in to this Wi-Fi</html>', '', { ok: true }])(
    'status 200 with the body %j does not remove the invoice from the queue',
    async (data) => {
      const { phone } = await startShop();
      const { httpAdapter } = phone.services;
      phone.services.httpAdapter = async (config) =>
        config.url === '/invoices' ? { status: 200, data, config } : httpAdapter(config);
      await phone.restartApp();

      await phone.sellTea();

      expect(phone.listQueue()).toMatchObject([{ status: 'pending' }]);
    },
  );

  test('a synced invoice stays listed for data that was fetched before the sync', async () => {
    const { fakeApi, phone } = await startShop();
    await phone.sellTea();
    const queueState = phone.runtime.queue.getState();

    expect(listLocalInvoices(queueState, fakeApi.store.id, Date.now() - 1)).toHaveLength(1);
    expect(listLocalInvoices(queueState, fakeApi.store.id, Date.now() + 1)).toHaveLength(0);
  });
});

describe('backoff', () => {
  test('a failing send is repeated after 1, 5 and 30 minutes, then hourly', async () => {
    const { fakeApi, phone } = await startShop();
    fakeApi.refuse(SEND_ROUTE, UNAVAILABLE);
    await phone.sellTea();
    const retryMinutes = [];

    for (let minute = 1; minute <= 160; minute += 1) {
      await runBackgroundWork(MINUTE_MS);
      if (fakeApi.getRequests(SEND_ROUTE).length > retryMinutes.length + 1)
        retryMinutes.push(minute);
    }

    expect(retryMinutes).toEqual([1, 6, 36, 96, 156]);
  });

  test('returning to the foreground sends at once', async () => {
    const { fakeApi, phone } = await startShopWithFailedSend();

    phone.services.appState.setActive(false);
    phone.services.appState.setActive(true);
    await runBackgroundWork();

    expect(listStoredNumbers(fakeApi)).toEqual(['AB00000001']);
  });

  test('syncInvoice sends at once', async () => {
    const { fakeApi, phone, invoice } = await startShopWithFailedSend();

    await phone.runtime.sync.syncInvoice(invoice.id);

    expect(listStoredNumbers(fakeApi)).toEqual(['AB00000001']);
  });

  test('syncInvoice rejects with the cause while offline', async () => {
    const { phone, invoice } = await startShopWithFailedSend();
    await phone.setOnline(false);

    await expect(phone.runtime.sync.syncInvoice(invoice.id)).rejects.toMatchObject({
      code: 'NETWORK_UNAVAILABLE',
    });
  });
});

describe('print counts', () => {
  test('prints of a queued invoice survive a restart and follow the invoice', async () => {
    const { fakeApi, phone } = await startShop();
    await phone.setOnline(false);
    const invoice = await phone.sellTea();
    await phone.runtime.recordPrintCount(invoice, 1);
    await phone.runtime.recordPrintCount(invoice, 2);
    await phone.restartApp();

    await phone.setOnline(true);

    expect(fakeApi.data.invoices).toMatchObject([{ printCount: 2 }]);
  });

  test('a print during the sending of an earlier count is sent too', async () => {
    const { fakeApi, phone } = await startShop();
    const invoice = await phone.sellTea();
    fakeApi.delay('PUT /invoices/{id}/print-count', 100, { times: 1 });
    await phone.runtime.recordPrintCount(invoice, 1);
    await runBackgroundWork();

    await phone.runtime.recordPrintCount(invoice, 2);
    await runBackgroundWork(100);

    expect(fakeApi.data.invoices).toMatchObject([{ printCount: 2 }]);
  });
});

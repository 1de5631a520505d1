import { describe, expect, test } from 'vitest';
import { issueAllowance, postVoid } from '../factories/invoices.js';
import {
  buildShopeeFile,
  createOnlineSeller,
  importOrders,
  invoiceOrders,
} from '../factories/onlineOrders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function arrangeInvoicedOrder(row = {}, sellerOptions) {
  const seller = await createOnlineSeller(server, sellerOptions);
  const [invoice] = await invoiceOrders(seller, buildShopeeFile([row]));
  return { seller, invoice };
}

async function arrangeVoidedOrder() {
  const { seller, invoice } = await arrangeInvoicedOrder();
  await postVoid(seller, invoice);
  return { seller, invoice };
}

async function importOrder(seller, row = {}) {
  return (await importOrders(seller, buildShopeeFile([row]))).orders[0];
}

function detachInvoice(seller, invoice) {
  return seller.client.delete(`/order-invoices/${invoice.id}`);
}

describe('an invoiced order in a later file', () => {
  test.each([
    [{ 訂單狀態: '已取消' }, 'void'],
    [{ 退貨數量: '2' }, 'void'],
    [{ 退貨數量: '1' }, 'allowance'],
    [{ '退貨 / 退款狀態': '已退款' }, 'allowance'],
  ])('with %j needs the correction "%s"', async (row, correction) => {
    const { seller } = await arrangeInvoicedOrder();

    expect(await importOrder(seller, row)).toMatchObject({
      status: 'needsCorrection',
      correction,
      invoice: { number: 'AB00000001' },
    });
  });

  test('that is cancelled after the void deadline needs an allowance', async () => {
    server.clock.set('2027-02-28T06:00:00Z');
    const { seller } = await arrangeInvoicedOrder();
    server.clock.set('2027-03-12T16:00:00Z');

    expect((await importOrder(seller, { 訂單狀態: '已取消' })).correction).toBe('allowance');
  });

  test('needs nothing once its return has an allowance', async () => {
    const { seller, invoice } = await arrangeInvoicedOrder();
    await issueAllowance(seller, invoice, { amount: 50 });

    expect((await importOrder(seller, { 退貨數量: '1' })).status).toBe('invoiced');
  });

  test('needs another allowance after a second return', async () => {
    const { seller, invoice } = await arrangeInvoicedOrder({ 數量: '3' });
    await issueAllowance(seller, invoice, { amount: 50 });

    expect((await importOrder(seller, { 數量: '3', 退貨數量: '2' })).correction).toBe('allowance');
  });

  test('needs nothing if it was invoiced after the return', async () => {
    const { seller } = await arrangeInvoicedOrder({ 退貨數量: '1' });
    expect((await importOrder(seller, { 退貨數量: '1' })).status).toBe('invoiced');
  });

  test('needs its allowance although the store has since begun to collect shipping', async () => {
    const row = { 買家支付運費: '60' };
    const { seller } = await arrangeInvoicedOrder(row, { collectsShipping: false });
    await seller.client.patch('/stores/current').send({ collectsShipping: true });

    expect((await importOrder(seller, { ...row, 退貨數量: '1' })).correction).toBe('allowance');
  });
});

describe('an order with a voided invoice', () => {
  test('is not ready when its file is imported again', async () => {
    const { seller } = await arrangeVoidedOrder();
    expect((await importOrder(seller)).status).toBe('voided');
  });

  test('is skipped once it is cancelled', async () => {
    const { seller } = await arrangeVoidedOrder();
    expect((await importOrder(seller, { 訂單狀態: '已取消' })).status).toBe('skipped');
  });

  test('gets a new invoice after the voided one is detached', async () => {
    const { seller, invoice } = await arrangeVoidedOrder();

    await detachInvoice(seller, invoice).expect(204);

    expect(await invoiceOrders(seller, buildShopeeFile([{}]))).toMatchObject([
      { number: 'AB00000002', orderNumber: 'A1' },
    ]);
  });

  test('keeps its new invoice when the detach request is repeated', async () => {
    const { seller, invoice } = await arrangeVoidedOrder();
    await detachInvoice(seller, invoice);
    await invoiceOrders(seller, buildShopeeFile([{}]));

    await detachInvoice(seller, invoice).expect(204);

    expect((await importOrder(seller)).status).toBe('invoiced');
  });
});

test('an invoice that is not voided cannot be detached', async () => {
  const { seller, invoice } = await arrangeInvoicedOrder();
  expect((await detachInvoice(seller, invoice)).body.code).toBe('ORDER_ALREADY_INVOICED');
});

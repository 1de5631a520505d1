import { randomUUID } from 'node:crypto';
import officeCrypto from 'officecrypto-tool';
import { describe, expect, test } from 'vitest';
import { createOwner } from '../factories/accounts.js';
import {
  buildShopeeFile,
  buildShopeeWorkbook,
  buildTemplateFile,
  createSeller,
  fetchPreview,
  importOrders,
  invoiceOrders,
  issueBatch,
  uploadOrderFile,
} from '../factories/onlineOrders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('uploading', () => {
  test('a protected workbook opens with its password', async () => {
    const content = officeCrypto.encrypt(await buildShopeeWorkbook([{}]), { password: '密碼123' });
    const upload = uploadOrderFile(await createOwner(server), content);

    const response = await upload.set('X-File-Password', Buffer.from('密碼123').toString('base64'));

    expect(response.status).toBe(201);
  });

  test("the recipient's name, phone number and address are not stored", async () => {
    const { id } = await importOrders(await createOwner(server), buildShopeeFile([{}]));

    const { rows } = await server.pool.query(
      'SELECT * FROM order_imports JOIN imported_orders ON import_id = id WHERE id = $1',
      [id],
    );

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toMatch(/王小明|0912345678|範例路/);
  });

  test('a repeated upload stores one import', async () => {
    const owner = await createOwner(server);
    const query = { id: randomUUID(), fileName: '訂單 (1), 50%.csv' };

    await uploadOrderFile(owner, buildTemplateFile([{}]), query).expect(201);
    await uploadOrderFile(owner, buildTemplateFile([{}]), query).expect(201);

    expect((await owner.client.get('/order-imports')).body).toMatchObject([
      { fileName: '訂單 (1), 50%.csv', orderCount: 1, invoicedCount: 0 },
    ]);
  });

  test('the 21st import removes the first', async () => {
    const owner = await createOwner(server);
    for (let index = 1; index <= 21; index += 1) {
      await uploadOrderFile(owner, buildTemplateFile([{}]), { fileName: `${index}.csv` });
    }

    const { body } = await owner.client.get('/order-imports');

    expect([body.length, body.at(-1).fileName]).toEqual([20, '2.csv']);
  });
});

test("a store's first preview has no answer on shipping", async () => {
  const preview = await importOrders(await createOwner(server), buildTemplateFile([{}]));
  expect(preview.collectsShipping).toBeNull();
});

test("another store's import can be neither read nor issued", async () => {
  const preview = await importOrders(await createSeller(server), buildTemplateFile([{}]));
  const otherSeller = await createSeller(server);

  const responses = await Promise.all([
    otherSeller.client.get(`/order-imports/${preview.id}`),
    otherSeller.client.get(`/order-imports/${preview.id}/invoices`),
    issueBatch(otherSeller, preview),
  ]);

  expect(responses.map((response) => response.status)).toEqual([404, 404, 404]);
});

describe('item links', () => {
  async function arrangeUnmatchedItem() {
    const seller = await createSeller(server);
    const preview = await importOrders(seller, buildTemplateFile([{ 'Product name': 'Gift box' }]));
    const { itemKey } = preview.orders[0].items[0];
    const setLink = (productId) =>
      seller.client.put('/order-item-links').send({ itemKey, productId });
    return { seller, preview, setLink };
  }

  test('a link applies to later files', async () => {
    const { seller, setLink } = await arrangeUnmatchedItem();
    await setLink(seller.tea.id).expect(204);

    const [invoice] = await invoiceOrders(
      seller,
      buildTemplateFile([{ 'Product name': 'Gift box' }]),
    );

    expect(invoice.lines).toMatchObject([{ productId: seller.tea.id, name: 'Tea' }]);
  });

  test('a null product removes the link', async () => {
    const { seller, preview, setLink } = await arrangeUnmatchedItem();
    await setLink(seller.tea.id);

    await setLink(null).expect(204);

    expect((await fetchPreview(seller, preview)).orders[0].items[0].productName).toBeNull();
  });

  test("another store's product is refused", async () => {
    const { setLink } = await arrangeUnmatchedItem();
    const response = await setLink((await createSeller(server)).tea.id);
    expect(response.body.code).toBe('PRODUCT_NOT_FOUND');
  });
});

describe('an invoiced order in a later file', () => {
  async function arrangeInvoicedOrder(row = {}) {
    const seller = await createSeller(server);
    const [invoice] = await invoiceOrders(seller, buildShopeeFile([row]));
    const importAgain = async (laterRow) =>
      (await importOrders(seller, buildShopeeFile([laterRow]))).orders[0];
    const postToInvoice = (path, body) =>
      seller.client.post(`/invoices/${invoice.id}/${path}`).send({ id: randomUUID(), ...body });
    return { importAgain, postToInvoice };
  }

  test.each([
    [{ 訂單狀態: '已取消' }, 'void'],
    [{ 退貨數量: '2' }, 'void'],
    [{ 退貨數量: '1' }, 'allowance'],
    [{ '退貨 / 退款狀態': '已退款' }, 'allowance'],
  ])('with %j needs the correction "%s"', async (row, correction) => {
    const { importAgain } = await arrangeInvoicedOrder();

    expect(await importAgain(row)).toMatchObject({
      status: 'needsCorrection',
      correction,
      invoice: { number: 'AB00000001' },
    });
  });

  test('that is cancelled after the void deadline needs an allowance', async () => {
    server.clock.set('2027-02-28T06:00:00Z');
    const { importAgain } = await arrangeInvoicedOrder();
    server.clock.set('2027-03-12T16:00:00Z');

    expect((await importAgain({ 訂單狀態: '已取消' })).correction).toBe('allowance');
  });

  test('needs nothing once its invoice is voided', async () => {
    const { importAgain, postToInvoice } = await arrangeInvoicedOrder();
    await postToInvoice('void', { reason: 'Cancelled', isProofReturned: true });

    expect((await importAgain({ 訂單狀態: '已取消' })).status).toBe('invoiced');
  });

  test('needs nothing once its return has an allowance', async () => {
    const { importAgain, postToInvoice } = await arrangeInvoicedOrder();
    await postToInvoice('allowances', { lines: [{ lineId: 1, qty: 1, amount: 50 }] });

    expect((await importAgain({ 退貨數量: '1' })).status).toBe('invoiced');
  });

  test('needs another allowance after a second return', async () => {
    const { importAgain, postToInvoice } = await arrangeInvoicedOrder({ 數量: '3' });
    await postToInvoice('allowances', { lines: [{ lineId: 1, qty: 1, amount: 50 }] });

    expect((await importAgain({ 數量: '3', 退貨數量: '2' })).correction).toBe('allowance');
  });

  test('needs nothing if it was invoiced after the return', async () => {
    const { importAgain } = await arrangeInvoicedOrder({ 退貨數量: '1' });
    expect((await importAgain({ 退貨數量: '1' })).status).toBe('invoiced');
  });
});

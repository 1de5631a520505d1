import { randomUUID } from 'node:crypto';
import officeCrypto from 'officecrypto-tool';
import { describe, expect, test } from 'vitest';
import { createOwner } from '../factories/accounts.js';
import {
  buildShopeeFile,
  buildShopeeWorkbook,
  buildTemplateFile,
  createOnlineSeller,
  fetchFirstOrder,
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
  const preview = await importOrders(await createOnlineSeller(server), buildTemplateFile([{}]));
  const otherSeller = await createOnlineSeller(server);

  const responses = await Promise.all([
    otherSeller.client.get(`/order-imports/${preview.id}`),
    otherSeller.client.get(`/order-imports/${preview.id}/invoices`),
    issueBatch(otherSeller, preview),
  ]);

  expect(responses.map((response) => response.status)).toEqual([404, 404, 404]);
});

describe('item links', () => {
  async function arrangeUnmatchedItem() {
    const seller = await createOnlineSeller(server);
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

    expect((await fetchFirstOrder(seller, preview)).items[0].productName).toBeNull();
  });

  test("another store's product is refused", async () => {
    const { setLink } = await arrangeUnmatchedItem();
    const response = await setLink((await createOnlineSeller(server)).tea.id);
    expect(response.body.code).toBe('PRODUCT_NOT_FOUND');
  });
});

describe('an order that a later file', () => {
  async function arrangeEarlierImport(laterRow) {
    const seller = await createOnlineSeller(server);
    const preview = await importOrders(seller, buildShopeeFile([{}]));
    await importOrders(seller, buildShopeeFile([{ 訂單編號: 'A0' }, laterRow]));
    return { seller, preview };
  }

  test('cancels cannot be issued from the earlier one', async () => {
    const { seller, preview } = await arrangeEarlierImport({ 訂單狀態: '已取消' });
    expect((await issueBatch(seller, preview)).body.code).toBe('ORDER_NOT_READY');
  });

  test('changes is skipped in the earlier one', async () => {
    const { seller, preview } = await arrangeEarlierImport({ 數量: '3' });

    expect(await fetchFirstOrder(seller, preview)).toMatchObject({
      status: 'skipped',
      cause: { code: 'ORDER_SUPERSEDED' },
    });
  });

  test('repeats stays ready in the earlier one', async () => {
    const { seller, preview } = await arrangeEarlierImport({});
    expect((await fetchFirstOrder(seller, preview)).status).toBe('ready');
  });
});

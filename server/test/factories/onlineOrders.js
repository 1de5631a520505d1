import { randomUUID } from 'node:crypto';
import { writeCsv, writeWorkbook } from '../../src/tables/writeTable.js';
import { createOwner } from './accounts.js';
import { createTestProduct } from './catalog.js';
import { createTestRange } from './numbers.js';

const TEMPLATE_ROW = {
  'Order number': 'A1',
  'Product name': 'Tea',
  'SKU or barcode': '',
  Quantity: '2',
  'Unit price': '50',
  Shipping: '',
  Discount: '',
  'Buyer tax ID': '',
  Carrier: '',
  'Donation code': '',
};

const SHOPEE_ROW = {
  訂單編號: 'A1',
  訂單狀態: '待出貨',
  '退貨 / 退款狀態': '',
  買家支付運費: '0.00',
  蝦皮負擔優惠券: '25.00',
  賣家負擔優惠券: '0.00',
  商品名稱: 'Tea',
  商品選項名稱: '',
  商品原價: '60.00',
  商品活動價格: '50.00',
  主商品貨號: '',
  商品選項貨號: '',
  數量: '2',
  退貨數量: '0',
  收件者姓名: '王小明',
  收件者電話: '0912345678',
  收件地址: '臺北市中正區範例路 1 號',
};

function buildSheet(defaultRow, rowOverrides) {
  const columns = Object.keys(defaultRow).map((key) => ({ key, header: key }));
  return { name: 'orders', columns, rows: rowOverrides.map((row) => ({ ...defaultRow, ...row })) };
}

/** Writes a template file. Each row is order A1 for two Tea at 50, except for its overrides. */
export function buildTemplateFile(rowOverrides) {
  return writeCsv(buildSheet(TEMPLATE_ROW, rowOverrides));
}

/** Like `buildTemplateFile`, with Shopee's columns. CSV reads much faster than a workbook. */
export function buildShopeeFile(rowOverrides) {
  return writeCsv(buildSheet(SHOPEE_ROW, rowOverrides));
}

export function buildShopeeWorkbook(rowOverrides) {
  return writeWorkbook([buildSheet(SHOPEE_ROW, rowOverrides)]);
}

export function buildNumberedRows(orderCount) {
  return Array.from({ length: orderCount }, (_, index) => ({ 'Order number': `A${index + 1}` }));
}

/** Creates an owner with Tea and the numbers AB00000001 to `numberCount`. */
export async function createOnlineSeller(
  server,
  { numberCount = 50, collectsShipping = true } = {},
) {
  const owner = await createOwner(server);
  await owner.client.patch('/stores/current').send({ collectsShipping }).expect(200);
  await createTestRange(server.dependencies, owner.actor, { end: numberCount });
  return { ...owner, tea: await createTestProduct(server.dependencies, owner.actor) };
}

export function uploadOrderFile(seller, content, query) {
  return seller.client
    .post('/order-imports')
    .query({ id: randomUUID(), fileName: 'orders.xlsx', ...query })
    .type('application/octet-stream')
    .send(content);
}

export async function fetchPreview(seller, { id }) {
  return (await seller.client.get(`/order-imports/${id}`).expect(200)).body;
}

/** Uploads `content` and returns the preview. */
export async function importOrders(seller, content) {
  const response = await uploadOrderFile(seller, content).expect(201);
  return fetchPreview(seller, response.body);
}

/** Sends one issue request for the ready orders of `preview`. */
export function issueBatch(seller, { id, orders, collectsShipping }) {
  const orderKeys = orders
    .filter(({ status }) => status === 'ready')
    .map(({ orderKey }) => orderKey);
  return seller.client.post(`/order-imports/${id}/invoices`).send({ orderKeys, collectsShipping });
}

export async function fetchFirstOrder(seller, preview) {
  return (await fetchPreview(seller, preview)).orders[0];
}

async function fetchOrderInvoices(seller, { id }) {
  return (await seller.client.get(`/order-imports/${id}/invoices`).expect(200)).body;
}

/** Imports and issues a file of at most 200 orders. Returns their invoices. */
export async function invoiceOrders(seller, content) {
  const preview = await importOrders(seller, content);
  await issueBatch(seller, preview).expect(200);
  return fetchOrderInvoices(seller, preview);
}

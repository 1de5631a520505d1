import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ApiError } from '../../src/errors/ApiError.js';
import {
  calculateOrderAmounts,
  classifyNewOrder,
} from '../../src/features/onlineOrders/classifyOrder.js';
import { readOrderFile } from '../../src/features/onlineOrders/readOrderFile.js';
import { buildTemplateSheet } from '../../src/features/onlineOrders/template.js';
import { writeWorkbook } from '../../src/tables/writeTable.js';
import {
  buildNumberedRows,
  buildShopeeFile,
  buildShopeeWorkbook,
  buildTemplateFile,
} from '../factories/onlineOrders.js';

async function readOrders(content, { collectsShipping = true } = {}) {
  const { orders } = await readOrderFile(await content);
  return orders.map((order) => {
    const amounts = calculateOrderAmounts(order, collectsShipping);
    return { ...order, ...amounts, ...classifyNewOrder(order, amounts) };
  });
}

describe('the template', () => {
  test.each(['en', 'zh-TW'])('in %s reads back once it is filled in', async (language) => {
    const row = {
      orderNumber: 'A1',
      name: 'Tea',
      sku: 'T-1',
      qty: 2,
      unitPrice: 50,
      shipping: 60,
      discount: 10,
      buyerTaxId: '04595252',
      carrier: '/AB12+34',
    };
    const content = writeWorkbook([{ ...buildTemplateSheet(language), rows: [row] }]);

    expect(await readOrders(content)).toMatchObject([
      {
        total: 150,
        items: [{ codes: ['T-1'] }],
        buyer: { buyerTaxId: '04595252', carrier: '/AB12+34' },
      },
    ]);
  });

  test('rows of one order need not be adjacent', async () => {
    const content = buildTemplateFile([{}, { 'Order number': 'A2' }, {}]);

    expect(await readOrders(content)).toMatchObject([
      { orderNumber: 'A1', total: 200 },
      { orderNumber: 'A2', total: 100 },
    ]);
  });

  test.each(['60', '0', ''])('shipping 60 counts once when the next row has "%s"', async (text) => {
    const [order] = await readOrders(buildTemplateFile([{ Shipping: '60' }, { Shipping: text }]));
    expect(order.total).toBe(260);
  });

  test('shipping is left out when the seller does not collect it', async () => {
    const [order] = await readOrders(buildTemplateFile([{ Shipping: '60' }]), {
      collectsShipping: false,
    });
    expect(order.total).toBe(100);
  });

  test('currency signs and full-width digits are read', async () => {
    const [order] = await readOrders(
      buildTemplateFile([{ Quantity: '２', 'Unit price': 'NT$1,200' }]),
    );
    expect(order.total).toBe(2400);
  });

  test('a tax ID gets back the leading zero that a spreadsheet dropped', async () => {
    const [order] = await readOrders(buildTemplateFile([{ 'Buyer tax ID': '4595252' }]));
    expect(order.buyer.buyerTaxId).toBe('04595252');
  });

  test('a row of totals is not an order', async () => {
    const content = buildTemplateFile([{}, { 'Order number': '合計', 'Product name': '' }]);
    expect(await readOrders(content)).toHaveLength(1);
  });

  test('an unknown header is reported', async () => {
    const content = Buffer.from(
      'Order number,Product name,Quantity,Unit price,Shiping\nA1,Tea,1,50,60',
    );
    expect((await readOrderFile(content)).ignoredHeaders).toEqual(['Shiping']);
  });
});

describe('a faulty order', () => {
  test.each([
    [{ Quantity: '1.5' }, { code: 'CELL_FRACTIONAL', field: 'qty', text: '1.5' }],
    [{ Quantity: '0' }, { code: 'NUMBER_TOO_SMALL', field: 'qty' }],
    [{ 'Unit price': '' }, { code: 'VALUE_REQUIRED', field: 'unitPrice' }],
    [{ 'Product name': '' }, { code: 'VALUE_REQUIRED', field: 'name' }],
    [{ 'Order number': '2.70108E+13' }, { code: 'CELL_SCIENTIFIC_NOTATION', field: 'orderNumber' }],
    [{ 'SKU or barcode': '4.71E+12' }, { code: 'CELL_SCIENTIFIC_NOTATION', field: 'sku' }],
    [{ Discount: '101' }, { code: 'DISCOUNT_EXCEEDS_SUBTOTAL' }],
    [{ Quantity: '9999', 'Unit price': '9999999' }, { code: 'TOTAL_TOO_LARGE' }],
  ])('with %j has the cause %j', async (row, expectedCause) => {
    expect(await readOrders(buildTemplateFile([row]))).toMatchObject([
      { status: 'faulty', cause: { ...expectedCause, rowNumber: 2 } },
    ]);
  });

  test.each([
    [{ 'Buyer tax ID': '1234' }, 'TAX_ID_LENGTH'],
    [{ 'Buyer tax ID': '04595253' }, 'ORDER_TAX_ID_MISTYPED'],
    [{ Carrier: '/ABC,123' }, 'CARRIER_INVALID'],
    [{ Carrier: '/AB12+34', 'Donation code': '168' }, 'CARRIER_WITH_DONATION'],
  ])('with %j has the cause %s, and its buyer can be corrected', async (row, code) => {
    expect(await readOrders(buildTemplateFile([row]))).toMatchObject([
      { status: 'faulty', cause: { code }, correction: 'buyer' },
    ]);
  });

  test('names the row whose discount differs from an earlier one', async () => {
    const [order] = await readOrders(buildTemplateFile([{ Discount: '10' }, { Discount: '20' }]));
    expect(order.cause).toEqual({ code: 'ORDER_VALUES_DIFFER', field: 'discount', rowNumber: 3 });
  });

  test('has more than 200 lines when shipping is counted', async () => {
    const [order] = await readOrders(buildTemplateFile(Array(200).fill({ Shipping: '60' })));
    expect(order.cause.code).toBe('TOO_MANY_LINES');
  });
});

test.each([
  ['ORDER_NUMBER_MISSING', () => buildTemplateFile([{}, { 'Order number': '' }])],
  ['ORDER_ROW_SHIFTED', () => Buffer.from('Item,Price,Qty,Order ID\nTea,1,200,1,A1')],
  ['TOO_MANY_ORDERS', () => buildTemplateFile(buildNumberedRows(5001))],
])('a file is refused with %s', async (code, buildContent) => {
  await expect(readOrderFile(buildContent())).rejects.toMatchObject({ code });
});

test('a formula error as an order number refuses the file', async () => {
  const content = buildTemplateFile([{}, { 'Order number': '#N/A' }]);
  await expect(readOrderFile(content)).rejects.toMatchObject({ code: 'ORDER_NUMBER_MISSING' });
});

describe("Shopee's export", () => {
  test("repeated order amounts count once, and Shopee's own voucher not at all", async () => {
    const row = { 買家支付運費: '60.00', 賣家負擔優惠券: '10.00' };

    expect(await readOrders(buildShopeeWorkbook([row, row]))).toMatchObject([
      { status: 'ready', itemsTotal: 200, discount: 10, shipping: 60, total: 250 },
    ]);
  });

  test('the columns can be reordered, and the voucher spelled 賣場優惠券', async () => {
    const header = '數量,商品活動價格,商品原價,商品名稱,賣場優惠券,買家支付運費,訂單狀態,訂單編號';
    const [order] = await readOrders(Buffer.from(`${header}\n2,50,60,Tea,10,0,完成,A1`));
    expect(order.total).toBe(90);
  });

  test('a missing voucher column is named', async () => {
    const header = '數量,商品活動價格,商品原價,商品名稱,買家支付運費,訂單狀態,訂單編號';

    await expect(
      readOrderFile(Buffer.from(`${header}\n2,50,60,Tea,0,完成,A1`)),
    ).rejects.toMatchObject({
      code: 'FILE_COLUMNS_MISSING',
      details: { columns: '賣家負擔優惠券' },
    });
  });

  test('the original price applies without a promotion price', async () => {
    const [order] = await readOrders(buildShopeeFile([{ 商品活動價格: '' }]));
    expect(order.total).toBe(120);
  });

  test.each([
    [{ 訂單狀態: '不成立' }, 'ORDER_CANCELLED'],
    [{ 訂單狀態: '已取消' }, 'ORDER_CANCELLED'],
    [{ 訂單狀態: '尚未付款' }, 'ORDER_UNPAID'],
    [{ 退貨數量: '2' }, 'ORDER_RETURNED'],
    [{ '退貨 / 退款狀態': '處理中' }, 'ORDER_RETURN_REQUESTED'],
    [{ 賣家負擔優惠券: '100' }, 'ORDER_TOTAL_ZERO'],
  ])('an order with %j is skipped as %s', async (row, code) => {
    expect(await readOrders(buildShopeeFile([row]))).toMatchObject([
      { status: 'skipped', cause: { code } },
    ]);
  });

  test('an order whose return request was withdrawn is ready', async () => {
    const [order] = await readOrders(buildShopeeFile([{ '退貨 / 退款狀態': '申請已取消' }]));
    expect(order.status).toBe('ready');
  });

  test('two Tea with a discount of 10 and one returned total 45', async () => {
    const [order] = await readOrders(buildShopeeFile([{ 賣家負擔優惠券: '10', 退貨數量: '1' }]));
    expect(order).toMatchObject({ status: 'ready', total: 45, items: [{ qty: 1 }] });
  });
});

describe('properties', () => {
  test('the totals of the orders sum to the amounts of the rows', async () => {
    const rowArbitrary = fc.record({
      'Order number': fc.constantFrom('A1', 'a1', '007', '7', 'B2'),
      Quantity: fc.integer({ min: 1, max: 99 }),
      'Unit price': fc.nat(9999),
    });
    const property = fc.asyncProperty(fc.array(rowArbitrary, { minLength: 1 }), async (rows) => {
      const orders = await readOrders(buildTemplateFile(rows));
      expect(orders.reduce((sum, order) => sum + order.total, 0)).toBe(
        rows.reduce((sum, row) => sum + row.Quantity * row['Unit price'], 0),
      );
    });
    await fc.assert(property, { seed: 1 });
  });

  test('any text in any cell gives a refusal, or orders that PostgreSQL can store', async () => {
    const headerArbitrary = fc.constantFrom(
      ...buildTemplateSheet('en').columns.map(({ header }) => header),
    );
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 50, size: 'max' }),
      fc.string({ unit: 'binary-ascii' }),
      fc.double().map(String),
    );
    const rowsArbitrary = fc.array(fc.dictionary(headerArbitrary, textArbitrary, { maxKeys: 2 }), {
      minLength: 1,
      maxLength: 3,
    });
    const property = fc.asyncProperty(rowsArbitrary, async (rows) => {
      const result = await readOrders(buildTemplateFile(rows)).catch((error) => error);
      fc.pre(!(result instanceof ApiError));
      expect(result.filter((order) => !Number.isSafeInteger(order.total))).toEqual([]);
      expect(JSON.stringify(result)).not.toMatch(/\\u(0000|d[89a-f])/);
    });
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

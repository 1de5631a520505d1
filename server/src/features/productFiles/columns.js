/** The columns of a product file, in export order. Import also accepts the `aliases`. */
const COLUMNS = {
  name: {
    headers: { 'zh-TW': '商品名稱', en: 'Name' },
    aliases: [
      '品名',
      '產品名稱',
      '品項名稱',
      '名稱',
      '品項',
      '商品',
      'Product name',
      'Item name',
      'Product',
      'Item',
    ],
    required: true,
    width: 32,
  },
  categoryName: {
    headers: { 'zh-TW': '分類', en: 'Category' },
    aliases: ['商品分類', '類別', '商品類別', '分類名稱', '主分類', 'Category name'],
  },
  price: {
    headers: { 'zh-TW': '售價', en: 'Price' },
    aliases: [
      '商品售價',
      '含稅售價',
      '價格',
      '單價',
      '零售價',
      '定價',
      'Selling price',
      'Unit price',
      'Retail price',
    ],
    required: true,
    type: 'integer',
    width: 10,
  },
  cost: {
    headers: { 'zh-TW': '成本', en: 'Cost' },
    aliases: ['成本價', '進價', '進貨價', 'Unit cost', 'Cost price'],
    type: 'integer',
    width: 10,
  },
  stock: {
    headers: { 'zh-TW': '庫存', en: 'Stock' },
    aliases: [
      '庫存量',
      '庫存數量',
      '期初庫存',
      '數量',
      'In stock',
      'Opening stock',
      'Quantity',
      'Qty',
    ],
    type: 'integer',
    width: 10,
  },
  barcode: {
    headers: { 'zh-TW': '條碼', en: 'Barcode' },
    aliases: ['商品條碼', '國際條碼', 'EAN', 'UPC', 'GTIN'],
    width: 18,
  },
  sku: {
    headers: { 'zh-TW': '貨號', en: 'SKU' },
    aliases: ['商品貨號', '商品編號', '品號', '料號', 'Item code', 'Product code'],
  },
  trackStock: {
    headers: { 'zh-TW': '管理庫存', en: 'Track stock' },
    aliases: ['追蹤庫存', 'Track inventory'],
    width: 12,
  },
  taxExempt: { headers: { 'zh-TW': '免稅', en: 'Tax-exempt' }, aliases: ['免稅商品'], width: 12 },
  chainProductId: { headers: { 'zh-TW': '掌中櫃編號', en: 'Palmtill ID' }, aliases: [], width: 38 },
};

/** Returns the columns for `readTable`, whose errors name a column by its first header. */
export function getImportColumns(language) {
  return Object.fromEntries(
    Object.entries(COLUMNS).map(([key, { headers, aliases, required }]) => [
      key,
      { headers: [headers[language], ...Object.values(headers), ...aliases], required },
    ]),
  );
}

export function getExportColumns(language) {
  return Object.entries(COLUMNS).map(([key, { headers, type, width }]) => ({
    key,
    header: headers[language],
    type,
    width,
  }));
}

import { collapseWhitespace } from '@palmtill/domain';
import { ApiError } from '../../errors/ApiError.js';
import { isTotalLabel } from '../../tables/cells.js';
import { readSheets } from '../../tables/readSheets.js';
import { extractTable, hasColumns } from '../../tables/readTable.js';
import { buildOrder } from './buildOrder.js';
import { SHOPEE_COLUMNS, SHOPEE_SIGNATURE_COLUMNS, TEMPLATE_COLUMNS } from './columns.js';
import { parseOrderRow } from './parseOrderRow.js';

const MAX_ORDER_COUNT = 5000;

/** Returns the key that an order number keeps when a spreadsheet saves the file again. */
function getOrderKey(orderNumber) {
  return orderNumber.toUpperCase().replace(/^0+(?=\d+$)/, '');
}

/** False for a row of totals, which identifies neither an order nor an item. */
function isItemRow({ values: { orderNumber, name, sku, barcode } }) {
  return [orderNumber, name, sku, barcode].some((text) => text && !isTotalLabel(text));
}

// A row whose order is unknown refuses the file, since any order could be missing that item.
function groupRowsByOrder(tableRows) {
  const shiftedRow = tableRows.find((row) => row.errorCode);
  if (shiftedRow) throw new ApiError('ORDER_ROW_SHIFTED', { rowNumber: shiftedRow.rowNumber });

  const rowsByOrderKey = new Map();
  for (const row of tableRows.map(parseOrderRow).filter(isItemRow)) {
    const { rowNumber, values } = row;
    if (!values.orderNumber) throw new ApiError('ORDER_NUMBER_MISSING', { rowNumber });
    const orderKey = getOrderKey(values.orderNumber);
    if (!rowsByOrderKey.has(orderKey)) rowsByOrderKey.set(orderKey, []);
    rowsByOrderKey.get(orderKey).push(row);
  }
  return rowsByOrderKey;
}

/**
 * Reads our template or Shopee's export as `{ orders, ignoredHeaders }`. Only a template reports
 * its unknown headers, which may be misspelled ones.
 */
export async function readOrderFile(bytes, password) {
  const sheets = await readSheets(bytes, { password });
  const isShopee = hasColumns(sheets, SHOPEE_SIGNATURE_COLUMNS);
  const table = extractTable(sheets, { columns: isShopee ? SHOPEE_COLUMNS : TEMPLATE_COLUMNS });

  const rowsByOrderKey = groupRowsByOrder(table.rows);
  if (rowsByOrderKey.size === 0) throw new ApiError('FILE_EMPTY');
  if (rowsByOrderKey.size > MAX_ORDER_COUNT) {
    throw new ApiError('TOO_MANY_ORDERS', { maxOrderCount: MAX_ORDER_COUNT });
  }
  const ignoredHeaders = isShopee ? [] : table.ignoredHeaders;
  return {
    orders: [...rowsByOrderKey].map(([orderKey, rows]) => buildOrder(orderKey, rows)),
    ignoredHeaders: ignoredHeaders.map((header) => collapseWhitespace(header).toWellFormed()),
  };
}

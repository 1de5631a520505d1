import { buildCsvFile } from './files';

const HEADER =
  'Order number,Status,Product name,Quantity,Unit price,Shipping,Discount,Buyer tax ID';

export function buildOrderFile(name, rows) {
  return buildCsvFile(name, [HEADER, ...rows]);
}

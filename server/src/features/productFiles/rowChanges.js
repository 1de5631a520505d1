import { normalizeSearchText } from '@palmtill/domain';
import { CODE_FIELDS, getCodeKey } from '../products/productCodes.js';

const EDITABLE_FIELDS = [
  'name',
  'categoryName',
  'price',
  'cost',
  'barcode',
  'sku',
  'trackStock',
  'taxExempt',
];

/** A spreadsheet drops the leading zeros of a code, which is not an edit. */
function isSameCode(product, values, field) {
  return (
    getCodeKey(product, field) === getCodeKey(values, field) ||
    product[field]?.replace(/^0+(?=\d+$)/, '') === values[field]
  );
}

function isChanged(product, values, field) {
  if (values[field] === undefined || values[field] === product[field]) return false;
  if (CODE_FIELDS.includes(field)) return !isSameCode(product, values, field);
  if (field !== 'categoryName') return true;
  return normalizeSearchText(values.categoryName) !== normalizeSearchText(product.categoryName);
}

export function hasStockDifference(product, values) {
  return (values.trackStock ?? product.trackStock) && isChanged(product, values, 'stock');
}

/** Lists `{ field, from, to }` for each field that a row's `values` change in `product`. */
export function listRowChanges(product, values, { updateStock }) {
  const fields = EDITABLE_FIELDS.filter((field) => isChanged(product, values, field));
  if (updateStock && hasStockDifference(product, values)) fields.push('stock');
  return fields.map((field) => ({ field, from: product[field], to: values[field] }));
}

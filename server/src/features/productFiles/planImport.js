import { PRODUCT_DEFAULTS } from '@palmtill/domain';
import { matchProducts } from '../products/matchProducts.js';
import { listRowChanges } from './rowChanges.js';
import { refuseCodeConflicts, refuseRepeatedRows } from './rowConflicts.js';

function applyMatch(row, { productByInput, ambiguousInputs }, options) {
  if (row.error) return row;
  if (ambiguousInputs.has(row.identity)) {
    return { ...row, error: { code: 'IMPORT_ROW_AMBIGUOUS' } };
  }
  const product = productByInput.get(row.identity);
  if (product) return { ...row, product, changes: listRowChanges(product, row.values, options) };
  if (row.values.price !== undefined) return row;
  return { ...row, error: { code: 'VALUE_REQUIRED', field: 'price' } };
}

function addOutcome(row) {
  const { error, product, changes, identity } = row;
  if (error) return { ...row, status: 'refused' };
  if (!product) return { ...row, status: 'new', result: { ...PRODUCT_DEFAULTS, ...identity } };
  if (changes.length === 0) return { ...row, status: 'unchanged' };
  const changedValues = Object.fromEntries(changes.map(({ field, to }) => [field, to]));
  return { ...row, status: 'changed', result: { ...product, ...changedValues } };
}

/**
 * Decides what each row of `parseProductRow` does to the store's active `products`. Each row gains a
 * `status`: 'refused' with `error`, 'unchanged', 'changed' with `changes`, or 'new'. A matched row
 * has its `product`, and a new or changed one has `result`, the product as it will be saved.
 */
export function planImport(parsedRows, products, { defaultCategoryName, updateStock }) {
  const rows = refuseRepeatedRows(
    parsedRows.map((row) => ({
      ...row,
      identity: { categoryName: defaultCategoryName, ...row.values },
    })),
  );
  const identities = rows.filter((row) => !row.error).map((row) => row.identity);
  const matches = matchProducts(identities, products);
  const matchedRows = rows.map((row) => applyMatch(row, matches, { updateStock }));
  return refuseCodeConflicts(matchedRows, products).map(addOutcome);
}

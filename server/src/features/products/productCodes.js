import { normalizeBarcode, normalizeSku } from '@palmtill/domain';

const NORMALIZERS = { sku: normalizeSku, barcode: normalizeBarcode };

/** The fields that are unique among a store's active products. */
export const CODE_FIELDS = Object.keys(NORMALIZERS);

export const CODE_IN_USE_ERRORS = { sku: 'SKU_IN_USE', barcode: 'BARCODE_IN_USE' };

/** Returns the comparison key of the product's `sku` or `barcode`, or null if it has none. */
export function getCodeKey(product, field) {
  return product[field] ? NORMALIZERS[field](product[field]) : null;
}

/** Returns `{ sku, barcode }`: two maps from a comparison key to the product that has it. */
export function indexByCode(products) {
  const index = { sku: new Map(), barcode: new Map() };
  for (const product of products) {
    for (const field of CODE_FIELDS) {
      if (product[field]) index[field].set(getCodeKey(product, field), product);
    }
  }
  return index;
}

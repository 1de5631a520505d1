import { normalizeBarcode, normalizeSearchText } from '@palmtill/domain';

const INDEXED_FIELDS = ['name', 'barcode', 'sku', 'categoryId'];

function getSearchText({ name, barcode, sku }) {
  return normalizeSearchText(`${name} ${barcode ?? ''} ${sku ?? ''}`);
}

// Code point order. localeCompare calls into the platform for each comparison on Hermes.
function compareRows(left, right) {
  if (left.searchText === right.searchText) return left.product.id < right.product.id ? -1 : 1;
  return left.searchText < right.searchText ? -1 : 1;
}

/** Sorts `products` by name and builds the lookup tables for tap, scan and search. */
export function buildProductIndex(products) {
  const rows = products
    .map((product) => ({ product, searchText: getSearchText(product) }))
    .sort(compareRows);
  const indexById = new Map();
  const indexByBarcode = new Map();
  const countByCategoryId = new Map();
  rows.forEach(({ product: { id, barcode, categoryId } }, index) => {
    indexById.set(id, index);
    if (barcode) indexByBarcode.set(normalizeBarcode(barcode), index);
    countByCategoryId.set(categoryId, (countByCategoryId.get(categoryId) ?? 0) + 1);
  });
  return {
    products: rows.map((row) => row.product),
    searchTexts: rows.map((row) => row.searchText),
    indexById,
    indexByBarcode,
    countByCategoryId,
  };
}

/** Returns the product with `productId`, or undefined. */
export function getProduct({ products, indexById }, productId) {
  return products[indexById.get(productId)];
}

/** Returns the product with any spelling of `barcode`, or undefined. */
export function findProductByBarcode({ products, indexByBarcode }, barcode) {
  return products[indexByBarcode.get(normalizeBarcode(barcode))];
}

/** Whether `product` can replace its indexed version without a change of order or lookup keys. */
export function canReplaceProduct(productIndex, product) {
  const indexed = getProduct(productIndex, product.id);
  return Boolean(indexed) && INDEXED_FIELDS.every((field) => indexed[field] === product[field]);
}

/** Returns an index with `changedProducts` replaced. See `canReplaceProduct`. */
export function replaceProducts(productIndex, changedProducts) {
  if (changedProducts.length === 0) return productIndex;
  const products = productIndex.products.slice();
  for (const product of changedProducts) products[productIndex.indexById.get(product.id)] = product;
  return { ...productIndex, products };
}

/** Lists the products of a category whose name, barcode or SKU contain every typed word. */
export function filterProducts(productIndex, { categoryId, searchText }) {
  const { products, searchTexts } = productIndex;
  const words = normalizeSearchText(searchText ?? '')
    .split(' ')
    .filter(Boolean);
  if (!categoryId && words.length === 0) return products;
  const barcodeMatch = words.length === 1 && findProductByBarcode(productIndex, searchText);
  return products.filter(
    (product, index) =>
      (!categoryId || product.categoryId === categoryId) &&
      (product === barcodeMatch || words.every((word) => searchTexts[index].includes(word))),
  );
}

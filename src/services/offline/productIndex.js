import { normalizeBarcode, normalizeSearchText } from '@palmtill/domain';
import { createTextSearch } from './textSearch';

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
  const indexesByCategoryId = new Map();
  rows.forEach(({ product: { id, barcode, categoryId } }, index) => {
    indexById.set(id, index);
    if (barcode) indexByBarcode.set(normalizeBarcode(barcode), index);
    if (!indexesByCategoryId.has(categoryId)) indexesByCategoryId.set(categoryId, []);
    indexesByCategoryId.get(categoryId).push(index);
  });
  return {
    products: rows.map((row) => row.product),
    searchIndexes: createTextSearch(rows.map((row) => row.searchText)),
    indexById,
    indexByBarcode,
    indexesByCategoryId,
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
  const { products, indexByBarcode, indexesByCategoryId, searchIndexes } = productIndex;
  const getProducts = (indexes = []) => indexes.map((index) => products[index]);
  const query = normalizeSearchText(searchText ?? '');
  if (!query) return categoryId ? getProducts(indexesByCategoryId.get(categoryId)) : products;

  const indexes = searchIndexes(query);
  const barcodeIndex = indexByBarcode.get(normalizeBarcode(searchText));
  const hasOtherSpelling = barcodeIndex !== undefined && !indexes.includes(barcodeIndex);
  const matches = getProducts(hasOtherSpelling ? [barcodeIndex, ...indexes] : indexes);
  return categoryId ? matches.filter((product) => product.categoryId === categoryId) : matches;
}

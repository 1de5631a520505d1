import { createHash } from 'node:crypto';
import {
  MAX_LINE_NAME_LENGTH,
  normalizeBarcode,
  normalizeSearchText,
  normalizeSku,
} from '@palmtill/domain';

const MAX_OPTION_NAME_LENGTH = 24;

function truncateText(text, maxLength) {
  return text.length <= maxLength
    ? text
    : `${text.slice(0, maxLength - 1).replace(/\p{Cs}$/u, '')}…`;
}

/** Shortens the listing's title, and not its option, to the length of an invoice line. */
function getLineName({ name, optionName }) {
  const suffix = optionName && ` ${truncateText(optionName, MAX_OPTION_NAME_LENGTH)}`;
  return truncateText(name, MAX_LINE_NAME_LENGTH - suffix.length) + suffix;
}

/** Identifies an item across files. Sellers often edit titles, so a code takes precedence. */
function getItemKey({ name, optionName, codes }) {
  const parts = [...(codes.length > 0 ? codes : [name]), optionName].map(normalizeSearchText);
  return createHash('sha256').update(parts.join('\n')).digest('base64url');
}

/** Maps each key to its product, or to null if several products share it. */
function indexProducts(products, field, normalizeKey) {
  const index = new Map();
  for (const product of products.filter((candidate) => candidate[field])) {
    const key = normalizeKey(product[field]);
    index.set(key, index.has(key) ? null : product);
  }
  return (text) => index.get(normalizeKey(text));
}

/**
 * Returns a function that resolves an order's item to `{ itemKey, name, product, isLinked }`.
 * The owner's link decides, then the SKU, the barcode and the name. `product` can be null.
 */
export function createItemMatcher(products, links) {
  const productsById = new Map(products.map((product) => [product.id, product]));
  const productIdsByItemKey = new Map(links.map((link) => [link.itemKey, link.productId]));
  const findBySku = indexProducts(products, 'sku', normalizeSku);
  const findByBarcode = indexProducts(products, 'barcode', normalizeBarcode);
  const findByName = indexProducts(products, 'name', normalizeSearchText);
  const matchesByIdentity = new Map();

  function findMatch(item) {
    const itemKey = getItemKey(item);
    const linkedProduct = productsById.get(productIdsByItemKey.get(itemKey));
    const candidates = [
      linkedProduct,
      ...item.codes.map(findBySku),
      ...item.codes.map(findByBarcode),
      findByName(`${item.name} ${item.optionName}`),
      findByName(item.name),
    ];
    const product = candidates.find(Boolean) ?? null;
    return { itemKey, name: getLineName(item), product, isLinked: Boolean(linkedProduct) };
  }

  return function matchItem(item) {
    const identity = [item.name, item.optionName, ...item.codes].join('\n');
    if (!matchesByIdentity.has(identity)) matchesByIdentity.set(identity, findMatch(item));
    return matchesByIdentity.get(identity);
  };
}

import { normalizeSearchText } from '@palmtill/domain';
import { getCodeKey } from './productCodes.js';

const BARCODE_FLAG = 1;
const SKU_FLAG = 2;
const CODE_MASKS = [0, BARCODE_FLAG, SKU_FLAG, BARCODE_FLAG | SKU_FLAG];

/** The keys that identify one product, by field and in order of priority. */
export const IDENTIFIER_GETTERS = {
  chainProductId: (product) => product.chainProductId,
  sku: (product) => getCodeKey(product, 'sku'),
  barcode: (product) => getCodeKey(product, 'barcode'),
};

export function getQualifiedNameKey({ name, categoryName }) {
  return `${normalizeSearchText(categoryName)}\n${normalizeSearchText(name)}`;
}

function getNameKey({ name }) {
  return normalizeSearchText(name);
}

function getCodeMask({ barcode, sku }) {
  return (barcode ? BARCODE_FLAG : 0) | (sku ? SKU_FLAG : 0);
}

function recordMatch(state, input, product) {
  state.productByInput.set(input, product);
  state.unmatchedInputs.delete(input);
  state.unmatchedProducts.delete(product);
}

function matchByIdentifier(state, getKey) {
  const productByKey = new Map(
    [...state.unmatchedProducts].map((product) => [getKey(product), product]),
  );
  for (const input of state.unmatchedInputs) {
    const key = getKey(input);
    if (key && productByKey.has(key)) recordMatch(state, input, productByKey.get(key));
  }
}

/** Equal codes have matched by now, so two namesakes that both have a barcode or a SKU differ. */
function matchByName(state, getKey) {
  const groups = new Map();
  for (const product of state.unmatchedProducts) {
    const groupKey = `${getCodeMask(product)} ${getKey(product)}`;
    // Two products are enough to tell that a name is ambiguous.
    groups.set(groupKey, [product, ...(groups.get(groupKey) ?? [])].slice(0, 2));
  }
  for (const input of state.unmatchedInputs) {
    const key = getKey(input);
    const candidates = CODE_MASKS.filter((mask) => (mask & getCodeMask(input)) === 0)
      .flatMap((mask) => groups.get(`${mask} ${key}`) ?? [])
      .filter((product) => state.unmatchedProducts.has(product));
    if (candidates.length > 1 || state.ambiguousProducts.has(candidates[0])) {
      candidates.forEach((product) => state.ambiguousProducts.add(product));
      state.ambiguousInputs.add(input);
      state.unmatchedInputs.delete(input);
    } else if (candidates.length === 1) {
      recordMatch(state, input, candidates[0]);
    }
  }
}

/**
 * Pairs each of `inputs` (rows of a file, or another store's products) with at most one of
 * `products`: by chainProductId, SKU, barcode, category and name, then name alone.
 * Returns `{ productByInput, ambiguousInputs }`.
 */
export function matchProducts(inputs, products) {
  const state = {
    productByInput: new Map(),
    unmatchedInputs: new Set(inputs),
    unmatchedProducts: new Set(products),
    ambiguousInputs: new Set(),
    ambiguousProducts: new Set(),
  };
  Object.values(IDENTIFIER_GETTERS).forEach((getKey) => matchByIdentifier(state, getKey));
  matchByName(state, getQualifiedNameKey);
  matchByName(state, getNameKey);
  return { productByInput: state.productByInput, ambiguousInputs: state.ambiguousInputs };
}

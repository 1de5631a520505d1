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

function recordCandidates(state, input, candidates) {
  if (candidates.length === 1) state.productByInput.set(input, candidates[0]);
  else state.ambiguousInputs.add(input);
  state.unmatchedInputs.delete(input);
  candidates.forEach((product) => state.unmatchedProducts.delete(product));
}

function matchByIdentifier(state, getKey) {
  const productByKey = new Map(
    [...state.unmatchedProducts].map((product) => [getKey(product), product]),
  );
  for (const input of state.unmatchedInputs) {
    const key = getKey(input);
    if (key && productByKey.has(key)) recordCandidates(state, input, [productByKey.get(key)]);
  }
}

function groupProducts(products, getKey) {
  const groups = new Map();
  for (const product of products) {
    const groupKey = `${getCodeMask(product)} ${getKey(product)}`;
    if (!groups.has(groupKey)) groups.set(groupKey, []);
    groups.get(groupKey).push(product);
  }
  return groups;
}

/** Equal codes have matched by now, so two namesakes that both have a barcode or a SKU differ. */
function matchByName(state, getKey, isEligible) {
  const inputs = [...state.unmatchedInputs].filter(isEligible);
  if (inputs.length === 0) return;
  const groups = groupProducts(state.unmatchedProducts, getKey);
  for (const input of inputs) {
    const key = getKey(input);
    const masks = CODE_MASKS.filter((mask) => (mask & getCodeMask(input)) === 0);
    const groupKeys = masks.map((mask) => `${mask} ${key}`);
    const candidates = groupKeys.flatMap((groupKey) => groups.get(groupKey) ?? []);
    groupKeys.forEach((groupKey) => groups.delete(groupKey));
    if (candidates.length > 0) recordCandidates(state, input, candidates);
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
  };
  Object.values(IDENTIFIER_GETTERS).forEach((getKey) => matchByIdentifier(state, getKey));
  // Inputs without a code go first. Otherwise a second import of one file could pair differently.
  for (const hasCode of [false, true]) {
    const isEligible = (input) => Boolean(getCodeMask(input)) === hasCode;
    matchByName(state, getQualifiedNameKey, isEligible);
    matchByName(state, getNameKey, isEligible);
  }
  return { productByInput: state.productByInput, ambiguousInputs: state.ambiguousInputs };
}

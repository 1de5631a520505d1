import { expect, test } from 'vitest';
import { createItemMatcher } from '../../src/features/onlineOrders/matchItems.js';

const PRODUCTS = [
  { id: 'tea', name: 'Tea', sku: 'T-1', barcode: '0036000291452' },
  { id: 'largeTea', name: 'Tea Large', sku: '2001', barcode: null },
  { id: 'cake', name: 'Cake', sku: null, barcode: '2001' },
  { id: 'redMug', name: 'Mug', sku: null, barcode: null },
  { id: 'blueMug', name: 'Mug', sku: null, barcode: null },
];

function matchItem(overrides, links = []) {
  return createItemMatcher(
    PRODUCTS,
    links,
  )({ name: 'Listing', optionName: '', codes: [], ...overrides });
}

test.each([
  ['a SKU in another case', { codes: ['t-1'] }, 'tea'],
  ['a barcode without its leading zero', { codes: ['036000291452'] }, 'tea'],
  ['a name in full-width letters', { name: 'ＴＥＡ' }, 'tea'],
  ['a name with its option', { name: 'Tea', optionName: 'Large' }, 'largeTea'],
  ['the SKU before the barcode', { codes: ['2001'] }, 'largeTea'],
  ['the barcode before the name', { name: 'Cake', codes: ['0036000291452'] }, 'tea'],
  ["the option's SKU before the parent's", { codes: ['2001', 'T-1'] }, 'largeTea'],
])('an item matches by %s', (description, item, expectedProductId) => {
  expect(matchItem(item).product.id).toBe(expectedProductId);
});

test('a name that two products share matches neither', () => {
  expect(matchItem({ name: 'Mug' }).product).toBeNull();
});

test('the link of an item with a code survives a new title', () => {
  const links = [{ itemKey: matchItem({ codes: ['X9'] }).itemKey, productId: 'cake' }];
  expect(matchItem({ name: 'Sale! Listing', codes: ['X9'] }, links).product.id).toBe('cake');
});

test('the link of one option does not apply to another', () => {
  const links = [{ itemKey: matchItem({ optionName: 'Red' }).itemKey, productId: 'redMug' }];
  expect(matchItem({ optionName: 'Blue' }, links).product).toBeNull();
});

test('a link to a deleted product is ignored', () => {
  const links = [{ itemKey: matchItem().itemKey, productId: 'deleted' }];
  expect(matchItem({}, links)).toMatchObject({ product: null, isLinked: false });
});

test('a long title is shortened between characters and keeps its option', () => {
  expect(matchItem({ name: '🍵'.repeat(40), optionName: 'Red' }).name).toBe(
    `${'🍵'.repeat(27)}… Red`,
  );
});

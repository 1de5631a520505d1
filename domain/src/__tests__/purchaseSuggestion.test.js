import { suggestPurchaseQty } from '../purchaseSuggestion.js';

test.each([
  ['covers two weeks of sales', { stock: 3, soldQty: 56 }, 31],
  ['rounds the forecast up', { stock: 5, soldQty: 1 }, 2],
  ['only clears the low mark when nothing sold', { stock: 2, soldQty: 0 }, 4],
  ['treats negative stock as none', { stock: -4, soldQty: 0 }, 6],
  ['ignores returns that exceed sales', { stock: 5, soldQty: -8 }, 1],
])('the suggestion with threshold 5 %s', (_title, product, expected) => {
  expect(suggestPurchaseQty(product, 5)).toBe(expected);
});

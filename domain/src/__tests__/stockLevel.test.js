import { getStockLevel, isOutOfStock, needsRestock } from '../stockLevel.js';

const LOW_STOCK_THRESHOLD = 5;

test.each([
  [-2, 'negative'],
  [0, 'out'],
  [1, 'low'],
  [5, 'low'],
  [6, 'normal'],
])('stock %i with threshold 5 has level %s', (stock, expected) => {
  expect(getStockLevel({ stock, trackStock: true }, LOW_STOCK_THRESHOLD)).toBe(expected);
});

test('a product without stock tracking has level untracked', () => {
  expect(getStockLevel({ stock: -2, trackStock: false }, LOW_STOCK_THRESHOLD)).toBe('untracked');
});

test.each([
  [{ stock: -1, trackStock: true }, true],
  [{ stock: 5, trackStock: true }, true],
  [{ stock: 6, trackStock: true }, false],
  [{ stock: 0, trackStock: false }, false],
])('needsRestock(%j) with threshold 5 is %s', (product, expected) => {
  expect(needsRestock(product, LOW_STOCK_THRESHOLD)).toBe(expected);
});

test.each([
  [{ stock: -1, trackStock: true }, true],
  [{ stock: 0, trackStock: true }, true],
  [{ stock: 1, trackStock: true }, false],
  [{ stock: 0, trackStock: false }, false],
])('isOutOfStock(%j) is %s', (product, expected) => {
  expect(isOutOfStock(product)).toBe(expected);
});

import {
  calculateAverageCost,
  calculateStockValue,
  recalculateCostWithoutReceipt,
  sumCountDifferences,
} from '../stockCost.js';

function buildReceipt(overrides) {
  return { previousStock: 10, previousCost: 20, qty: 10, unitCost: 40, ...overrides };
}

describe('calculateAverageCost', () => {
  test('weights the previous cost and the unit cost by quantity', () => {
    expect(calculateAverageCost(buildReceipt({ qty: 30 }))).toBe(35);
  });

  test('rounds to whole NT$', () => {
    expect(calculateAverageCost(buildReceipt({ qty: 5 }))).toBe(27);
  });

  test.each([{ previousStock: 0 }, { previousStock: -3 }, { previousCost: null }])(
    'returns the unit cost given %j',
    (overrides) => {
      expect(calculateAverageCost(buildReceipt(overrides))).toBe(40);
    },
  );
});

describe('recalculateCostWithoutReceipt', () => {
  test('restores the previous cost when no receipt followed', () => {
    expect(recalculateCostWithoutReceipt(buildReceipt(), [], 30).cost).toBe(20);
  });

  test('restores an unknown cost', () => {
    const receipt = buildReceipt({ previousCost: null });

    expect(recalculateCostWithoutReceipt(receipt, [], 40).cost).toBeNull();
  });

  test('averages a later receipt again', () => {
    const laterReceipt = { previousStock: 20, previousCost: 30, qty: 10, unitCost: 30 };

    expect(recalculateCostWithoutReceipt(buildReceipt(), [laterReceipt], 30)).toEqual({
      cost: 25,
      laterReceipts: [{ previousStock: 10, previousCost: 20, qty: 10, unitCost: 30 }],
    });
  });

  test('keeps a cost that the owner entered afterwards', () => {
    expect(recalculateCostWithoutReceipt(buildReceipt(), [], 22).cost).toBe(22);
  });
});

describe('calculateStockValue', () => {
  const tea = { trackStock: true, stock: 10, cost: 20, price: 50 };

  test('omits untracked products and negative stock', () => {
    const products = [tea, { ...tea, trackStock: false }, { ...tea, stock: -4 }];

    expect(calculateStockValue(products)).toEqual({
      costValue: 200,
      retailValue: 500,
      unitCount: 10,
      uncostedProductCount: 0,
    });
  });

  test('counts a product without a cost instead of valuing it', () => {
    expect(calculateStockValue([tea, { ...tea, cost: null }])).toEqual({
      costValue: 200,
      retailValue: 1000,
      unitCount: 20,
      uncostedProductCount: 1,
    });
  });
});

test('sumCountDifferences keeps a shortage apart from a surplus', () => {
  const lines = [
    { countedQty: 7, expectedQty: 10, unitCost: 20 },
    { countedQty: 0, expectedQty: 1, unitCost: null },
    { countedQty: 6, expectedQty: 4, unitCost: 15 },
  ];

  expect(sumCountDifferences(lines)).toEqual({
    shortage: { qty: 4, cost: 60 },
    surplus: { qty: 2, cost: 30 },
  });
});

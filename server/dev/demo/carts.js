import { randomInt, randomUUID } from 'node:crypto';
import { calculateTotals, getDayStart, sumBy } from '@palmtill/domain';

const HOUR_MS = 60 * 60 * 1000;

// Each table lists [value, relative frequency].
const HOURS = Object.entries({
  8: 3,
  9: 3,
  10: 4,
  11: 6,
  12: 10,
  13: 8,
  14: 5,
  15: 6,
  16: 7,
  17: 9,
  18: 11,
  19: 9,
  20: 6,
  21: 3,
});
const LINE_COUNTS = Object.entries({ 1: 40, 2: 33, 3: 17, 4: 7, 5: 3 });
const QUANTITIES = Object.entries({ 1: 70, 2: 21, 3: 7, 6: 2 });
const PAYMENT_METHODS = Object.entries({ cash: 52, mobile: 26, card: 20, transfer: 2 });
const DISCOUNTS = [
  [null, 88],
  [{ type: 'percent', value: 10 }, 6],
  [{ type: 'percent', value: 15 }, 2],
  [{ type: 'amount', value: 5 }, 4],
];
const BUYERS = [
  [{}, 56],
  [{ carrier: '/AB12+34' }, 4],
  [{ carrier: '/7KQ-M2P' }, 9],
  [{ carrier: '/R5T.W8C' }, 9],
  [{ carrier: '/N3VD6HX' }, 8],
  [{ carrier: 'TP03000001234567' }, 1],
  [{ buyerTaxId: '04595252' }, 7],
  [{ donationCode: '168001' }, 6],
];

// Sunday first.
const WEEKDAY_FACTORS = [1.3, 0.75, 0.85, 0.9, 0.9, 1.15, 1.4];

function pickWeighted(entries) {
  let remainingWeight = Math.random() * sumBy(entries, ([, weight]) => weight);
  for (const [value, weight] of entries) {
    remainingWeight -= weight;
    if (remainingWeight < 0) return value;
  }
  return entries.at(-1)[0];
}

/** Returns random sale times during the opening hours of a Taipei `day`, in order. */
export function createSaleTimes(day, averageSaleCount) {
  const weekdayFactor = WEEKDAY_FACTORS[new Date(day).getUTCDay()];
  const saleCount = Math.round(averageSaleCount * weekdayFactor * (0.85 + Math.random() * 0.3));
  const offsetsMs = Array.from(
    { length: saleCount },
    () => Number(pickWeighted(HOURS)) * HOUR_MS + randomInt(HOUR_MS),
  );
  const dayStartMs = getDayStart(day).getTime();
  return offsetsMs.sort((a, b) => a - b).map((offsetMs) => new Date(dayStartMs + offsetMs));
}

function createLines(products) {
  // Cheaper products sell more often.
  const entries = products.map((product) => [product, 1 / (product.price + 30)]);
  const lineCount = Number(pickWeighted(LINE_COUNTS));
  const pickedProducts = new Set(Array.from({ length: lineCount }, () => pickWeighted(entries)));
  return [...pickedProducts].map(({ id, name, price, taxExempt }) => {
    const qty = Number(pickWeighted(QUANTITIES));
    return { productId: id, name, qty, amount: qty * price, taxExempt };
  });
}

/** Creates a believable cart from `products`, each of which costs more than any amount discount. */
export function createRandomCart(products) {
  const lines = createLines(products);
  const discount = pickWeighted(DISCOUNTS);
  const { total } = calculateTotals({ lines, discount, taxType: 'taxable' });
  return {
    id: randomUUID(),
    lines,
    discount,
    ...pickWeighted(BUYERS),
    paymentMethod: pickWeighted(PAYMENT_METHODS),
    cashReceived: Math.ceil(total / 100) * 100,
  };
}

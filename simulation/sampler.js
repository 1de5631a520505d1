import { sumBy } from '@palmtill/domain';
import { createSeededRandom } from '../dev/testing/seededRandom.js';

/** Creates a source of random choices whose whole sequence is determined by `seed`. */
export function createSampler(seed) {
  const random = createSeededRandom(seed);
  const pickFraction = () => parseInt(random.createHex(4), 16) / 2 ** 32;
  const pickInteger = (min, max) => min + Math.floor(pickFraction() * (max - min + 1));

  return {
    createId: random.createId,
    pickInteger,
    pickBoolean: (probability) => pickFraction() < probability,
    pickItem: (items) => items[pickInteger(0, items.length - 1)],

    /** Picks an item from `[weight, item]` pairs. */
    pickWeighted(pairs) {
      let remainder = pickFraction() * sumBy(pairs, ([weight]) => weight);
      return pairs.find(([weight]) => (remainder -= weight) < 0)[1];
    },
  };
}

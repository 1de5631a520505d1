import { randomUUID } from 'node:crypto';
import { getPeriod } from '@palmtill/domain';
import { reserveBlock } from '../../src/features/numbers/blockService.js';
import { createNumberRange } from '../../src/features/numbers/rangeService.js';

/** Adds AB00000001–AB00000050 for the current period. */
export function createTestRange(dependencies, actor, overrides) {
  const period = getPeriod(dependencies.clock.now());
  const range = { id: randomUUID(), period, prefix: 'AB', start: 1, end: 50, ...overrides };
  return createNumberRange(dependencies, actor, range);
}

export function reserveTestBlock(dependencies, actor, overrides) {
  const period = getPeriod(dependencies.clock.now());
  return reserveBlock(dependencies, actor, { id: randomUUID(), period, ...overrides });
}

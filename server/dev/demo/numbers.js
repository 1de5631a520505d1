import { randomUUID } from 'node:crypto';
import { addPeriods, getPeriod, getPeriodStart } from '@palmtill/domain';
import { subDays } from 'date-fns';
import { countUnreservedNumbers } from '../../src/features/numbers/issuing.js';
import { findOverlappingRange } from '../../src/features/numbers/rangeQueries.js';
import { createNumberRange } from '../../src/features/numbers/rangeService.js';

const HISTORY_DAY_COUNT = 61;
const FIRST_SERIAL = 20_150_000;
const RANGE_SIZE = 5000;
const MIN_UNRESERVED_COUNT = 500;

// The government assigns each period its own prefixes.
const PREFIX_BY_MONTH = { '01': 'KD', '03': 'MF', '05': 'PH', '07': 'RK', '09': 'TM', 11: 'VP' };

async function addDemoRange(dependencies, owner, period) {
  const prefix = PREFIX_BY_MONTH[period.slice(4)];
  const range = { period, prefix, start: FIRST_SERIAL, end: FIRST_SERIAL + RANGE_SIZE - 1 };
  while (await findOverlappingRange(dependencies.pool, owner.storeId, range)) {
    range.start += RANGE_SIZE;
    range.end += RANGE_SIZE;
  }
  await createNumberRange(dependencies, owner, { id: randomUUID(), ...range });
}

/** Adds a range to each demo store for every period of its sales history. */
export async function seedNumbers(dependencies, demo) {
  const now = dependencies.clock.now();
  const firstPeriod = getPeriod(subDays(now, HISTORY_DAY_COUNT));
  for (let period = firstPeriod; period <= getPeriod(now); period = addPeriods(period, 1)) {
    const clock = { now: () => getPeriodStart(period) };
    for (const { owner } of demo.stores) {
      await addDemoRange({ ...dependencies, clock }, owner, period);
    }
  }
}

/** Ensures that each demo store has numbers for the current period. */
export async function refreshNumbers(dependencies, demo) {
  const period = getPeriod(dependencies.clock.now());
  for (const { owner } of demo.stores) {
    const unreservedCount = await countUnreservedNumbers(dependencies.pool, owner.storeId, period);
    if (unreservedCount < MIN_UNRESERVED_COUNT) await addDemoRange(dependencies, owner, period);
  }
}

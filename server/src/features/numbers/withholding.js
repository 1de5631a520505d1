import { addPeriods, getPeriod, sumBy } from '@palmtill/domain';
import { withTransaction } from '../../db/transaction.js';
import { insertWithheldBlocks, listUnreservedSpans, lockRangesFromPeriod } from './blockQueries.js';

/**
 * Runs after a restore from an older backup, when any unreserved number may be on paper or on a
 * phone. Those numbers are never handed out again, and their invoices are accepted from any phone of
 * the store. Covers every store, from the previous period on. Returns the count of numbers.
 */
export function withholdUnreservedNumbers({ pool, clock }) {
  const now = clock.now();
  return withTransaction(pool, async (db) => {
    const rangeIds = await lockRangesFromPeriod(db, addPeriods(getPeriod(now), -1));
    const spans = await listUnreservedSpans(db, rangeIds);
    for (const span of spans) await insertWithheldBlocks(db, span, now);
    return sumBy(spans, ({ start, end }) => end - start + 1);
  });
}

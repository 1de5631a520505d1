import { formatInvoiceNumber, splitInvoiceNumber, sumBy } from '@palmtill/domain';
import { ApiError } from '../../errors/ApiError.js';
import {
  appendIssuedNumber,
  insertIssuedBlock,
  listPeriodCounts,
  listUnreservedSpans,
  lockPeriodRanges,
} from './blockQueries.js';
import { saveHold } from './holdQueries.js';

const HOLD_DURATION_MS = 60_000;

/** Returns the period's unreserved spans, or throws if they have fewer than `count` numbers. */
async function lockUnreservedSpans(db, { storeId, period, count }) {
  const spans = await listUnreservedSpans(db, await lockPeriodRanges(db, storeId, period));
  const availableCount = sumBy(spans, ({ start, end }) => end - start + 1);
  if (availableCount < count) {
    throw new ApiError('NOT_ENOUGH_NUMBERS', { requiredCount: count, availableCount });
  }
  return spans;
}

/** Marks a number of the acting phone's block as issued, inside the invoice's transaction. */
export async function markNumberIssued(db, actor, { number, period }) {
  const isMarked = await appendIssuedNumber(db, actor, { period, ...splitInvoiceNumber(number) });
  if (!isMarked) throw new ApiError('NUMBER_NOT_RESERVED', { number });
}

/** Takes exactly `count` unreserved numbers for invoices that the same transaction stores. */
export async function takeNumbers(db, { storeId, period, count, now }) {
  const spans = await lockUnreservedSpans(db, { storeId, period, count });
  const numbers = [];
  for (const span of spans) {
    if (numbers.length === count) break;
    const end = Math.min(span.end, span.start + count - numbers.length - 1);
    await insertIssuedBlock(db, { ...span, end }, now);
    for (let serial = span.start; serial <= end; serial += 1) {
      numbers.push(formatInvoiceNumber(span.prefix, serial));
    }
  }
  return numbers;
}

/** Keeps `count` numbers from the phones for one minute, for later calls of `takeNumbers`. */
export async function holdNumbers(db, { storeId, period, count, now }) {
  await lockUnreservedSpans(db, { storeId, period, count });
  const expiresAt = new Date(now.getTime() + HOLD_DURATION_MS);
  await saveHold(db, { storeId, period, count, expiresAt });
}

export async function countUnreservedNumbers(db, storeId, period) {
  const [counts] = await listPeriodCounts(db, { storeId, deviceId: null }, [period]);
  return counts.unreservedCount;
}

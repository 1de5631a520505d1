import { dayRangeSchema, getDayRangeBounds, parseSearchText } from '@palmtill/domain';
import { parseInput } from '../../http/parseInput.js';
import { listInvoiceSummaries } from './listQueries.js';

function encodeCursor({ issuedAt, number }) {
  return `${issuedAt.getTime()}-${number}`;
}

function decodeCursor(cursor) {
  const [timestampMs, number] = cursor.split('-');
  return { issuedAt: new Date(Number(timestampMs)), number };
}

function getTimeBounds({ from, to }) {
  if (!from && !to) return { start: '-infinity', end: 'infinity' };
  return getDayRangeBounds(parseInput(dayRangeSchema, { from, to }));
}

/** Returns one page of the store's invoices as `{ items, nextCursor }`, newest first. */
export async function listInvoices({ pool }, actor, { from, to, search, cursor, limit }) {
  const { start, end } = getTimeBounds({ from, to });
  const summaries = await listInvoiceSummaries(pool, actor.storeId, {
    start,
    before: cursor ? decodeCursor(cursor) : { issuedAt: end, number: '' },
    limit: limit + 1,
    search: search ? parseSearchText(search) : null,
  });
  const items = summaries.slice(0, limit);
  return { items, nextCursor: summaries.length > limit ? encodeCursor(items.at(-1)) : null };
}

import { countNumbers, formatInvoiceNumber, getPeriod, splitInvoiceNumber } from '@palmtill/domain';

/** Formats a range or block as `AB 00001000 – 00001999`. */
export function formatRange({ prefix, start, end }) {
  return `${prefix} ${formatInvoiceNumber('', start)} – ${formatInvoiceNumber('', end)}`;
}

/** Returns `{ period, ranges }` for each period of `ranges` or `requiredPeriods`, oldest first. */
export function groupRangesByPeriod(ranges, requiredPeriods) {
  const periods = new Set([...requiredPeriods, ...ranges.map((range) => range.period)]);
  return [...periods]
    .sort()
    .map((period) => ({ period, ranges: ranges.filter((range) => range.period === period) }));
}

/** Advances `next` and `remaining` by the invoices that the server has not received yet. */
export function applyQueuedInvoices(ranges, invoices) {
  const numbers = invoices.map((invoice) => ({
    ...splitInvoiceNumber(invoice.number),
    period: getPeriod(invoice.issuedAt),
  }));
  return ranges.map((range) => {
    const serials = new Set(
      numbers
        .filter(({ period, prefix }) => period === range.period && prefix === range.prefix)
        .map(({ serial }) => serial)
        .filter((serial) => serial >= range.next && serial <= range.end),
    );
    let { next } = range;
    while (serials.has(next)) next += 1;
    return { ...range, next, remaining: Math.max(range.remaining - serials.size, 0) };
  });
}

/** Returns `'usedUp'`, `'ended'`, `'inUse'` or `'unused'`. */
export function getRangeStatus(range, currentPeriod) {
  if (range.remaining === 0) return 'usedUp';
  if (range.period < currentPeriod) return 'ended';
  return range.remaining < countNumbers(range) ? 'inUse' : 'unused';
}

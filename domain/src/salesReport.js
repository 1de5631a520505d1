import { MAX_DATE_RANGE_DAYS } from './limits.js';
import { addDaysToDay, countDays, getTaipeiDay, getTaipeiHour } from './taipeiTime.js';

const LAST_HOUR = 23;

/** Returns the days of `preset` ('today', 'week' or 'month') that end with the day `today`. */
export function getPresetRange(preset, today) {
  const firstDays = { today, week: addDaysToDay(today, -6), month: today.replace(/\d\d$/, '01') };
  return { from: firstDays[preset], to: today };
}

function clampDay(day, firstDay, lastDay) {
  return [day, firstDay, lastDay].sort()[1];
}

/** Starts `range` on `from`. Its end follows if the range would be reversed or too long. */
export function moveRangeStart(range, from) {
  return { from, to: clampDay(range.to, from, addDaysToDay(from, MAX_DATE_RANGE_DAYS - 1)) };
}

/** Ends `range` on `to`. Its start follows if the range would be reversed or too long. */
export function moveRangeEnd(range, to) {
  return { from: clampDay(range.from, addDaysToDay(to, 1 - MAX_DATE_RANGE_DAYS), to), to };
}

/**
 * Returns the equally long range just before `{ from, to }`. An unfinished day is compared with
 * the same part of the earlier day, so `lastHour` is the last hour of `to` that counts.
 */
export function getPreviousRange({ from, to }, now) {
  return {
    from: addDaysToDay(from, -countDays({ from, to })),
    to: addDaysToDay(from, -1),
    lastHour: to === getTaipeiDay(now) ? getTaipeiHour(now) : LAST_HOUR,
  };
}

/** Returns the change from `previousTotal` in whole percent, or null if `previousTotal` is 0. */
export function calculateChangePercent(total, previousTotal) {
  return previousTotal === 0 ? null : Math.round((100 * total) / previousTotal) - 100;
}

/** Sums `salesTotal` and `invoiceCount` of `rows` for each value of `field`, in ascending order. */
export function groupSales(rows, field) {
  const groups = new Map();
  for (const row of rows) {
    const group = groups.get(row[field]) ?? { [field]: row[field], salesTotal: 0, invoiceCount: 0 };
    group.salesTotal += row.salesTotal;
    group.invoiceCount += row.invoiceCount;
    groups.set(row[field], group);
  }
  return [...groups.values()]
    .filter((group) => group.invoiceCount > 0)
    .sort((left, right) => (left[field] < right[field] ? -1 : 1));
}

/** Adds the phone's `invoices` of `{ from, to }` that the server's `summary` has not counted. */
export function addInvoicesToSummary(summary, invoices, { from, to }) {
  const uncountedSales = invoices
    .filter((invoice) => !summary.countedInvoiceIds.includes(invoice.id))
    .map((invoice) => ({
      day: getTaipeiDay(invoice.issuedAt),
      hour: getTaipeiHour(invoice.issuedAt),
      salesTotal: invoice.total,
      invoiceCount: 1,
    }))
    .filter(({ day }) => day >= from && day <= to);

  return {
    ...summary,
    days: groupSales([...summary.days, ...uncountedSales], 'day'),
    hours: groupSales([...summary.hours, ...uncountedSales], 'hour'),
    hasInvoices: summary.hasInvoices || invoices.length > 0,
  };
}

/** Keeps what is valid for `range` of a `summary` that was fetched for `summary.range`. */
export function restrictSummary(summary, range) {
  if (summary.range.to === range.to) return summary;
  const days = summary.days.filter(({ day }) => day >= range.from && day <= range.to);
  return { ...summary, days, hours: [], previousSalesTotal: 0 };
}

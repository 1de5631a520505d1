import { countDays, listDays, sumBy } from '@palmtill/domain';

const OPENING_HOUR = 9;
const CLOSING_HOUR = 21;
const DAYS_PER_WEEK = 7;
const MAX_DAILY_BAR_COUNT = 62;
const AXIS_STEPS = [10, 12, 16, 20, 24, 30, 40, 50, 60, 80, 100];
const MIN_AXIS_MAXIMUM = 100;

// A bar is { label, title, salesTotal, invoiceCount }: `label` stands under it, and `title` names
// it when it is selected.
function buildBar(label, title, sales) {
  return {
    label,
    title,
    salesTotal: sumBy(sales, (row) => row.salesTotal),
    invoiceCount: sumBy(sales, (row) => row.invoiceCount),
  };
}

/** Builds one bar per hour of usual opening hours, extended to every hour with a sale. */
export function buildHourBars(hours) {
  const saleHours = hours.map((row) => row.hour);
  const firstHour = Math.min(OPENING_HOUR, ...saleHours);
  const lastHour = Math.max(CLOSING_HOUR, ...saleHours);

  return Array.from({ length: lastHour - firstHour + 1 }, (_, index) => {
    const hour = firstHour + index;
    return buildBar(
      String(hour),
      `${hour}:00 – ${hour + 1}:00`,
      hours.filter((row) => row.hour === hour),
    );
  });
}

function buildMonthBars(days, range, format) {
  const months = new Set(listDays(range).map((day) => day.slice(0, 'yyyy-MM'.length)));

  return [...months].map((month) => {
    const name = format.formatMonth(`${month}-01`);
    return buildBar(
      name,
      format.formatYearMonth(`${month}-01`),
      days.filter((row) => row.day.startsWith(month)),
    );
  });
}

/** Builds the bars of `range`: by hour for one day, by day up to two months, else by month. */
export function buildSalesBars({ days, hours }, range, format) {
  const dayCount = countDays(range);
  if (dayCount === 1) {
    return buildHourBars(hours);
  }
  if (dayCount > MAX_DAILY_BAR_COUNT) {
    return buildMonthBars(days, range, format);
  }
  const formatLabel = dayCount <= DAYS_PER_WEEK ? format.formatWeekday : format.formatShortMonthDay;
  return listDays(range).map((day) =>
    buildBar(
      formatLabel(day),
      format.formatShortMonthDay(day),
      days.filter((row) => row.day === day),
    ),
  );
}

/** Returns the smallest round number that is at least `value`. */
export function getAxisMaximum(value) {
  const minimum = Math.max(value, MIN_AXIS_MAXIMUM);
  const magnitude = 10 ** (String(minimum).length - 2);
  return magnitude * AXIS_STEPS.find((step) => step * magnitude >= minimum);
}

/** Abbreviates a round amount for the axis: 500, 2.5k, 1M. */
export function formatAxisAmount(amount) {
  if (amount >= 1e6) {
    return `${amount / 1e6}M`;
  }
  return amount >= 1e3 ? `${amount / 1e3}k` : String(amount);
}

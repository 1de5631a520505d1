import { formatInTimeZone } from 'date-fns-tz';
import { z } from 'zod';
import { MAX_DATE_RANGE_DAYS } from './limits.js';

/** Taiwan has no daylight saving time, and a named zone would depend on Hermes' `Intl`. */
const TAIPEI_OFFSET = '+08:00';

/** The Republic of China calendar's year is the Gregorian year minus this. */
export const ROC_YEAR_OFFSET = 1911;

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
const TAIPEI_OFFSET_MS = 8 * HOUR_MS;

/** Formats a `Date`, ISO string or timestamp in Taipei time with a date-fns `pattern`. */
export function formatTaipeiTime(date, pattern, options) {
  return formatInTimeZone(new Date(date), TAIPEI_OFFSET, pattern, options);
}

/** Returns a `Date` whose UTC fields are the Taipei fields of `date`. */
function shiftToTaipei(date) {
  return new Date(new Date(date).getTime() + TAIPEI_OFFSET_MS);
}

/** Returns the Taipei day of `date` as `yyyy-MM-dd`. */
export function getTaipeiDay(date) {
  return shiftToTaipei(date).toISOString().slice(0, 10);
}

/** Returns the Taipei hour of `date`, from 0 to 23. */
export function getTaipeiHour(date) {
  return shiftToTaipei(date).getUTCHours();
}

/** Returns the instant at which the Taipei `day` starts. */
export function getDayStart(day) {
  return new Date(`${day}T00:00:00${TAIPEI_OFFSET}`);
}

/** Returns the day that is `dayCount` days after `day`. */
export function addDaysToDay(day, dayCount) {
  return getTaipeiDay(getDayStart(day).getTime() + dayCount * DAY_MS);
}

/** Converts an inclusive range of days to the instants `[start, end)`. */
export function getDayRangeBounds({ from, to }) {
  return { start: getDayStart(from), end: new Date(getDayStart(to).getTime() + DAY_MS) };
}

/** Counts the days of an inclusive range. */
export function countDays(dayRange) {
  const { start, end } = getDayRangeBounds(dayRange);
  return (end - start) / DAY_MS;
}

/** Lists the days of an inclusive range in order. */
export function listDays(dayRange) {
  return Array.from({ length: countDays(dayRange) }, (_, index) =>
    addDaysToDay(dayRange.from, index),
  );
}

/** Formats the Taipei day of `date` as the ROC date `yyyMMdd`. */
export function formatRocDate(date) {
  const [year, month, dayOfMonth] = getTaipeiDay(date).split('-');
  return `${Number(year) - ROC_YEAR_OFFSET}${month}${dayOfMonth}`;
}

const daySchema = z.iso.date('DATE_RANGE_INVALID').startsWith('2', 'DATE_RANGE_INVALID');

export const dayRangeSchema = z
  .object({ from: daySchema, to: daySchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'DATE_RANGE_INVALID' })
  .refine((dayRange) => countDays(dayRange) <= MAX_DATE_RANGE_DAYS, {
    path: ['to'],
    error: 'DATE_RANGE_TOO_LONG',
  });

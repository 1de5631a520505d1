import { ROC_YEAR_OFFSET, addDaysToDay, getDayStart, getTaipeiDay } from './taipeiTime.js';

const PERIOD_MONTH_COUNT = 2;
const VOID_GRACE_DAYS = 12;

function padMonth(month) {
  return String(month).padStart(2, '0');
}

function splitPeriod(period) {
  return { year: Number(period.slice(0, 4)), month: Number(period.slice(4)) };
}

function getPeriodOfMonth(year, month) {
  return `${year}${padMonth(month % 2 === 0 ? month - 1 : month)}`;
}

function getFirstDay(period) {
  return `${period.slice(0, 4)}-${period.slice(4)}-01`;
}

/** Returns the two-month period of `date` in Taipei time, as `yyyyMM` of its odd first month. */
export function getPeriod(date) {
  const [year, month] = getTaipeiDay(date).split('-');
  return getPeriodOfMonth(year, Number(month));
}

/** Returns the period that is `periodCount` periods after `period`. */
export function addPeriods(period, periodCount) {
  const { year, month } = splitPeriod(period);
  const monthIndex = year * 12 + (month - 1) + periodCount * PERIOD_MONTH_COUNT;
  return getPeriodOfMonth(Math.floor(monthIndex / 12), (monthIndex % 12) + 1);
}

/** Returns the first instant of `period`. */
export function getPeriodStart(period) {
  return getDayStart(getFirstDay(period));
}

/** Returns the first instant after `period`. */
export function getPeriodEnd(period) {
  return getPeriodStart(addPeriods(period, 1));
}

/** Returns the first and last day of `period` as `{ from, to }`. */
export function getPeriodDayRange(period) {
  return { from: getFirstDay(period), to: addDaysToDay(getFirstDay(addPeriods(period, 1)), -1) };
}

/** Formats `period` as the ROC year and the even month: `'202701'` gives `'11602'`. */
export function formatRocYearMonth(period) {
  const { year, month } = splitPeriod(period);
  return `${year - ROC_YEAR_OFFSET}${padMonth(month + 1)}`;
}

/** Returns the period that contains the ROC month `yyyMM`, or null for other text. */
export function parseRocYearMonth(text) {
  const match = /^(\d{3})(0[1-9]|1[0-2])$/.exec(text);
  return match && getPeriodOfMonth(Number(match[1]) + ROC_YEAR_OFFSET, Number(match[2]));
}

/** Formats `period` as the proof prints it: `'202701'` gives `'116年01-02月'`. */
export function formatRocPeriod(period) {
  const { year, month } = splitPeriod(period);
  return `${year - ROC_YEAR_OFFSET}年${padMonth(month)}-${padMonth(month + 1)}月`;
}

/** Returns the first instant at which a void is refused: 00:00 on the 13th after the period. */
export function getVoidDeadline(issuedAt) {
  const nextPeriod = addPeriods(getPeriod(issuedAt), 1);
  return getDayStart(addDaysToDay(getFirstDay(nextPeriod), VOID_GRACE_DAYS));
}

import { addPeriods, getPeriod, getPeriodDayRange } from './period.js';
import { addDaysToDay, countDays, getTaipeiDay } from './taipeiTime.js';

const HOUR_MS = 60 * 60 * 1000;
const UPLOAD_WARNING_AGE_MS = 24 * HOUR_MS;
const UPLOAD_OVERDUE_AGE_MS = 48 * HOUR_MS;
const NEXT_PERIOD_REMINDER_DAYS = 10;

// The report is due on the 10th. Waiting until the 5th lets offline phones sync first.
const UNUSED_NUMBER_REPORT_DELAY_DAYS = 5;

/** Returns `'overdue'` from 48 hours after `oldestUnsentAt`, `'late'` from 24, and else null. */
export function getUploadAlertLevel(oldestUnsentAt, now) {
  if (!oldestUnsentAt) return null;
  const ageMs = now - new Date(oldestUnsentAt);
  if (ageMs >= UPLOAD_OVERDUE_AGE_MS) return 'overdue';
  return ageMs >= UPLOAD_WARNING_AGE_MS ? 'late' : null;
}

/** Whether `now` is in a period's last 10 days while none of `ranges` is for the next period. */
export function needsNextPeriodNumbers(ranges, now) {
  const period = getPeriod(now);
  const remainingDays = countDays({ from: getTaipeiDay(now), to: getPeriodDayRange(period).to });
  const nextPeriod = addPeriods(period, 1);
  return (
    remainingDays <= NEXT_PERIOD_REMINDER_DAYS &&
    !ranges.some((range) => range.period === nextPeriod)
  );
}

/** Returns the Taipei day on which the unused numbers of `period` are reported. */
export function getUnusedNumberReportDay(period) {
  return addDaysToDay(getPeriodDayRange(period).to, UNUSED_NUMBER_REPORT_DELAY_DAYS);
}

/** Returns the latest period whose report day has come at `now`. */
export function getLastReportablePeriod(now) {
  const previousPeriod = addPeriods(getPeriod(now), -1);
  const isDue = getTaipeiDay(now) >= getUnusedNumberReportDay(previousPeriod);
  return isDue ? previousPeriod : addPeriods(previousPeriod, -1);
}

import { isClockCorrect } from './clockCheck.js';
import { sumBy } from './money.js';
import { splitInvoiceNumber } from './numberRange.js';
import { addPeriods, getPeriod, getPeriodEnd } from './period.js';

/** A phone that holds fewer numbers than this reserves another block. */
export const RESERVE_THRESHOLD = 25;

/** The most unissued numbers that one phone may hold for one store and period. */
export const MAX_RESERVED_NUMBER_COUNT = 2000;

export const LOW_NUMBER_THRESHOLD = 50;

const NEXT_PERIOD_LEAD_TIME_MS = 7 * 24 * 60 * 60_000;

/** Counts the numbers of `period` that are left in `blocks`. */
export function countHeldNumbers(blocks, period) {
  return sumBy(blocks, (block) => (block.period === period ? block.end - block.next + 1 : 0));
}

/** Returns the block that numbers the next invoice of `period`, or undefined. */
export function findIssuingBlock(blocks, period) {
  return blocks.find((block) => block.period === period);
}

/** Moves the cursor of the invoice's block past its number, and drops the block once used up. */
export function advanceBlockCursor(blocks, { number, issuedAt }) {
  const { prefix, serial } = splitInvoiceNumber(number);
  const period = getPeriod(issuedAt);
  const holdsNumber = (block) =>
    block.period === period &&
    block.prefix === prefix &&
    block.next <= serial &&
    serial <= block.end;
  return blocks
    .map((block) => (holdsNumber(block) ? { ...block, next: serial + 1 } : block))
    .filter((block) => block.next <= block.end);
}

/** Returns the current period and, in its last 7 days, also the next one. */
export function listReservePeriods(now) {
  const period = getPeriod(now);
  const isEndingSoon = getPeriodEnd(period) - now <= NEXT_PERIOD_LEAD_TIME_MS;
  return isEndingSoon ? [period, addPeriods(period, 1)] : [period];
}

/** Names the reason why a phone has no number. `availability` is undefined if it is unknown. */
export function getNumberShortageCode(availability) {
  if (!availability || availability.unreservedCount > 0) return 'NO_RESERVED_NUMBERS';
  return availability.otherDeviceCount > 0 ? 'NUMBERS_ON_OTHER_DEVICES' : 'NO_INVOICE_NUMBERS';
}

/**
 * Tells whether a phone can issue an invoice at `now`. `remainingCount` is what the phone can still
 * get: its own numbers plus the period's unreserved ones.
 */
export function getSaleReadiness({ blocks, availabilityByPeriod, clockCheck }, now) {
  const period = getPeriod(now);
  const availability = availabilityByPeriod[period];
  const heldCount = countHeldNumbers(blocks, period);
  const remainingCount = heldCount + (availability?.unreservedCount ?? 0);
  const shortageCode = heldCount > 0 ? null : getNumberShortageCode(availability);
  const blockedCode = isClockCorrect(clockCheck, now) ? shortageCode : 'CLOCK_INCORRECT';
  return {
    canSell: blockedCode === null,
    blockedCode,
    remainingCount,
    isLow: remainingCount <= LOW_NUMBER_THRESHOLD,
  };
}

export const MAX_CLOCK_SKEW_MS = 5 * 60_000;

/**
 * Compares the phone's clock with `serverTime`. The server read its clock between `sentAt` and
 * `receivedAt`, so only the distance from that interval is skew, and a slow response is not.
 */
export function createClockCheck({ serverTime, sentAt, receivedAt }) {
  const serverTimeMs = new Date(serverTime).getTime();
  const aheadMs = Math.max(sentAt - serverTimeMs, 0);
  const behindMs = Math.max(serverTimeMs - receivedAt, 0);
  return { serverTimeMs, skewMs: aheadMs - behindMs };
}

/** False if the last check found over 5 minutes of skew, or if `now` is before that check. */
export function isClockCorrect(clockCheck, now) {
  if (!clockCheck) return true;
  const { serverTimeMs, skewMs } = clockCheck;
  // A clock that is slow within the tolerance was already behind the server at the check.
  const earliestTimeMs = serverTimeMs + Math.min(skewMs, 0);
  return Math.abs(skewMs) <= MAX_CLOCK_SKEW_MS && now >= earliestTimeMs;
}

/** Updates a failed `clockCheck` if setting the clock forward by `adjustmentMs` has corrected it. */
export function applyClockAdjustment(clockCheck, adjustmentMs) {
  if (!clockCheck || Math.abs(clockCheck.skewMs) <= MAX_CLOCK_SKEW_MS) return clockCheck;
  const skewMs = clockCheck.skewMs + adjustmentMs;
  // A smaller step is more likely a short sleep of the phone than a correction.
  const isCorrected =
    Math.abs(adjustmentMs) > MAX_CLOCK_SKEW_MS && Math.abs(skewMs) <= MAX_CLOCK_SKEW_MS;
  return isCorrected ? { ...clockCheck, skewMs } : clockCheck;
}

const MAX_CLOCK_SKEW_MS = 5 * 60_000;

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

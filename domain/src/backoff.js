const MINUTE_MS = 60_000;
const RETRY_DELAYS_MINUTES = [1, 5, 30, 60];

/** Returns the delay after `failureCount` consecutive failures: 1, 5 and 30 minutes, then hourly. */
export function getRetryDelayMs(failureCount) {
  return RETRY_DELAYS_MINUTES[Math.min(failureCount, RETRY_DELAYS_MINUTES.length) - 1] * MINUTE_MS;
}

/**
 * Returns `measureAdjustmentMs()`: how far `clock` was set forward since the previous call, judged
 * by the monotonic clock. That clock pauses while an Android phone sleeps, so sleep counts too.
 */
export function createClockAdjustmentMeter(clock) {
  const getOffsetMs = () => clock.now() - performance.now();
  let offsetMs = getOffsetMs();

  return function measureAdjustmentMs() {
    const previousOffsetMs = offsetMs;
    offsetMs = getOffsetMs();
    return offsetMs - previousOffsetMs;
  };
}

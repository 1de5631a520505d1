/** A code counts again after this long out of view. expo-camera can stay silent for 500 ms. */
export const SCAN_DEBOUNCE_MS = 1000;

/** Reduces the camera's per-frame detections to one scan each time a code comes into view. */
export function createScanDebouncer(clock) {
  const lastDetectionTimes = new Map();

  function isInView(text) {
    const elapsedMs = clock.now().getTime() - (lastDetectionTimes.get(text) ?? -Infinity);
    return elapsedMs >= 0 && elapsedMs < SCAN_DEBOUNCE_MS;
  }

  return {
    /** Returns whether `text` is a new scan. A code that appears while paused is one afterwards. */
    registerDetection(text, { isPaused }) {
      const wasInView = isInView(text);
      if (wasInView || !isPaused) {
        lastDetectionTimes.set(text, clock.now().getTime());
      }
      return !wasInView && !isPaused;
    },
  };
}

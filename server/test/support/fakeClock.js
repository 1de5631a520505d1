export const TEST_START_TIME = '2027-01-08T06:00:00Z';

export function createFakeClock() {
  let timeMs = Date.parse(TEST_START_TIME);
  return {
    now: () => new Date(timeMs),
    set(time) {
      timeMs = new Date(time).getTime();
    },
    advance(durationMs) {
      timeMs += durationMs;
    },
  };
}

/** A clock that moves only when told to. The default time is 14:00 on a Friday in Taipei. */
export function createManualClock(initialTime = '2027-01-08T06:00:00Z') {
  let timeMs = new Date(initialTime).getTime();
  return {
    now: () => new Date(timeMs),
    setTime(time) {
      timeMs = new Date(time).getTime();
    },
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}

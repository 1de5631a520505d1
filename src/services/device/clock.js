/** Returns the phone's clock. */
export function createClock() {
  return { now: () => new Date() };
}

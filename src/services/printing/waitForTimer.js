/** Resolves after `delayMs`. A delay of 0 yields to rendering and touch handling. */
export function waitForTimer(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

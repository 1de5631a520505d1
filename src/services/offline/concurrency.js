/** Returns `runExclusive(task)`, which runs tasks one at a time, in call order. */
export function createMutex() {
  let lastTask = Promise.resolve();
  return function runExclusive(task) {
    const result = lastTask.then(() => task());
    lastTask = result.catch(ignoreError);
    return result;
  };
}

/**
 * Returns a function that runs `task` under `runExclusive`. Calls that arrive while a run is still
 * waiting share that run, so that they do not pile up behind a slow server.
 */
export function coalesceCalls(runExclusive, task) {
  let waitingRun = null;
  return function requestRun() {
    waitingRun ??= runExclusive(() => {
      waitingRun = null;
      return task();
    });
    return waitingRun;
  };
}

/** Settles like `promise`, or resolves after `timeoutMs` if that is earlier. */
export function waitWithTimeout(promise, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** The rejection handler of a best-effort step, whose failure loses no data. */
export function ignoreError() {}

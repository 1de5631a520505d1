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

/** The rejection handler of a best-effort step, whose failure loses no data. */
export function ignoreError() {}

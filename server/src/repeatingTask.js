/**
 * Runs `runTask` now, and again `intervalMs` after each run ends, so that runs never overlap. A
 * failure goes to `onError`. `stop()` resolves when the current run has ended.
 */
export function startRepeatingTask(runTask, { intervalMs, onError }) {
  let isStopped = false;
  let timer;
  let currentRun;

  function startRun() {
    currentRun = runTask()
      .catch(onError)
      .finally(() => {
        if (!isStopped) timer = setTimeout(startRun, intervalMs);
      });
  }

  startRun();
  return {
    async stop() {
      isStopped = true;
      clearTimeout(timer);
      await currentRun;
    },
  };
}

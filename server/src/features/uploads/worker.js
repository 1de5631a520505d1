import { startRepeatingTask } from '../../repeatingTask.js';
import { reportUnusedNumbers } from '../unusedNumbers/service.js';
import { collectResults, failLostAttempts } from './results.js';
import { recoverStagedFiles, sendDueUploads } from './sending.js';

const DEFAULT_INTERVAL_MS = 5_000;
const MAINTENANCE_INTERVAL_MS = 60_000;

const UPLOAD_STEPS = [recoverStagedFiles, collectResults, sendDueUploads];
const MAINTENANCE_STEPS = [failLostAttempts, reportUnusedNumbers];

/** Runs each upload step once, in order. */
export async function runUploadCycle(dependencies) {
  for (const runStep of UPLOAD_STEPS) await runStep(dependencies);
}

function startStep(dependencies, runStep, intervalMs) {
  return startRepeatingTask(() => runStep(dependencies), {
    intervalMs,
    onError: (error) =>
      dependencies.logger.error({ err: error, step: runStep.name }, 'Upload worker step failed'),
  });
}

/**
 * Repeats every step on its own timer, so that sending goes on while Turnkey's database is
 * unreachable. Any number of workers can share one database and one Turnkey directory.
 */
export function startUploadWorker(dependencies, { intervalMs = DEFAULT_INTERVAL_MS } = {}) {
  const tasks = [
    ...UPLOAD_STEPS.map((runStep) => startStep(dependencies, runStep, intervalMs)),
    ...MAINTENANCE_STEPS.map((runStep) =>
      startStep(dependencies, runStep, MAINTENANCE_INTERVAL_MS),
    ),
  ];
  return {
    async stop() {
      await Promise.all(tasks.map((task) => task.stop()));
    },
  };
}

import { createManualAppState } from '../dev/testing/manualAppState.js';
import { createManualNetwork } from '../dev/testing/manualNetwork.js';
import { createMemorySecureStore } from '../dev/testing/memorySecureStore.js';
import { createSeededRandom } from '../dev/testing/seededRandom.js';
import { createRuntime } from '../src/state/createRuntime.js';
import { createFaultyHttpAdapter } from './faultyHttp.js';
import { createLimitedStorage, injectCrashes } from './faultyStorage.js';
import { createSampler } from './sampler.js';

/** One run of the app. Once it is killed, its pending and later I/O never completes. */
function createAppProcess() {
  const controller = new AbortController();
  const { signal } = controller;
  return {
    signal,
    killProcess: () => controller.abort(),
    haltIfKilled: () => (signal.aborted ? new Promise(() => {}) : undefined),

    /** Resolves to the result of `work`, or to undefined if the process is killed first. */
    runUntilKilled: (work) =>
      new Promise((resolve, reject) => {
        const handleAbort = () => resolve();
        if (signal.aborted) resolve();
        signal.addEventListener('abort', handleAbort);
        work.then(resolve, reject).finally(() => signal.removeEventListener('abort', handleAbort));
      }),
  };
}

/** Creates a phone that runs the app's real runtime. Its storage outlives each crash. */
export function createPhone(context, { seed, homeStore }) {
  const { storage, limitCapacity } = createLimitedStorage();
  const secureStore = createMemorySecureStore();
  const random = createSeededRandom(`${seed} ids`);
  const storageSampler = createSampler(`${seed} storage`);
  const networkSampler = createSampler(`${seed} network`);

  const phone = {
    homeStore,
    storage,
    limitCapacity,
    sampler: createSampler(`${seed} actions`),
    network: createManualNetwork(),
    appState: createManualAppState(),
    clockSkewMs: 0,
    unfinishedSaleId: null,
    appProcess: null,
    runtime: null,
    isRunning: () => phone.appProcess?.signal.aborted === false,

    /** Starts the app unless it runs, and again if it crashes while starting. */
    async launchApp() {
      while (!phone.isRunning()) {
        phone.appProcess = createAppProcess();
        phone.runtime = createRuntime(createServices(phone));
        phone.appProcess.signal.addEventListener('abort', phone.runtime.stop);
        await phone.appProcess.runUntilKilled(phone.runtime.start());
      }
    },
  };

  function createServices({ appProcess, appState, network }) {
    const storageFaults = { ...context, appProcess, sampler: storageSampler };
    const networkFaults = { ...context, appProcess, network, sampler: networkSampler };
    return {
      config: { apiUrl: context.backend.url },
      appState,
      clock: { now: () => new Date(context.clock.now().getTime() + phone.clockSkewMs) },
      httpAdapter: createFaultyHttpAdapter(networkFaults),
      network,
      photos: { clearCache: async () => {} },
      random,
      secureStore: injectCrashes(secureStore, storageFaults),
      storage: injectCrashes(storage, storageFaults),
    };
  }

  return phone;
}

import { getPeriodStart } from '@palmtill/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { createManualClock } from '../dev/testing/manualClock.js';
import { startBackend } from './backend.js';
import { runBackendActions } from './backendActions.js';
import { createChain } from './chain.js';
import { createHistory } from './history.js';
import { findViolations } from './invariants/findViolations.js';
import { createPhone } from './phone.js';
import { runInApp, runRandomAction, setUpPhone } from './phoneActions.js';
import { closePeriods, recoverFromFaults } from './recovery.js';
import { createSampler } from './sampler.js';

const PHONE_COUNT = 5;
const ROUND_DURATION_MS = millisecondsInMinute;
const MAX_IDLE_ROUND_COUNT = 1000;

// A round has at most one sale per phone, so every run crosses into the next period.
function getStartTime(saleCount) {
  const roundCount = Math.floor(saleCount / (PHONE_COUNT + 1));
  return getPeriodStart('202703') - roundCount * ROUND_DURATION_MS;
}

/** In each round, all phones and the backend act at the same time. */
async function runRounds(context, phones, { saleCount, signal }) {
  const { confirmedSales, violations } = context.history;
  let idleRoundCount = 0;
  while (confirmedSales.size < saleCount && idleRoundCount < MAX_IDLE_ROUND_COUNT) {
    signal.throwIfAborted();
    const previousSaleCount = confirmedSales.size;
    context.clock.advanceTime(ROUND_DURATION_MS);
    await Promise.all([
      ...phones.map((phone) => runInApp(phone, context, runRandomAction)),
      runBackendActions(context),
    ]);
    idleRoundCount = confirmedSales.size > previousSaleCount ? 0 : idleRoundCount + 1;
  }
  if (confirmedSales.size < saleCount) {
    violations.push(`no phone could sell for ${MAX_IDLE_ROUND_COUNT} rounds`);
  }
}

/** Sells at least `saleCount` carts under the faults that `seed` chooses, and checks the result. */
export async function runSimulation({ seed, saleCount, signal }) {
  const sampler = createSampler(seed);
  const history = createHistory();
  const clock = createManualClock(getStartTime(saleCount));
  const backend = await startBackend({
    clock,
    onUnexpectedError: (message) => history.violations.push(`the server logged "${message}"`),
  });
  const phones = [];
  let hasFaults = false;

  try {
    const stores = await createChain(backend.getDependencies(), sampler);
    const context = {
      backend,
      clock,
      history,
      sampler,
      stores,
      delayedRequests: [],
      hasFaults: () => hasFaults,
    };
    for (let index = 0; index < PHONE_COUNT; index += 1) {
      const homeStore = stores[index % stores.length];
      phones.push(createPhone(context, { seed: `${seed} phone ${index}`, homeStore }));
      await runInApp(phones[index], context, setUpPhone);
    }

    hasFaults = true;
    await runRounds(context, phones, { saleCount, signal });
    hasFaults = false;
    await recoverFromFaults(context, phones);
    await closePeriods(context, phones);

    return {
      confirmedSaleCount: history.confirmedSales.size,
      eventCounts: history.eventCounts,
      violations: [...(await findViolations(context, phones)), ...history.violations],
    };
  } finally {
    for (const phone of phones) phone.appProcess.killProcess();
    await backend.stopBackend();
  }
}

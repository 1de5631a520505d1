import { retryUploads } from '../server/src/features/uploads/service.js';
import { deliverDelayedRequests, repairTurnkey } from './backendActions.js';
import { OWNER_EMAIL } from './chain.js';
import { endDeviceFaults, runInApp, signIn } from './phoneActions.js';

// The day on which the unused numbers of the second simulated period are reported.
const REPORT_TIME = '2027-05-05T04:00:00Z';
const MAX_IDLE_CYCLE_COUNT = 5;

async function syncPhone(phone, context) {
  await signIn(phone, context, OWNER_EMAIL);
  const { session, sync } = phone.runtime;
  for (const store of context.stores) {
    await session.selectStore(store.id);
    await sync.retryQueue();
  }
}

async function countUnsentUploads(backend) {
  const [{ count }] = await backend.queryRows(
    `SELECT count(*) FROM uploads WHERE state <> 'uploaded'`,
  );
  return count;
}

/** Taps Retry and runs the worker until the count of unsent uploads stops changing. */
async function finishUploads({ backend, stores }) {
  let unsentCount;
  for (let idleCycleCount = 0; idleCycleCount < MAX_IDLE_CYCLE_COUNT; idleCycleCount += 1) {
    for (const store of stores) await retryUploads(backend.getDependencies(), store.ownerActor);
    await backend.runUploads();
    const previousCount = unsentCount;
    unsentCount = await countUnsentUploads(backend);
    if (unsentCount !== previousCount) idleCycleCount = 0;
  }
}

/** Does what a shop would once the faults stop: sign in on each phone, and tap Retry. */
export async function recoverFromFaults(context, phones) {
  repairTurnkey(context);
  await deliverDelayedRequests(context);
  for (const phone of phones) await endDeviceFaults(phone);
  for (const phone of phones) await runInApp(phone, context, syncPhone);
  for (const phone of phones) await phone.runtime.sync.retryQueue();
}

/** Closes the apps, and lets the server upload everything, including the unused numbers. */
export async function closePeriods(context, phones) {
  for (const phone of phones) phone.appProcess.killProcess();
  context.clock.setTime(REPORT_TIME);
  await finishUploads(context);
}

import { NUMBER_BLOCK_SIZE, listReservePeriods, sumBy } from '@palmtill/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { buildIdentity, signIdToken } from '../server/dev/fakeGoogle.js';
import { OWNER_EMAIL } from './chain.js';
import { createAllowances, voidInvoice } from './corrections.js';
import { resolveInterruptedSale, sellCart } from './selling.js';

const RECOVERY_PROBABILITY = 0.15;
const CLOCK_SKEWS_MINUTES = [2, 10, 180, 40 * 24 * 60];

export async function signIn({ runtime }, { clock }, email) {
  const credentials = await signIdToken(buildIdentity({ email }), clock.now());
  await runtime.signIn({ ...credentials, deviceName: 'Simulated phone' });
}

/** Brings back the network, the right time and free storage. */
export async function endDeviceFaults(phone) {
  phone.clockSkewMs = 0;
  await phone.limitCapacity(Infinity);
  phone.network.setOnline(true);
}

function signInAnyMember(phone, context) {
  const email = phone.sampler.pickItem([OWNER_EMAIL, OWNER_EMAIL, phone.homeStore.cashierEmail]);
  return signIn(phone, context, email).then(() =>
    phone.runtime.session.selectStore(phone.homeStore.id),
  );
}

// Ranges are small and added late, so that phones also compete for a store's last numbers.
async function addNumbers({ runtime, sampler }, { clock, stores }) {
  const { id, prefix } = stores.find((store) => store.id === runtime.session.getActiveStore().id);
  const api = runtime.getStoreApi(id).numbers;
  const allRanges = await api.listRanges();
  for (const period of listReservePeriods(clock.now())) {
    const ranges = allRanges.filter((range) => range.period === period);
    if (sumBy(ranges, (range) => range.unreservedCount) > NUMBER_BLOCK_SIZE) continue;
    const start = Math.max(0, ...ranges.map((range) => range.end + 1));
    const end = start + sampler.pickInteger(2, 8) * NUMBER_BLOCK_SIZE - 1;
    await api.createRange({ id: sampler.createId(), period, prefix, start, end });
  }
}

async function changePrice({ runtime, sampler }) {
  const product = sampler.pickItem(runtime.catalog.getState().productIndex.products);
  const api = runtime.getStoreApi(runtime.session.getActiveStore().id).products;
  if (product) await api.updateProduct(product.id, { price: sampler.pickInteger(10, 500) });
}

function switchStore({ runtime: { session }, sampler }) {
  return session.selectStore(sampler.pickItem(session.getState().stores).id);
}

function tapRetry({ runtime }) {
  return runtime.sync.retryQueue();
}

function returnToForeground({ appState }) {
  appState.setActive(false);
  appState.setActive(true);
}

function signOut({ runtime }) {
  return runtime.signOut();
}

// The phone keeps its token, so its next request gets a 401.
function revokeSession({ runtime }) {
  return runtime.api.auth.signOut();
}

function disconnectNetwork({ network }) {
  network.setOnline(false);
}

// At factor 1, evicting the cache makes room. At factor 0, nothing does.
function fillStorage({ limitCapacity, sampler }) {
  return limitCapacity(sampler.pickItem([0, 1]));
}

function skewClock(phone) {
  const minutes = phone.sampler.pickItem(CLOCK_SKEWS_MINUTES) * phone.sampler.pickItem([-1, 1]);
  phone.clockSkewMs = minutes * millisecondsInMinute;
}

const WEIGHTED_ACTIONS = [
  [150, sellCart],
  [8, voidInvoice],
  [10, createAllowances],
  [8, addNumbers],
  [2, changePrice],
  [4, switchStore],
  [4, tapRetry],
  [4, returnToForeground],
  [2, signOut],
  [2, revokeSession],
  [5, disconnectNetwork],
  [3, fillStorage],
  [3, skewClock],
];

/** Runs `runAction(phone, context)` in the app. A refusal or a crash ends it, as it would for a user. */
export async function runInApp(phone, context, runAction) {
  await phone.launchApp();
  try {
    await phone.appProcess.runUntilKilled(Promise.resolve(runAction(phone, context)));
  } catch (error) {
    if (error.name !== 'ApiError') throw error;
  }
  await resolveInterruptedSale(phone, context);
}

/** Signs the owner in, who adds the first numbers of the phone's store. */
export async function setUpPhone(phone, context) {
  await signIn(phone, context, OWNER_EMAIL);
  await phone.runtime.session.selectStore(phone.homeStore.id);
  await addNumbers(phone, context);
  await phone.runtime.sync.requestSync();
}

export async function runRandomAction(phone, context) {
  if (phone.sampler.pickBoolean(RECOVERY_PROBABILITY)) await endDeviceFaults(phone);
  const isSignedIn = phone.runtime.session.getState().user !== null;
  const runAction = isSignedIn ? phone.sampler.pickWeighted(WEIGHTED_ACTIONS) : signInAnyMember;
  context.history.countEvent(runAction.name);
  await runAction(phone, context);
}

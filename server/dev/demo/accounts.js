import { listUserStores } from '../../src/features/stores/queries.js';
import { addCashier, buildActor, createOwnedStore, createSignedInUser } from '../accounts.js';

export const DEMO_ACCOUNTS = {
  owner: { name: 'Lin Mei-ling', email: 'owner@example.com' },
  cashier: { name: 'Wu Chia-hao', email: 'cashier@example.com' },
};

// Fixed, so that every start continues with the devices that hold the demo's number blocks.
const DEMO_DEVICES = {
  owner: { installationId: '00000000-0000-4000-8000-000000000001', deviceName: 'iPhone 15' },
  cashier: { installationId: '00000000-0000-4000-8000-000000000002', deviceName: 'Galaxy A55' },
};

const DEMO_BUSINESS = {
  registeredName: '街角商行有限公司',
  personInCharge: '林美玲',
  qrKey: '6647A889B4B5912BECB5D01065CCD670',
};

const DEMO_STORES = [
  { name: 'Corner Market', address: '臺北市大安區永康街1號' },
  { name: 'Corner Market Banqiao', address: '新北市板橋區文化路一段2號' },
  { name: 'Corner Market Taichung', address: '臺中市西區公益路3號' },
];

function signInDemoAccount(dependencies, key) {
  return createSignedInUser(dependencies, { ...DEMO_ACCOUNTS[key], ...DEMO_DEVICES[key] });
}

/** Creates the demo owner's three stores. The demo cashier works in the first. */
export async function seedAccounts(dependencies) {
  const owner = await signInDemoAccount(dependencies, 'owner');
  for (const store of DEMO_STORES) {
    await createOwnedStore(dependencies, owner.session, { ...DEMO_BUSINESS, ...store });
  }
  const [mainStore] = await listUserStores(dependencies.pool, owner.user.id);
  await addCashier(dependencies, mainStore.id, await signInDemoAccount(dependencies, 'cashier'));
}

/** Returns `{ stores: [{ store, owner, cashier }] }`, with the actors that other demo modules use. */
export async function loadDemoActors(dependencies) {
  const owner = await signInDemoAccount(dependencies, 'owner');
  const cashier = await signInDemoAccount(dependencies, 'cashier');
  const stores = await listUserStores(dependencies.pool, owner.user.id);
  return {
    stores: stores.slice(0, DEMO_STORES.length).map((store, index) => ({
      store,
      owner: buildActor(owner.session, store.id, 'owner'),
      cashier: index === 0 ? buildActor(cashier.session, store.id, 'cashier') : null,
    })),
  };
}

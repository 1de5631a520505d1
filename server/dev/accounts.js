import { randomUUID } from 'node:crypto';
import { signInIdentity } from '../src/features/auth/service.js';
import { resumeSession } from '../src/features/auth/sessions.js';
import { upsertMember } from '../src/features/stores/queries.js';
import { createStore, updateStore } from '../src/features/stores/service.js';
import { buildIdentity } from './fakeGoogle.js';

const DEFAULT_STORE = {
  name: 'Corner Tea',
  taxId: '12345675',
  taxType: 'taxable',
  printerType: 'none',
  registeredName: '轉角茶行有限公司',
  address: '臺北市大安區永康街1號',
};

export function buildActor({ userId, deviceId }, storeId, role) {
  return { userId, deviceId, storeId, role, removedAt: null };
}

/** Signs in the user with `email` (default: a new user) on a device (default: a new one). */
export async function createSignedInUser(
  dependencies,
  { name, email, installationId = randomUUID(), deviceName = 'Pixel 8' } = {},
) {
  const identity = buildIdentity({ name, email });
  const device = { installationId, deviceName };
  const { user, token } = await signInIdentity(dependencies, identity, device);
  const { userId, deviceId } = await resumeSession(dependencies, token, null);
  return { user, token, session: { userId, deviceId } };
}

/** Creates a store that has the seller details for a number range. `overrides` sets any field. */
export async function createOwnedStore(dependencies, session, overrides) {
  const { id = randomUUID(), ...fields } = { ...DEFAULT_STORE, ...overrides };
  await createStore(dependencies, session, { id, ...fields });
  const actor = buildActor(session, id, 'owner');
  return { store: await updateStore(dependencies, actor, fields), actor };
}

/** Makes a signed-in user a cashier without an invite, and returns their actor. */
export async function addCashier({ pool }, storeId, { session }) {
  await upsertMember(pool, { storeId, userId: session.userId, role: 'cashier' });
  return buildActor(session, storeId, 'cashier');
}

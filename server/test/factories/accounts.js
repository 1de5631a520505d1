import supertest from 'supertest';
import {
  addCashier,
  buildActor,
  createOwnedStore,
  createSignedInUser,
} from '../../dev/accounts.js';
import { listMembers, markMemberRemoved } from '../../src/features/staff/queries.js';

/** Returns a supertest agent that sends `token` and, if given, `storeId` with every request. */
export function createClient(server, token, storeId) {
  const client = supertest.agent(server.httpServer).auth(token, { type: 'bearer' });
  return storeId ? client.set('X-Store-Id', storeId) : client;
}

/** Signs in a user with no store. The session never expires, since tests move the clock by months. */
export async function createUser(server, options) {
  const signedInUser = await createSignedInUser(server.dependencies, options);
  await server.pool.query(`UPDATE sessions SET expires_at = 'infinity' WHERE device_id = $1`, [
    signedInUser.session.deviceId,
  ]);
  return { ...signedInUser, client: createClient(server, signedInUser.token) };
}

function buildMember(server, { user, token, session }, store) {
  const actor = buildActor(session, store.id, store.role);
  return { user, token, session, store, actor, client: createClient(server, token, store.id) };
}

/** Gives the user of `member` one more store, and returns them as its owner. */
export async function addStore(server, member, storeOverrides) {
  const { store } = await createOwnedStore(server.dependencies, member.session, storeOverrides);
  return buildMember(server, member, store);
}

export async function createOwner(server, storeOverrides) {
  return addStore(server, await createUser(server, { name: 'Olivia Lin' }), storeOverrides);
}

export async function createCashier(server, owner) {
  const signedInUser = await createUser(server, { name: 'Carl Wu' });
  await addCashier(server.dependencies, owner.store.id, signedInUser);
  return buildMember(server, signedInUser, { ...owner.store, role: 'cashier' });
}

/** Signs `member` in on a second device. */
export async function addDevice(server, member) {
  const signedInUser = await createUser(server, { ...member.user, deviceName: 'iPhone 15' });
  return buildMember(server, signedInUser, member.store);
}

export async function removeMember(server, { store, user }) {
  const members = await listMembers(server.pool, store.id);
  const member = members.find(({ userId }) => userId === user.id);
  await markMemberRemoved(server.pool, member.id, server.clock.now());
}

import { withTransaction } from '../../db/transaction.js';
import { acceptInviteCode, acceptOpenInvites } from '../invites/acceptance.js';
import { listUserStores } from '../stores/queries.js';
import { verifyGoogleIdToken } from './googleIdToken.js';
import { deleteSession, insertUser, updateUser, upsertDevice } from './queries.js';
import { startSession } from './sessions.js';

// An invite link cannot carry its code through the app's installation, so a user with no store
// joins by address. Anyone who already has a store must accept with the code.
async function joinFirstStores(db, user, now) {
  const stores = await listUserStores(db, user.id);
  if (stores.length === 0) await acceptOpenInvites(db, user, now);
}

/** Signs in a verified `identity` on a device, creating the user and the device where needed. */
export function signInIdentity(
  { pool, clock },
  identity,
  { installationId, deviceName, inviteCode },
) {
  const now = clock.now();
  return withTransaction(pool, async (db) => {
    const newUser = await insertUser(db, identity, now);
    const user = newUser ?? (await updateUser(db, identity));
    const device = await upsertDevice(db, { installationId, deviceName });
    const token = await startSession(db, { userId: user.id, deviceId: device.id, now });
    await joinFirstStores(db, user, now);
    const joinedStore = inviteCode ? await acceptInviteCode(db, user, inviteCode, now) : null;
    const stores = await listUserStores(db, user.id);
    return { token, firstSignIn: newUser !== null, joinedStoreId: joinedStore?.id, user, stores };
  });
}

export async function signInWithGoogle(dependencies, input) {
  const identity = await verifyGoogleIdToken(dependencies, input);
  return signInIdentity(dependencies, identity, input);
}

export function signOut({ pool }, session) {
  return deleteSession(pool, session.tokenHash);
}

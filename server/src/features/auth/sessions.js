import { randomBytes } from 'node:crypto';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { hashSecret } from '../../secrets.js';
import { deleteStaleSessions, findSession, insertSession, recordSync } from './queries.js';

const SESSION_IDLE_TIMEOUT_MS = 90 * millisecondsInDay;
const SYNC_RECORD_INTERVAL_MS = millisecondsInMinute;

function getExpiry(now) {
  return new Date(now.getTime() + SESSION_IDLE_TIMEOUT_MS);
}

/** Starts a session and returns its token, of which only the hash is stored. */
export async function startSession(db, { userId, deviceId, now }) {
  const token = randomBytes(32).toString('base64url');
  const tokenHash = hashSecret(token);
  await deleteStaleSessions(db, { userId, deviceId, now });
  await insertSession(db, { tokenHash, userId, deviceId, expiresAt: getExpiry(now) });
  return token;
}

function isSyncRecordDue({ role, removedAt, lastSyncAt }, now) {
  if (!role || removedAt) return false;
  return lastSyncAt === null || now - lastSyncAt >= SYNC_RECORD_INTERVAL_MS;
}

/**
 * Returns the live session of `token` with the user's membership in `storeId`, or null. At most
 * once per interval it also extends the session and records the device's last sync.
 */
export async function resumeSession({ pool, clock }, token, storeId) {
  const now = clock.now();
  const tokenHash = hashSecret(token);
  const session = await findSession(pool, { tokenHash, storeId, now });
  if (session && isSyncRecordDue(session, now)) {
    await recordSync(pool, { tokenHash, storeId, now, expiresAt: getExpiry(now) });
  }
  return session;
}

import { executeStatement, queryRow } from '../../db/query.js';

/** Returns the new user, or null if `subject` already has one. */
export function insertUser(db, { subject, email, name }, now) {
  return queryRow(
    db,
    `INSERT INTO users (google_subject, email, name, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (google_subject) DO NOTHING
     RETURNING id, name, email`,
    [subject, email, name, now],
  );
}

/** Saves Google's current address and name, the address also in the user's memberships. */
export function updateUser(db, { subject, email, name }) {
  return queryRow(
    db,
    `WITH updated_user AS (
       UPDATE users SET email = $2, name = $3 WHERE google_subject = $1 RETURNING id, name, email
     ), updated_members AS (
       UPDATE members SET email = $2 WHERE user_id = (SELECT id FROM updated_user) AND email <> $2
     )
     SELECT id, name, email FROM updated_user`,
    [subject, email, name],
  );
}

export function findUser(db, userId) {
  return queryRow(db, `SELECT id, name, email FROM users WHERE id = $1`, [userId]);
}

export function upsertDevice(db, { installationId, deviceName }) {
  return queryRow(
    db,
    `INSERT INTO devices (installation_id, name) VALUES ($1, $2)
     ON CONFLICT (installation_id) DO UPDATE SET name = excluded.name
     RETURNING id`,
    [installationId, deviceName],
  );
}

export function insertSession(db, { tokenHash, userId, deviceId, expiresAt }) {
  return executeStatement(
    db,
    `INSERT INTO sessions (token_hash, user_id, device_id, expires_at) VALUES ($1, $2, $3, $4)`,
    [tokenHash, userId, deviceId, expiresAt],
  );
}

export function findSession(db, { tokenHash, storeId, now }) {
  return queryRow(
    db,
    `SELECT sessions.token_hash, sessions.user_id, sessions.device_id,
            members.store_id, members.role, members.removed_at, store_devices.last_sync_at
     FROM sessions
     LEFT JOIN members ON members.store_id = $2 AND members.user_id = sessions.user_id
     LEFT JOIN store_devices
       ON store_devices.store_id = $2 AND store_devices.device_id = sessions.device_id
       AND store_devices.user_id = sessions.user_id AND store_devices.revoked_at IS NULL
     WHERE sessions.token_hash = $1 AND sessions.expires_at > $3`,
    [tokenHash, storeId, now],
  );
}

/** Selecting from the session keeps a request in flight from undoing the device's revocation. */
export function recordSync(db, { tokenHash, storeId, now, expiresAt }) {
  return executeStatement(
    db,
    `WITH session AS (
       UPDATE sessions SET expires_at = greatest(expires_at, $4) WHERE token_hash = $1
       RETURNING device_id, user_id
     )
     INSERT INTO store_devices (store_id, device_id, user_id, last_sync_at)
     SELECT $2, device_id, user_id, $3 FROM session
     ON CONFLICT (store_id, device_id) DO UPDATE
       SET user_id = excluded.user_id, last_sync_at = excluded.last_sync_at, revoked_at = NULL`,
    [tokenHash, storeId, now, expiresAt],
  );
}

export function deleteSession(db, tokenHash) {
  return executeStatement(db, `DELETE FROM sessions WHERE token_hash = $1`, [tokenHash]);
}

/** Deletes the device's previous session, which an offline sign-out leaves, and expired ones. */
export function deleteStaleSessions(db, { userId, deviceId, now }) {
  return executeStatement(
    db,
    `DELETE FROM sessions WHERE device_id = $2 OR (user_id = $1 AND expires_at <= $3)`,
    [userId, deviceId, now],
  );
}

import { executeStatement, queryRow, queryRows } from '../../db/query.js';

const INVITE_COLUMNS = 'id, store_id, email, email_key, expires_at, sent_at, accepted_by';

export function listOpenInvites(db, storeId) {
  return queryRows(
    db,
    `SELECT ${INVITE_COLUMNS} FROM invites
     WHERE store_id = $1 AND accepted_by IS NULL
     ORDER BY email`,
    [storeId],
  );
}

export function findInvite(db, inviteId) {
  return queryRow(db, `SELECT ${INVITE_COLUMNS} FROM invites WHERE id = $1`, [inviteId]);
}

/** Returns the invite, or null if `id` is taken or the address already has an open invite. */
export function insertInvite(db, { id, storeId, email, emailKey, codeHash, expiresAt }) {
  return queryRow(
    db,
    `INSERT INTO invites (id, store_id, email, email_key, code_hash, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT DO NOTHING
     RETURNING ${INVITE_COLUMNS}`,
    [id, storeId, email, emailKey, codeHash, expiresAt],
  );
}

export function replaceInviteCode(db, { id, storeId, codeHash, expiresAt }) {
  return queryRow(
    db,
    `UPDATE invites SET code_hash = $3, expires_at = $4, sent_at = NULL
     WHERE id = $1 AND store_id = $2 AND accepted_by IS NULL
     RETURNING ${INVITE_COLUMNS}`,
    [id, storeId, codeHash, expiresAt],
  );
}

export function markInviteSent(db, codeHash, sentAt) {
  return executeStatement(db, `UPDATE invites SET sent_at = $2 WHERE code_hash = $1`, [
    codeHash,
    sentAt,
  ]);
}

export function deleteOpenInvite(db, storeId, inviteId) {
  return executeStatement(
    db,
    `DELETE FROM invites WHERE store_id = $1 AND id = $2 AND accepted_by IS NULL`,
    [storeId, inviteId],
  );
}

export function lockInviteByCode(db, codeHash) {
  return queryRow(db, `SELECT ${INVITE_COLUMNS} FROM invites WHERE code_hash = $1 FOR UPDATE`, [
    codeHash,
  ]);
}

export function lockValidInvites(db, emailKey, now) {
  return queryRows(
    db,
    `SELECT ${INVITE_COLUMNS} FROM invites
     WHERE email_key = $1 AND accepted_by IS NULL AND expires_at > $2
     ORDER BY expires_at, id
     FOR UPDATE`,
    [emailKey, now],
  );
}

export function markInviteAccepted(db, inviteId, userId) {
  return executeStatement(db, `UPDATE invites SET accepted_by = $2 WHERE id = $1`, [
    inviteId,
    userId,
  ]);
}

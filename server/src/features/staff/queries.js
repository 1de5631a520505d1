import { executeStatement, queryRow, queryRows } from '../../db/query.js';

export function listMembers(db, storeId) {
  return queryRows(
    db,
    `SELECT members.id, members.user_id, members.role, members.email, users.name
     FROM members
     JOIN users ON users.id = members.user_id
     WHERE members.store_id = $1 AND members.removed_at IS NULL
     ORDER BY members.join_order`,
    [storeId],
  );
}

export function findMemberById(db, storeId, memberId) {
  return queryRow(db, `SELECT role FROM members WHERE store_id = $1 AND id = $2`, [
    storeId,
    memberId,
  ]);
}

export function markMemberRemoved(db, memberId, now) {
  return executeStatement(
    db,
    `UPDATE members SET removed_at = $2 WHERE id = $1 AND removed_at IS NULL`,
    [memberId, now],
  );
}

import { queryRow } from '../../db/query.js';

/** Returns the ID of the actor's open shift on the actor's device, or null. */
export async function findOpenShiftId(db, { storeId, userId, deviceId }) {
  const shift = await queryRow(
    db,
    `SELECT id FROM shifts
     WHERE store_id = $1 AND user_id = $2 AND device_id = $3 AND closed_at IS NULL`,
    [storeId, userId, deviceId],
  );
  return shift?.id ?? null;
}

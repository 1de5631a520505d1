import { executeStatement, queryRow, queryRows } from '../../db/query.js';

export function listStoreDevices(db, { storeId, currentDeviceId, firstPeriod }) {
  return queryRows(
    db,
    `SELECT devices.id, devices.name, users.name AS user_name, store_devices.last_sync_at,
            store_devices.revoked_at, devices.id = $2 AS is_current,
            ARRAY(
              SELECT json_build_object(
                'period', ranges.period, 'prefix', ranges.prefix, 'start', blocks.start_number,
                'end', blocks.end_number, 'remaining', blocks.unissued_count
              )
              FROM number_blocks AS blocks
              JOIN number_ranges AS ranges ON ranges.id = blocks.range_id
              WHERE blocks.device_id = devices.id AND blocks.unissued_count > 0
                AND ranges.store_id = $1 AND ranges.period >= $3
              ORDER BY ranges.period, ranges.prefix, blocks.start_number
            ) AS blocks
     FROM store_devices
     JOIN devices ON devices.id = store_devices.device_id
     JOIN users ON users.id = store_devices.user_id
     WHERE store_devices.store_id = $1
     ORDER BY is_current DESC, store_devices.last_sync_at DESC`,
    [storeId, currentDeviceId, firstPeriod],
  );
}

export function findStoreDevice(db, storeId, deviceId) {
  return queryRow(
    db,
    `SELECT revoked_at FROM store_devices WHERE store_id = $1 AND device_id = $2`,
    [storeId, deviceId],
  );
}

/** Leaves the session of a user who has never been a member of the store. */
export function deleteMemberSessions(db, storeId, deviceId) {
  return executeStatement(
    db,
    `DELETE FROM sessions
     WHERE device_id = $2 AND user_id IN (SELECT user_id FROM members WHERE store_id = $1)`,
    [storeId, deviceId],
  );
}

export function markDeviceRevoked(db, { storeId, deviceId, now }) {
  return executeStatement(
    db,
    `UPDATE store_devices SET revoked_at = $3 WHERE store_id = $1 AND device_id = $2`,
    [storeId, deviceId, now],
  );
}

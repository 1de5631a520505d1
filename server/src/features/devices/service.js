import { getPeriod } from '@palmtill/domain';
import { withTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors/ApiError.js';
import {
  deleteMemberSessions,
  findStoreDevice,
  listStoreDevices,
  markDeviceRevoked,
} from './queries.js';

export function listDevices({ pool, clock }, { storeId, deviceId }) {
  const firstPeriod = getPeriod(clock.now());
  return listStoreDevices(pool, { storeId, currentDeviceId: deviceId, firstPeriod });
}

/**
 * Ends the device's session. Its blocks stay assigned to it: their numbers may be on paper, and a
 * phone that is found can still deliver its queue after a new sign-in.
 */
export async function revokeDevice({ pool, clock }, actor, deviceId) {
  if (deviceId === actor.deviceId) throw new ApiError('CURRENT_DEVICE_NOT_REVOCABLE');

  await withTransaction(pool, async (db) => {
    const device = await findStoreDevice(db, actor.storeId, deviceId);
    if (!device) throw new ApiError('NOT_FOUND');
    if (device.revokedAt) return;
    await deleteMemberSessions(db, actor.storeId, deviceId);
    await markDeviceRevoked(db, { storeId: actor.storeId, deviceId, now: clock.now() });
  });
}

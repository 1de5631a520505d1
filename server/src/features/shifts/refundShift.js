import { listOpenShifts } from './queries.js';

/**
 * Returns the ID of the open shift whose drawer pays a refund of `invoice`, or null if that is
 * unknown. Owners usually refund from a cashier's drawer, so the shift need not be the actor's.
 */
export async function findRefundShiftId(db, actor, invoice) {
  const shifts = await listOpenShifts(db, actor.storeId);
  const deviceShifts = shifts.filter(({ deviceId }) => deviceId === actor.deviceId);
  const deviceShift = deviceShifts.find(({ userId }) => userId === actor.userId) ?? deviceShifts[0];
  const saleShift = shifts.find(({ id }) => id === invoice.shiftId);
  // An online order is not refunded at the counter.
  const onlyShift = shifts.length === 1 && !invoice.orderNumber ? shifts[0] : undefined;
  return (deviceShift ?? saleShift ?? onlyShift)?.id ?? null;
}

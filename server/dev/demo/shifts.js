import { randomUUID } from 'node:crypto';
import { addDaysToDay, getDayStart, getTaipeiDay } from '@palmtill/domain';
import { addHours } from 'date-fns';
import { queryRow } from '../../src/db/query.js';
import { addCashMove, closeShift, openShift } from '../../src/features/shifts/service.js';

const OPENING_FLOAT = 3000;
const PETTY_CASH = { direction: 'out', amount: 180, reason: '購買清潔用品' };

// One shift per day, ending yesterday.
const CASH_DIFFERENCES = [0, 5, 0, -20, 0];

/** Assigns the store's past sales of one day to the shift, and returns their cash total. */
async function assignSales(pool, { storeId, shiftId, dayStart }) {
  const { cashTotal } = await queryRow(
    pool,
    `WITH assigned AS (
       UPDATE invoices SET shift_id = $2
       WHERE store_id = $1 AND status = 'issued' AND issued_at >= $3 AND issued_at < $4
       RETURNING payment_method, total
     )
     SELECT coalesce(sum(total), 0) AS cash_total FROM assigned WHERE payment_method = 'cash'`,
    [storeId, shiftId, dayStart, addHours(dayStart, 24)],
  );
  return cashTotal;
}

async function createClosedShift(dependencies, actor, { dayStart, difference }) {
  const shiftId = randomUUID();
  const backdateToHour = (hour) => ({
    ...dependencies,
    clock: { now: () => addHours(dayStart, hour) },
  });

  await openShift(backdateToHour(7), actor, { id: shiftId, openingFloat: OPENING_FLOAT });
  await addCashMove(backdateToHour(15), actor, { shiftId, id: randomUUID(), ...PETTY_CASH });
  const cashTotal = await assignSales(dependencies.pool, {
    storeId: actor.storeId,
    shiftId,
    dayStart,
  });
  const countedCash = OPENING_FLOAT + cashTotal - PETTY_CASH.amount + difference;
  await closeShift(backdateToHour(22), actor, { shiftId, countedCash });
}

/** Gives the demo cashier closed shifts. It runs after the demo invoices were issued. */
export async function seedShifts(dependencies, demo) {
  const today = getTaipeiDay(dependencies.clock.now());
  for (const [index, difference] of CASH_DIFFERENCES.entries()) {
    const dayStart = getDayStart(addDaysToDay(today, index - CASH_DIFFERENCES.length));
    await createClosedShift(dependencies, demo.stores[0].cashier, { dayStart, difference });
  }
}

import { buildShiftReport, cashMoveSchema } from '@palmtill/domain';
import { loadPage } from '../../db/pagination.js';
import { withTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors/ApiError.js';
import { parseInput } from '../../http/parseInput.js';
import {
  findOpenShiftId,
  findShiftRow,
  insertCashMove,
  insertShift,
  listCashMoves,
  listPaymentTotals,
  listShiftRows,
  lockShiftRow,
  markShiftClosed,
} from './queries.js';

/** A report is computed on every read, so that it includes sales that synced after the close. */
async function describeShifts(db, storeId, shiftRows) {
  const listIds = (rows) => rows.map((row) => row.id);
  const closedRows = shiftRows.filter((row) => row.closedAt);
  const moveRows = await listCashMoves(db, listIds(shiftRows));
  const totalRows =
    closedRows.length > 0 ? await listPaymentTotals(db, storeId, listIds(closedRows)) : [];

  return shiftRows.map((shiftRow) => {
    const isInShift = ({ shiftId }) => shiftId === shiftRow.id;
    const cashMoves = moveRows.filter(isInShift).map(({ shiftId, ...move }) => move);
    const shift = { ...shiftRow, cashMoves };
    return {
      ...shift,
      report: shift.closedAt && buildShiftReport(shift, totalRows.filter(isInShift)),
    };
  });
}

async function loadShift(db, actor, shiftId) {
  const shiftRow = await findShiftRow(db, actor, shiftId);
  if (!shiftRow) throw new ApiError('SHIFT_NOT_FOUND');
  const [shift] = await describeShifts(db, actor.storeId, [shiftRow]);
  return shift;
}

/** Runs `applyChange(db, shift)` while the shift is locked, and returns the changed shift. */
function updateShift(pool, actor, shiftId, applyChange) {
  return withTransaction(pool, async (db) => {
    await lockShiftRow(db, actor, shiftId);
    await applyChange(db, await loadShift(db, actor, shiftId));
    return loadShift(db, actor, shiftId);
  });
}

export async function listShifts({ pool }, actor, { cursor }) {
  const page = await loadPage((limit) => listShiftRows(pool, actor, { cursor, limit }));
  return { ...page, items: await describeShifts(pool, actor.storeId, page.items) };
}

export function getShift({ pool }, actor, shiftId) {
  return loadShift(pool, actor, shiftId);
}

/** Returns the actor's open shift on the actor's device, or undefined. */
export async function getCurrentShift({ pool }, actor) {
  const shiftId = await findOpenShiftId(pool, actor);
  return shiftId ? loadShift(pool, actor, shiftId) : undefined;
}

export async function openShift({ pool, clock }, actor, { id, openingFloat }) {
  await insertShift(pool, actor, { id, openingFloat, openedAt: clock.now() });
  const shiftRow = await findShiftRow(pool, actor, id);
  if (shiftRow?.userId !== actor.userId || shiftRow.openingFloat !== openingFloat) {
    throw new ApiError((await findOpenShiftId(pool, actor)) ? 'SHIFT_ALREADY_OPEN' : 'ID_CONFLICT');
  }
  return loadShift(pool, actor, id);
}

export function addCashMove({ pool, clock }, actor, { shiftId, id, ...input }) {
  const move = { id, ...parseInput(cashMoveSchema, input) };
  const isSameMove = (storedMove) =>
    Object.keys(move).every((key) => storedMove[key] === move[key]);

  return updateShift(pool, actor, shiftId, async (db, shift) => {
    if (shift.cashMoves.some(isSameMove)) return;
    if (shift.closedAt) throw new ApiError('SHIFT_CLOSED');
    const rowCount = await insertCashMove(db, shiftId, {
      ...move,
      userId: actor.userId,
      at: clock.now(),
    });
    if (rowCount === 0) throw new ApiError('ID_CONFLICT');
  });
}

export function closeShift({ pool, clock }, actor, { shiftId, countedCash }) {
  return updateShift(pool, actor, shiftId, async (db, shift) => {
    if (shift.countedCash === countedCash) return;
    if (shift.closedAt) throw new ApiError('SHIFT_CLOSED');
    await markShiftClosed(db, shiftId, { countedCash, closedAt: clock.now() });
  });
}

import { stockAdjustmentSchema } from '@palmtill/domain';
import { withTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors/ApiError.js';
import { parseInput } from '../../http/parseInput.js';
import { lockLineProducts } from './documents.js';
import { applyStockMoves } from './ledger.js';
import { loadPage } from '../../db/pagination.js';
import { findAdjustment, findStockBalance, listMoveRows } from './queries.js';

export function adjustStock({ pool, clock }, { storeId, userId }, input) {
  const { id, productId } = input;
  const { delta, note } = parseInput(stockAdjustmentSchema, input);

  return withTransaction(pool, async (db) => {
    await lockLineProducts(db, storeId, [{ productId }]);
    const postedAdjustment = await findAdjustment(db, productId, id);
    if (!postedAdjustment) {
      await applyStockMoves(db, { storeId, now: clock.now() }, [
        { productId, delta, reason: 'adjust', note, userId, documentId: id },
      ]);
    } else if (postedAdjustment.delta !== delta || postedAdjustment.note !== note) {
      throw new ApiError('STOCK_DOCUMENT_ALREADY_POSTED');
    }
    return findStockBalance(db, storeId, productId);
  });
}

export async function listStockMoves({ pool }, { storeId }, { productId, cursor }) {
  if (!(await findStockBalance(pool, storeId, productId))) throw new ApiError('NOT_FOUND');
  return loadPage((limit) => listMoveRows(pool, productId, { cursor, limit }));
}

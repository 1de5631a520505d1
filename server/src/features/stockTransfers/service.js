import { stockTransferReceiptSchema, stockTransferSchema } from '@palmtill/domain';
import { min } from 'date-fns/min';
import { withTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors/ApiError.js';
import { parseInput } from '../../http/parseInput.js';
import { buildLineMoves, lockLineProducts, postDocument } from '../stock/documents.js';
import { applyStockMoves } from '../stock/ledger.js';
import { loadPage } from '../../db/pagination.js';
import { findStore } from '../stores/queries.js';
import {
  closeTransfer,
  findTransferSummary,
  insertTransfer,
  listTransferLines,
  listTransferSummaries,
  lockTransfer,
  updateReceivedQuantities,
} from './queries.js';
import { addReceivedGoods, matchReceivedLines } from './receiving.js';

export function listStockTransfers({ pool }, { storeId }, { cursor }) {
  return loadPage((limit) => listTransferSummaries(pool, storeId, { cursor, limit }));
}

export async function getStockTransfer({ pool }, { storeId }, transferId) {
  const summary = await findTransferSummary(pool, storeId, transferId);
  if (!summary) throw new ApiError('NOT_FOUND');
  return { ...summary, lines: await listTransferLines(pool, transferId) };
}

export async function sendStockTransfer(dependencies, actor, input) {
  const { storeId, userId } = actor;
  const transferId = input.id;
  const content = parseInput(stockTransferSchema, input);
  const { destinationStoreId, lines } = content;
  const document = { table: 'stock_transfers', id: transferId, content };

  await postDocument(dependencies, actor, document, async (db, header) => {
    const destination = await findStore(db, destinationStoreId);
    if (destination?.ownerId !== userId || destination.id === storeId) {
      throw new ApiError('TRANSFER_DESTINATION_INVALID');
    }
    const moves = buildLineMoves(lines, -1, { reason: 'transfer', userId, documentId: transferId });
    await lockLineProducts(db, storeId, lines);
    await insertTransfer(db, header, content);
    await applyStockMoves(db, { storeId, now: header.postedAt }, moves);
  });
  return getStockTransfer(dependencies, actor, transferId);
}

/** The owner may receive a transfer with either of its stores selected. */
export async function receiveStockTransfer(dependencies, actor, input) {
  const now = dependencies.clock.now();
  const receivedAt = min([now, parseInput(stockTransferReceiptSchema, input).receivedAt ?? now]);

  await withTransaction(dependencies.pool, async (db) => {
    const transfer = await lockExistingTransfer(db, actor.storeId, input.id);
    if (transfer.status === 'cancelled') throw new ApiError('TRANSFER_ALREADY_CANCELLED');
    const storedLines = await listTransferLines(db, transfer.id);
    const lines = matchReceivedLines(storedLines, input.lines);
    const isRepeat = lines.every(
      (line, index) => line.receivedQty === storedLines[index].receivedQty,
    );
    if (isRepeat) return;
    if (transfer.status === 'received') throw new ApiError('TRANSFER_ALREADY_RECEIVED');

    await closeTransfer(db, transfer.id, { status: 'received', now });
    await updateReceivedQuantities(db, transfer.id, lines);
    await addReceivedGoods(db, { transfer, userId: actor.userId, receivedAt, now }, lines);
  });
  return getStockTransfer(dependencies, actor, input.id);
}

/**
 * Goods that were sent back (`isReturned`) enter stock now. Goods that never left enter it at the
 * time of sending, because a count made since then already includes them.
 */
export async function cancelStockTransfer(dependencies, actor, { id: transferId, isReturned }) {
  const { storeId, userId } = actor;
  const now = dependencies.clock.now();

  await withTransaction(dependencies.pool, async (db) => {
    const transfer = await lockExistingTransfer(db, storeId, transferId);
    if (transfer.status === 'cancelled') return;
    if (transfer.status === 'received') throw new ApiError('TRANSFER_ALREADY_RECEIVED');

    const lines = await listTransferLines(db, transferId);
    const at = isReturned ? now : transfer.postedAt;
    const moves = buildLineMoves(lines, 1, {
      reason: 'transfer',
      userId,
      at,
      documentId: transferId,
    });
    await closeTransfer(db, transferId, { status: 'cancelled', now });
    await applyStockMoves(db, { storeId: transfer.sourceStoreId, now }, moves);
  });
  return getStockTransfer(dependencies, actor, transferId);
}

async function lockExistingTransfer(db, storeId, transferId) {
  const transfer = await lockTransfer(db, storeId, transferId);
  if (!transfer) throw new ApiError('NOT_FOUND');
  return transfer;
}

import { stockCountSchema } from '@palmtill/domain';
import { ApiError } from '../../errors/ApiError.js';
import { parseInput } from '../../http/parseInput.js';
import { lockLineProducts, postDocument } from '../stock/documents.js';
import { applyStockMoves } from '../stock/ledger.js';
import { loadPage } from '../../db/pagination.js';
import {
  compareLinesWithStock,
  findCountSummary,
  insertCount,
  listCountLines,
  listCountSummaries,
} from './queries.js';

// The app's request timeout.
const MAX_TRANSIT_TIME_MS = 15_000;

export function listStockCounts({ pool }, { storeId }, { cursor }) {
  return loadPage((limit) => listCountSummaries(pool, storeId, { cursor, limit }));
}

export async function getStockCount({ pool }, { storeId }, stockCountId) {
  const summary = await findCountSummary(pool, storeId, stockCountId);
  if (!summary) throw new ApiError('NOT_FOUND');
  return { ...summary, lines: await listCountLines(pool, stockCountId) };
}

export async function previewStockCount({ pool, clock }, { storeId }, input) {
  const countedLines = convertToServerTime(parseInput(stockCountSchema, input), clock.now());
  return { lines: await compareLinesWithStock(pool, storeId, countedLines) };
}

export async function postStockCount(dependencies, actor, input) {
  const { storeId, userId } = actor;
  const { sentAt, ...content } = parseInput(stockCountSchema, input);
  const countedLines = convertToServerTime({ sentAt, ...content }, dependencies.clock.now());
  const document = { table: 'stock_counts', id: input.id, content };

  await postDocument(dependencies, actor, document, async (db, header) => {
    await lockLineProducts(db, storeId, countedLines);
    const lines = await compareLinesWithStock(db, storeId, countedLines);
    const moves = lines.map((line) => ({
      productId: line.productId,
      delta: line.countedQty - line.expectedQty,
      reason: 'count',
      userId,
      at: line.countedAt,
      documentId: header.id,
    }));
    await insertCount(db, header, { categoryName: content.categoryName, lines });
    await applyStockMoves(db, { storeId, now: header.postedAt }, moves);
  });
  return getStockCount(dependencies, actor, input.id);
}

/**
 * Shifts each `countedAt` by the offset of the phone's clock, which read `sentAt` at `now`.
 * An offset that the request's transit time can explain is not a clock error and is ignored.
 */
function convertToServerTime({ sentAt, lines }, now) {
  const measuredOffsetMs = now - new Date(sentAt);
  const isTransitTime = measuredOffsetMs >= 0 && measuredOffsetMs <= MAX_TRANSIT_TIME_MS;
  const offsetMs = isTransitTime ? 0 : measuredOffsetMs;
  return lines.map((line) => ({
    ...line,
    countedAt: new Date(Math.min(Date.parse(line.countedAt) + offsetMs, now)),
  }));
}

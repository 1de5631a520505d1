import {
  MAX_STOCK_DOCUMENT_LINE_COUNT,
  purchaseSchema,
  RECENT_SALES_DAYS,
  suggestPurchaseQty,
} from '@palmtill/domain';
import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import { withTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors/ApiError.js';
import { parseInput } from '../../http/parseInput.js';
import { buildLineMoves, lockLineProducts, postDocument } from '../stock/documents.js';
import { applyStockMoves } from '../stock/ledger.js';
import { loadPage } from '../../db/pagination.js';
import { applyReceiptCosts } from '../stock/receipts.js';
import { findStore } from '../stores/queries.js';
import { findActiveSupplier } from '../suppliers/queries.js';
import {
  findPurchaseSummary,
  insertPurchase,
  listPurchaseLines,
  listPurchaseSummaries,
  listRestockProducts,
} from './queries.js';
import { writeReversal } from './reversal.js';

export function listPurchases({ pool }, { storeId }, { cursor }) {
  return loadPage((limit) => listPurchaseSummaries(pool, storeId, { cursor, limit }));
}

export async function getPurchase({ pool }, { storeId }, purchaseId) {
  const summary = await findPurchaseSummary(pool, storeId, purchaseId);
  if (!summary) throw new ApiError('NOT_FOUND');
  return { ...summary, lines: await listPurchaseLines(pool, purchaseId) };
}

/** With `replacedPurchaseId`, it also reverses that purchase and takes over its date of receipt. */
export async function postPurchase(dependencies, actor, input) {
  const { storeId, userId } = actor;
  const purchaseId = input.id;
  const content = parseInput(purchaseSchema, input);
  const { replacedPurchaseId, supplierId, lines } = content;
  const document = { table: 'purchases', id: purchaseId, content };

  await postDocument(dependencies, actor, document, async (db, header) => {
    if (supplierId && !(await findActiveSupplier(db, storeId, supplierId))) {
      throw new ApiError('SUPPLIER_UNAVAILABLE');
    }
    const now = header.postedAt;
    const replacedPurchase =
      replacedPurchaseId && (await reverseReplacedPurchase(db, actor, content, now));
    const receivedAt = min([now, content.receivedAt, replacedPurchase?.receivedAt].filter(Boolean));
    const moveFields = { reason: 'purchase', userId, at: receivedAt, documentId: purchaseId };
    await lockLineProducts(db, storeId, lines);
    await insertPurchase(db, header, { ...content, receivedAt });
    await applyStockMoves(db, { storeId, now }, buildLineMoves(lines, 1, moveFields));
    await applyReceiptCosts(db, { storeId, purchaseId, now }, lines);
  });
  return getPurchase(dependencies, actor, purchaseId);
}

async function reverseReplacedPurchase(db, actor, { replacedPurchaseId, lines }, now) {
  const summary = await findPurchaseSummary(db, actor.storeId, replacedPurchaseId);
  if (summary?.isReplaced) throw new ApiError('PURCHASE_ALREADY_REPLACED');
  return writeReversal(db, actor, { purchaseId: replacedPurchaseId, replacementLines: lines, now });
}

export async function reversePurchase(dependencies, actor, purchaseId) {
  const now = dependencies.clock.now();
  await withTransaction(dependencies.pool, (db) => writeReversal(db, actor, { purchaseId, now }));
  return getPurchase(dependencies, actor, purchaseId);
}

export async function listPurchaseSuggestions({ pool, clock }, { storeId }) {
  const { lowStockThreshold } = await findStore(pool, storeId);
  const products = await listRestockProducts(pool, storeId, {
    lowStockThreshold,
    salesSince: subDays(clock.now(), RECENT_SALES_DAYS),
    limit: MAX_STOCK_DOCUMENT_LINE_COUNT,
  });
  return products.map((product) => ({
    productId: product.productId,
    qty: suggestPurchaseQty(product, lowStockThreshold),
    unitCost: product.unitCost,
  }));
}

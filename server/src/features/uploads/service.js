import { buyerSchema, getPeriod, getPeriodStart } from '@palmtill/domain';
import { loadPage } from '../../db/pagination.js';
import { withTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors/ApiError.js';
import { parseInput } from '../../http/parseInput.js';
import { getErrorCause, isCorrectable, isSettleable } from './errorCauses.js';
import {
  listFailedUploads,
  lockFailedUploads,
  lockInvoiceUpload,
  saveBuyerCorrection,
  saveSettlement,
  scheduleRetries,
} from './failureQueries.js';
import { summarizeUploads } from './queries.js';
import { assertSellerApproved, isSellerApproved } from './sellerApproval.js';

/** Counts all unsent messages of the store, and the uploaded ones of the current period. */
export async function getUploadSummary(dependencies, actor) {
  const { pool, clock } = dependencies;
  const periodStart = getPeriodStart(getPeriod(clock.now()));
  const summary = await summarizeUploads(pool, actor.storeId, periodStart);
  return { ...summary, sellerApproved: await isSellerApproved(dependencies, pool, actor.storeId) };
}

export async function retryUploads(dependencies, actor) {
  await assertSellerApproved(dependencies, dependencies.pool, actor.storeId);
  await scheduleRetries(dependencies.pool, actor.storeId);
  return getUploadSummary(dependencies, actor);
}

/** Returns a page of failed uploads, the oldest and therefore most urgent first. */
export async function getFailedUploads({ pool }, actor, { cursor = 0, isSettled = false }) {
  const page = await loadPage((limit) =>
    listFailedUploads(pool, actor.storeId, { isSettled, afterId: cursor, limit }),
  );
  const items = page.items.map((upload) => ({
    ...upload,
    cause: getErrorCause(upload.errorCode),
    isCorrectable: isCorrectable(upload),
    isSettleable: isSettleable(upload),
  }));
  return { ...page, items };
}

/**
 * Marks failed uploads as resolved with the tax office, or reopens them. A settled upload stays
 * failed, but raises no alert and is skipped by Retry.
 */
export function updateSettlement({ pool, clock }, actor, { uploadIds, isSettled }) {
  return withTransaction(pool, async (db) => {
    const uploads = await lockFailedUploads(db, actor.storeId, uploadIds);
    if (uploads.filter(isSettleable).length < new Set(uploadIds).size) {
      throw new ApiError('UPLOAD_NOT_SETTLEABLE');
    }
    await saveSettlement(db, uploadIds, {
      settledAt: isSettled ? clock.now() : null,
      settledBy: isSettled ? actor.userId : null,
    });
  });
}

/** Replaces a rejected invoice's carrier and donation code, and sends the invoice again. */
export function correctRejectedInvoice({ pool }, actor, { invoiceId, carrier, donationCode }) {
  return withTransaction(pool, async (db) => {
    const upload = await lockInvoiceUpload(db, actor.storeId, invoiceId);
    if (!upload) throw new ApiError('NOT_FOUND');
    const buyer = parseInput(buyerSchema, { buyerTaxId: upload.buyerTaxId, carrier, donationCode });

    if (upload.state !== 'failed' || !isCorrectable(upload)) {
      const isRepeat =
        buyer.carrier === upload.carrier && buyer.donationCode === upload.donationCode;
      if (isRepeat) return;
      throw new ApiError('UPLOAD_NOT_CORRECTABLE');
    }
    await saveBuyerCorrection(db, invoiceId, buyer);
  });
}

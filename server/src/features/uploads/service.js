import { buyerSchema, getPeriod, getPeriodStart } from '@palmtill/domain';
import { withTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors/ApiError.js';
import { parseInput } from '../../http/parseInput.js';
import { getErrorCause, isCorrectable } from './errorCauses.js';
import {
  listFailedUploads,
  lockInvoiceUpload,
  resetUpload,
  saveBuyerCorrection,
  scheduleRetries,
  summarizeUploads,
} from './queries.js';
import { assertSellerApproved, isSellerApproved } from './sellerApproval.js';

const FAILED_UPLOAD_PAGE_SIZE = 50;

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
export async function getFailedUploads({ pool }, actor, { cursor = 0 }) {
  const uploads = await listFailedUploads(pool, actor.storeId, {
    afterId: cursor,
    limit: FAILED_UPLOAD_PAGE_SIZE + 1,
  });
  const items = uploads.slice(0, FAILED_UPLOAD_PAGE_SIZE).map((upload) => ({
    ...upload,
    cause: getErrorCause(upload.errorCode),
    isCorrectable: isCorrectable(upload),
  }));
  return { items, nextCursor: uploads.length > items.length ? items.at(-1).id : null };
}

/** Replaces a rejected invoice's carrier and donation code, and sends the invoice again. */
export function correctRejectedInvoice({ pool }, actor, { invoiceId, carrier, donationCode }) {
  return withTransaction(pool, async (db) => {
    const upload = await lockInvoiceUpload(db, actor.storeId, invoiceId);
    if (!upload) throw new ApiError('NOT_FOUND');
    const buyer = parseInput(buyerSchema, { buyerTaxId: upload.buyerTaxId, carrier, donationCode });

    if (!isCorrectable(upload)) {
      const isRepeat =
        buyer.carrier === upload.carrier && buyer.donationCode === upload.donationCode;
      if (isRepeat) return;
      throw new ApiError('UPLOAD_NOT_CORRECTABLE');
    }
    await saveBuyerCorrection(db, invoiceId, buyer);
    await resetUpload(db, 'F0401', invoiceId);
  });
}

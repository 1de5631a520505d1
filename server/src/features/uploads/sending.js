import { withTransaction } from '../../db/transaction.js';
import { buildMessage } from '../../einvoice/messages/buildMessage.js';
import { createAttemptFileName } from '../../einvoice/turnkeyFiles.js';
import { claimDueUploads, claimUploads, saveUploads } from './attemptQueries.js';
import { loadMessageContents } from './messageContents.js';
import { isSellerApproved } from './sellerApproval.js';
import { closeAttempt, openAttempt } from './transitions.js';

// Bounds the time for which building XML blocks the event loop.
const SEND_BATCH_SIZE = 50;

// Bounds one cycle, so that results are read and a shutdown is noticed during a long backlog.
const MAX_BATCH_COUNT = 40;

/** Returns the error code of a message that must not be sent, or null. */
function getBlockingErrorCode(upload, { report }) {
  // After a duplicate, the platform's document with this number is another system's.
  if (upload.isOriginalSettled) return 'ORIGINAL_SETTLED';
  // E0402 needs at least one item, so it cannot withdraw a whole report.
  if (report?.intervals.length === 0) return 'REPORTED_NUMBERS_ISSUED';
  return null;
}

/** Returns `upload` with an open attempt, or with a failure that does not affect its batch. */
async function stageUpload({ turnkeyGateway, clock, logger }, upload, content) {
  const errorCode = getBlockingErrorCode(upload, content);
  if (errorCode) return closeAttempt(upload, { errorCode }, clock.now());

  const { id, messageType } = upload;
  const fileName = createAttemptFileName(messageType, id);
  try {
    const xml = buildMessage(messageType, content);
    await turnkeyGateway.stageFile({ messageType, fileName, xml });
    return openAttempt(upload, fileName);
  } catch (error) {
    logger.error({ err: error, uploadId: id }, 'Staging a Turnkey file failed');
    return closeAttempt(upload, { errorCode: 'STAGING_FAILED' }, clock.now());
  }
}

async function stageStoreUploads(dependencies, db, storeId, uploads) {
  if (!(await isSellerApproved(dependencies, db, storeId))) {
    const now = dependencies.clock.now();
    return uploads.map((upload) => closeAttempt(upload, { errorCode: 'SELLER_NOT_APPROVED' }, now));
  }
  const contents = await loadMessageContents(db, storeId, uploads);
  return Promise.all(
    uploads.map((upload, index) => stageUpload(dependencies, upload, contents[index])),
  );
}

function stageDueUploads(dependencies) {
  return withTransaction(dependencies.pool, async (db) => {
    const dueUploads = await claimDueUploads(db, dependencies.clock.now(), SEND_BATCH_SIZE);
    if (dueUploads.length === 0) return [];

    const uploads = [];
    for (const storeId of new Set(dueUploads.map((upload) => upload.storeId))) {
      const storeUploads = dueUploads.filter((upload) => upload.storeId === storeId);
      uploads.push(...(await stageStoreUploads(dependencies, db, storeId, storeUploads)));
    }
    await saveUploads(db, uploads);
    return uploads;
  });
}

/**
 * Sends due uploads in three steps: stage the file, commit the attempt, publish the file. Turnkey
 * therefore never sees a file that the database does not know.
 */
export async function sendDueUploads(dependencies) {
  for (let batchIndex = 0; batchIndex < MAX_BATCH_COUNT; batchIndex += 1) {
    const uploads = await stageDueUploads(dependencies);
    const attempts = uploads.filter((upload) => upload.fileName);
    await Promise.all(attempts.map((attempt) => dependencies.turnkeyGateway.publishFile(attempt)));
    if (uploads.length < SEND_BATCH_SIZE) return;
  }
}

/**
 * Completes what a crashed worker left: publishes the files of committed attempts and discards the
 * others. A running worker holds the lock of each upload that it stages, so its files are skipped.
 */
export async function recoverStagedFiles({ pool, turnkeyGateway }) {
  const files = await turnkeyGateway.listStagedFiles();
  if (files.length === 0) return;

  const uploadIds = files.map((file) => file.uploadId);
  await withTransaction(pool, async (db) => {
    const uploads = await claimUploads(db, uploadIds);
    const committedFileNames = new Map(uploads.map((upload) => [upload.id, upload.fileName]));
    for (const file of files.filter(({ uploadId }) => committedFileNames.has(uploadId))) {
      const isCommitted = committedFileNames.get(file.uploadId) === file.fileName;
      await (isCommitted ? turnkeyGateway.publishFile(file) : turnkeyGateway.discardFile(file));
    }
  });
}

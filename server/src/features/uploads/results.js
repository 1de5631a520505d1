import { withTransaction } from '../../db/transaction.js';
import { claimUploads, listOpenAttempts, saveUploads } from './attemptQueries.js';
import { closeAttempt } from './transitions.js';

const RESULT_PAGE_SIZE = 1000;

async function closeFinishedAttempts({ pool, clock, logger, turnkeyGateway }, attempts) {
  const results = await turnkeyGateway.findResults(attempts.map((attempt) => attempt.fileName));
  if (results.length === 0) return;

  const resultsByFileName = new Map(results.map((result) => [result.fileName, result]));
  const hasResult = ({ fileName }) => resultsByFileName.has(fileName);
  const finishedIds = attempts.filter(hasResult).map((attempt) => attempt.id);

  const closedUploads = await withTransaction(pool, async (db) => {
    // Checked again under the lock: another worker may have closed an attempt and opened the next.
    const uploads = (await claimUploads(db, finishedIds))
      .filter(hasResult)
      .map((upload) => closeAttempt(upload, resultsByFileName.get(upload.fileName), clock.now()));
    await saveUploads(db, uploads);
    return uploads;
  });

  for (const { id, errorCode, errorMessage } of closedUploads) {
    if (errorCode) logger.warn({ uploadId: id, errorCode, errorMessage }, 'Upload attempt failed');
  }
}

/** Closes every open attempt for which Turnkey has logged a final status. */
export async function collectResults(dependencies) {
  let attempts = [];
  do {
    const afterId = attempts.at(-1)?.id ?? 0;
    attempts = await listOpenAttempts(dependencies.pool, afterId, RESULT_PAGE_SIZE);
    if (attempts.length > 0) await closeFinishedAttempts(dependencies, attempts);
  } while (attempts.length === RESULT_PAGE_SIZE);
}

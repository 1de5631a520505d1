import { withTransaction } from '../../db/transaction.js';
import { claimUploads, listOpenAttempts, markFilesMissing, saveUploads } from './attemptQueries.js';
import { closeAttempt } from './transitions.js';

const ATTEMPT_PAGE_SIZE = 1000;

// Turnkey can take a file out of SRC before it logs it, so one observation does not prove a loss.
const MISSING_FILE_TIMEOUT_MS = 30 * 60 * 1000;

async function* readOpenAttemptPages(pool) {
  let attempts = [];
  do {
    attempts = await listOpenAttempts(pool, attempts.at(-1)?.id ?? 0, ATTEMPT_PAGE_SIZE);
    if (attempts.length > 0) yield attempts;
  } while (attempts.length === ATTEMPT_PAGE_SIZE);
}

/** Closes those of `attempts` whose `fileName` is in `results`. */
async function closeAttempts({ pool, clock, logger }, attempts, results) {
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
  const { pool, turnkeyGateway } = dependencies;
  for await (const attempts of readOpenAttemptPages(pool)) {
    const results = await turnkeyGateway.findResults(attempts.map((attempt) => attempt.fileName));
    await closeAttempts(dependencies, attempts, results);
  }
}

/** Fails every open attempt whose file has been in no directory and no log until the timeout. */
export async function failLostAttempts(dependencies) {
  const { pool, clock, turnkeyGateway } = dependencies;
  const now = clock.now();
  const hasTimedOut = ({ fileMissingSince }) =>
    fileMissingSince !== null && now - fileMissingSince >= MISSING_FILE_TIMEOUT_MS;

  for await (const attempts of readOpenAttemptPages(pool)) {
    const missingAttempts = await turnkeyGateway.findMissingFiles(attempts);
    const results = missingAttempts
      .filter(hasTimedOut)
      .map(({ fileName }) => ({ fileName, errorCode: 'FILE_LOST' }));
    await closeAttempts(dependencies, missingAttempts, results);
    await markFilesMissing(pool, missingAttempts, now);
  }
}

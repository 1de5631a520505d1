import { mkdir, readFile, readdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { formatTaipeiTime } from '@palmtill/domain';
import { getSourceDirectory, parseAttemptFileName } from '../../src/einvoice/turnkeyFiles.js';
import { SIMULATED_MESSAGE_TYPES, readDocument } from './documents.js';
import { decideOutcome } from './platform.js';
import { findAcceptedUploadIds, listUnfinishedFiles, logFiles, saveOutcomes } from './queries.js';

function getBackupPath({ sourcePath, loggedAt }) {
  const { dir, base } = path.parse(sourcePath);
  return path.join(dir, '..', 'BAK', loggedAt.slice(0, 8), loggedAt.slice(8, 10), base);
}

/** Logs the files in every SRC directory, and returns their paths. */
async function logSourceFiles({ pool, directory }, timestamp) {
  const sourcePaths = [];
  for (const messageType of SIMULATED_MESSAGE_TYPES) {
    const sourceDirectory = getSourceDirectory(directory, messageType);
    const fileNames = await readdir(sourceDirectory);
    const filePaths = fileNames.sort().map((fileName) => path.join(sourceDirectory, fileName));
    if (filePaths.length > 0) await logFiles(pool, messageType, filePaths, timestamp);
    sourcePaths.push(filePaths);
  }
  return new Set(sourcePaths.flat());
}

async function loadFile(file, sourcePaths) {
  const backupPath = getBackupPath(file);
  if (sourcePaths.has(file.sourcePath)) {
    await mkdir(path.dirname(backupPath), { recursive: true });
    await rename(file.sourcePath, backupPath);
  }
  // The system can empty its temporary directory between two runs. The file is then unreadable.
  const xml = await readFile(backupPath, 'utf8').catch(() => '');
  const uploadId = parseAttemptFileName(path.basename(backupPath))?.uploadId;
  return { ...file, uploadId, xml, document: readDocument(file.messageType, xml) };
}

/** Takes the files out of SRC, then gives each unfinished one the status that its behavior sets. */
export async function processFiles(context) {
  const { pool, clock, getBehavior, allowNumberReuse } = context;
  const timestamp = formatTaipeiTime(clock.now(), 'yyyyMMddHHmmssSSS');
  const sourcePaths = await logSourceFiles(context, timestamp);

  const files = [];
  for (const file of await listUnfinishedFiles(pool)) files.push(await loadFile(file, sourcePaths));
  if (files.length === 0) return;

  const acceptedUploadIds = await findAcceptedUploadIds(
    pool,
    files.flatMap(({ document }) => [document?.documentKey, document?.prerequisiteKey]),
  );
  const outcomes = files.map((file) => {
    const { document, uploadId } = file;
    const behavior = getBehavior(document?.sellerTaxId);
    const outcome = decideOutcome(file, { behavior, acceptedUploadIds, allowNumberReuse });
    if (outcome.isAccepted) {
      const uploadIds = acceptedUploadIds.get(document.documentKey) ?? [];
      acceptedUploadIds.set(document.documentKey, [...uploadIds, uploadId]);
    }
    return { ...file, ...document, ...outcome };
  });
  await saveOutcomes(pool, outcomes, timestamp);
}

import { access, constants, mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getSourceDirectory, parseAttemptFileName } from './turnkeyFiles.js';
import { findLoggedFileNames, findResults } from './turnkeyLog.js';

function ignoreMissingFile(error) {
  if (error.code !== 'ENOENT') throw error;
}

/**
 * Connects to Turnkey through its `directory`, which contains UpCast, and a `pool` on its database.
 * A file is first staged where Turnkey does not look, then published with one atomic rename.
 */
export function createTurnkeyGateway({ directory, pool }) {
  const stagingDirectory = path.join(directory, 'PalmtillStaging');

  /** Writes the file durably. Fails if SRC is missing, as on a volume that is not mounted. */
  async function stageFile({ messageType, fileName, xml }) {
    await access(getSourceDirectory(directory, messageType), constants.W_OK);
    await mkdir(stagingDirectory, { recursive: true });
    await writeFile(path.join(stagingDirectory, fileName), xml, { flush: true });
  }

  /** Hands a staged file to Turnkey, unless another worker already did. */
  async function publishFile({ messageType, fileName }) {
    const sourcePath = path.join(getSourceDirectory(directory, messageType), fileName);
    await rename(path.join(stagingDirectory, fileName), sourcePath).catch(ignoreMissingFile);
  }

  async function discardFile({ fileName }) {
    await rm(path.join(stagingDirectory, fileName), { force: true });
  }

  async function listStagedFiles() {
    const fileNames = (await readdir(stagingDirectory).catch(ignoreMissingFile)) ?? [];
    return fileNames.map(parseAttemptFileName).filter(Boolean);
  }

  /** Returns those of `files` that are neither staged, nor in SRC, nor in Turnkey's log. */
  async function findMissingFiles(files) {
    // Read in the order in which a file moves, so that one that moves meanwhile is still found.
    const fileNameLists = [(await listStagedFiles()).map((file) => file.fileName)];
    for (const messageType of new Set(files.map((file) => file.messageType))) {
      fileNameLists.push(await readdir(getSourceDirectory(directory, messageType)));
    }
    const fileNames = files.map((file) => file.fileName);
    fileNameLists.push(await findLoggedFileNames(pool, fileNames));

    const foundFileNames = new Set(fileNameLists.flat());
    return files.filter((file) => !foundFileNames.has(file.fileName));
  }

  return {
    stageFile,
    publishFile,
    discardFile,
    listStagedFiles,
    findMissingFiles,
    findResults: (fileNames) => findResults(pool, fileNames),
  };
}

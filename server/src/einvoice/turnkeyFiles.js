import { randomBytes } from 'node:crypto';
import path from 'node:path';

const UPLOAD_ID_DIGIT_COUNT = 12;
const FILE_NAME_PATTERN = /^([A-Z]\d{4})_(\d{12})_[0-9a-f]{16}\.xml$/;

/** A fixed length lets one indexable expression find the name at the end of Turnkey's path. */
export const ATTEMPT_FILE_NAME_LENGTH = 39;

/** Returns a file name that no other attempt has, even after the database is restored. */
export function createAttemptFileName(messageType, uploadId) {
  const paddedId = String(uploadId).padStart(UPLOAD_ID_DIGIT_COUNT, '0');
  return `${messageType}_${paddedId}_${randomBytes(8).toString('hex')}.xml`;
}

/** Returns `{ fileName, messageType, uploadId }`, or null if `fileName` is not an attempt's. */
export function parseAttemptFileName(fileName) {
  const match = FILE_NAME_PATTERN.exec(fileName);
  return match && { fileName, messageType: match[1], uploadId: Number(match[2]) };
}

/** Returns the directory from which Turnkey sends messages of `messageType`. */
export function getSourceDirectory(turnkeyDirectory, messageType) {
  const category = messageType === 'E0402' ? 'B2PMESSAGE' : 'B2SSTORAGE';
  return path.join(turnkeyDirectory, 'UpCast', category, messageType, 'SRC');
}

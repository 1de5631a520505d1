import { fork } from 'node:child_process';
import { ApiError } from '../errors/ApiError.js';

const ZIP_SIGNATURE = '504b0304';
// The container of password-protected .xlsx files, and of the older .xls format.
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

const PARSER_URL = new URL('./workbookParser.js', import.meta.url);
const PARSER_HEAP_LIMIT_MB = 384;
const PARSER_TIMEOUT_MS = 30_000;

function getSignature(bytes) {
  return Buffer.from(bytes.subarray(0, 4)).toString('hex');
}

export function isWorkbook(bytes) {
  return [ZIP_SIGNATURE, COMPOUND_FILE_SIGNATURE].includes(getSignature(bytes));
}

/**
 * Parses a workbook in a child process with a heap limit and a timeout. A file of a few kilobytes
 * can describe billions of cells or key derivation rounds, and must not stop the server.
 */
export function readWorkbookSheets(bytes, password) {
  return new Promise((resolve, reject) => {
    const parser = fork(PARSER_URL, {
      execArgv: [`--max-old-space-size=${PARSER_HEAP_LIMIT_MB}`],
      env: {},
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      timeout: PARSER_TIMEOUT_MS,
    });
    parser.once('message', ({ sheets, errorCode }) => {
      parser.kill();
      if (errorCode) reject(new ApiError(errorCode));
      else resolve(sheets);
    });
    parser.once('exit', (exitCode, signal) => {
      if (signal) reject(new ApiError('FILE_CONTENT_TOO_LARGE'));
      else reject(new Error(`Workbook parser exited with code ${exitCode}`));
    });
    parser.on('error', reject);
    const isCompoundFile = getSignature(bytes) === COMPOUND_FILE_SIGNATURE;
    parser.send({ bytes, password, isCompoundFile });
  });
}

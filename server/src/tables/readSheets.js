import { MAX_TABLE_FILE_BYTES, MAX_TABLE_ROW_COUNT } from '@palmtill/domain';
import { ApiError } from '../errors/ApiError.js';
import { parseCsv } from './parseCsv.js';
import { parseInChildProcess } from './parseInChildProcess.js';
import { createQueuedParser } from './parserQueue.js';

// A compound file holds a password-protected .xlsx workbook, or the older .xls format.
const FORMATS_BY_SIGNATURE = { '504b0304': 'zip', d0cf11e0: 'compoundFile' };

const MAX_IN_PROCESS_CSV_BYTES = 64 * 1024;

const enqueueParse = createQueuedParser(parseInChildProcess);

/**
 * Only a small CSV file is parsed in this process. A large one would delay other requests, and a
 * workbook of a few kilobytes can describe billions of cells or key derivation rounds.
 */
function parseFile(bytes, password) {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  const request = { bytes, password, format: FORMATS_BY_SIGNATURE[signature] ?? 'csv' };
  const isSmallCsv = request.format === 'csv' && bytes.length <= MAX_IN_PROCESS_CSV_BYTES;
  return isSmallCsv ? parseCsv(request) : enqueueParse(request);
}

/**
 * Reads a CSV or .xlsx file as a list of sheets. A sheet is a list of its rows that are not blank,
 * each `{ rowNumber, values }` with string values.
 */
export async function readSheets(bytes, { password, maxRowCount = MAX_TABLE_ROW_COUNT } = {}) {
  if (!bytes?.length) throw new ApiError('FILE_EMPTY');
  if (bytes.length > MAX_TABLE_FILE_BYTES) throw new ApiError('FILE_TOO_LARGE');

  const { sheets, errorCode } = await parseFile(bytes, password);
  if (errorCode === 'FILE_TOO_MANY_ROWS') throw new ApiError(errorCode, { maxRowCount });
  if (errorCode) throw new ApiError(errorCode);
  return sheets;
}

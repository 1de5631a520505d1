import { MAX_TABLE_FILE_BYTES } from '@palmtill/domain';
import { ApiError } from '../errors/ApiError.js';
import { readCsvSheets } from './readCsvSheets.js';
import { isWorkbook, readWorkbookSheets } from './readWorkbookSheets.js';

/**
 * Reads a CSV or .xlsx file as a list of sheets. A sheet is a list of its rows that are not blank,
 * each `{ rowNumber, values }` with string values.
 */
export async function readSheets(bytes, { password } = {}) {
  if (!bytes?.length) throw new ApiError('FILE_EMPTY');
  if (bytes.length > MAX_TABLE_FILE_BYTES) throw new ApiError('FILE_TOO_LARGE');
  return isWorkbook(bytes) ? readWorkbookSheets(bytes, password) : readCsvSheets(bytes);
}

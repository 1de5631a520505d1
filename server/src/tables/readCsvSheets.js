import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { MAX_TABLE_ROW_COUNT } from '@palmtill/domain';
import { detect } from 'jschardet';
import Papa from 'papaparse';
import { ApiError } from '../errors/ApiError.js';
import { unescapeFormula } from './formulaEscape.js';
import { buildSheetRows } from './sheetRows.js';

const ENCODINGS = ['UTF-8', 'UTF-8-SIG', 'UTF-16', 'Big5'];
const SEPARATORS = [',', ';', '\t', '|', '，'];

// Far above the row limit, because spreadsheets also save formatted blank rows and columns.
const MAX_LINE_COUNT = 200_000;
const MAX_COLUMN_COUNT = 16_384;

function decodeText(bytes) {
  const { encoding } = detect(bytes, { detectEncodings: ENCODINGS });
  if (!encoding) throw new ApiError('FILE_UNREADABLE');
  const text = legacyHookDecode(bytes, encoding);
  if (text.includes('\0')) throw new ApiError('FILE_UNREADABLE');
  if (text.includes('\uFFFD')) throw new ApiError('FILE_ENCODING_UNSUPPORTED');
  return text;
}

function parseSheet(text, delimiter) {
  const options = { delimiter, newline: '\n', preview: MAX_LINE_COUNT, fastMode: false };
  const { data, errors, meta } = Papa.parse(text, options);
  if (meta.truncated) {
    throw new ApiError('FILE_TOO_MANY_ROWS', { maxRowCount: MAX_TABLE_ROW_COUNT });
  }
  if (data.some((cells) => cells.length > MAX_COLUMN_COUNT)) throw new ApiError('FILE_UNREADABLE');
  const quoteErrorRowNumbers = new Set(errors.map((error) => error.row + 1));
  return buildSheetRows(data, unescapeFormula).map((row) =>
    quoteErrorRowNumbers.has(row.rowNumber) ? { ...row, hasQuoteError: true } : row,
  );
}

/**
 * Returns one sheet per separator that occurs in the file; the one that has the header row is the
 * table. A guess from field counts would be misled by title rows and by amounts such as 1,200.
 */
export function readCsvSheets(bytes) {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const separators = SEPARATORS.filter((separator) => text.includes(separator));
  return (separators.length > 0 ? separators : [',']).map((separator) =>
    parseSheet(text, separator),
  );
}

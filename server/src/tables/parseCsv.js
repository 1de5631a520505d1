import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { unescapeFormula } from './formulaEscape.js';
import { buildSheetRow, MAX_SHEET_ROW_COUNT } from './sheetRows.js';

const ENCODINGS = ['UTF-8', 'UTF-8-SIG', 'UTF-16', 'Big5'];
const SEPARATORS = [',', ';', '\t', '|', '，'];

/** Stops one row past `MAX_SHEET_ROW_COUNT`, so that `extractTable` refuses a longer file. */
function parseSheet(text, delimiter) {
  const rows = [];
  let rowNumber = 0;
  function addRow({ data, errors }, parser) {
    rowNumber += 1;
    const row = buildSheetRow(rowNumber, data, unescapeFormula);
    if (row) rows.push({ ...row, hasQuoteError: errors.length > 0 });
    if (rows.length > MAX_SHEET_ROW_COUNT) parser.abort();
  }
  Papa.parse(text, { delimiter, newline: '\n', fastMode: false, step: addRow });
  return rows;
}

/**
 * Returns `{ errorCode }`, or `{ sheets }` with one sheet per separator that occurs in the file. The
 * one that has the header row is the table; a guess from field counts would be misled by title rows
 * and by amounts such as 1,200.
 */
export function parseCsv({ bytes }) {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    noMatchEncoding: 'UTF-8',
    maxBytes: bytes.length,
  });
  const text = encoding && legacyHookDecode(bytes, encoding).replace(/\r\n?/g, '\n');
  if (!encoding || text.includes('\0')) return { errorCode: 'FILE_UNREADABLE' };
  if (text.includes('\uFFFD')) return { errorCode: 'FILE_ENCODING_UNSUPPORTED' };

  const separators = SEPARATORS.filter(
    (separator) => separator === ',' || text.includes(separator),
  );
  return { sheets: separators.map((separator) => parseSheet(text, separator)) };
}

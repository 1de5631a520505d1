import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { unescapeFormula } from './formulaEscape.js';
import { buildSheetRows } from './sheetRows.js';

const ENCODINGS = ['UTF-8', 'UTF-8-SIG', 'UTF-16', 'Big5'];
const SEPARATORS = [',', ';', '\t', '|', '，'];

// Far above the row limit, because spreadsheets also save formatted blank rows.
const MAX_LINE_COUNT = 200_000;
const PARSE_OPTIONS = { newline: '\n', preview: MAX_LINE_COUNT, fastMode: false };

function buildSheet({ data, errors }) {
  const quoteErrorRowNumbers = new Set(errors.map((error) => error.row + 1));
  return buildSheetRows(data, unescapeFormula).map((row) =>
    quoteErrorRowNumbers.has(row.rowNumber) ? { ...row, hasQuoteError: true } : row,
  );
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
  const results = separators.map((delimiter) => Papa.parse(text, { ...PARSE_OPTIONS, delimiter }));
  if (results.some(({ meta }) => meta.truncated)) return { errorCode: 'FILE_TOO_MANY_ROWS' };
  return { sheets: results.map(buildSheet) };
}

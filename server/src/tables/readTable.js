import { MAX_TABLE_ROW_COUNT } from '@palmtill/domain';
import { ApiError } from '../errors/ApiError.js';
import { findHeader } from './findHeader.js';
import { readSheets } from './readSheets.js';
import { MAX_SHEET_ROW_COUNT } from './sheetRows.js';

function assertValidHeader(header, columns) {
  if (!header) throw new ApiError('FILE_EMPTY');
  if (header.missingKeys.length > 0) {
    const names = header.missingKeys.map((key) => columns[key].headers[0]);
    throw new ApiError('FILE_COLUMNS_MISSING', { columns: names.join(', ') });
  }
  const repeatedMatch = header.matches.find((match) => match.isRepeated);
  if (repeatedMatch) {
    throw new ApiError('FILE_COLUMN_REPEATED', { column: columns[repeatedMatch.key].headers[0] });
  }
}

function assertValidQuotes(sheet) {
  const row = sheet.find(({ hasQuoteError }) => hasQuoteError);
  if (row) throw new ApiError('FILE_QUOTE_UNCLOSED', { rowNumber: row.rowNumber });
}

/**
 * Returns a predicate for rows in which an unquoted separator has shifted the cells. A separator
 * that ends every row shifts nothing.
 */
function createExtraCellCheck(headerWidth, rows) {
  const minWidth = rows.reduce((width, row) => Math.min(width, row.values.length), Infinity);
  const expectedWidth = Math.max(headerWidth, minWidth);
  return (values) => values.length > expectedWidth || values.slice(headerWidth).some(Boolean);
}

/** Whether one of `sheets` has a header row with every required column. */
export function hasColumns(sheets, columns) {
  return findHeader(sheets, columns)?.missingKeys.length === 0;
}

/**
 * Extracts the rows below the header. `columns` maps a key to `{ headers, required? }`, where
 * `headers` lists its aliases by priority. Returns `{ columnKeys, ignoredHeaders, rows }`; a row is
 * `{ rowNumber, cells, errorCode? }`, and `cells` has a string for every key of `columns`.
 */
export function extractTable(sheets, { columns, maxRowCount = MAX_TABLE_ROW_COUNT }) {
  const header = findHeader(sheets, columns);
  assertValidHeader(header, columns);
  const { sheet, rowIndex, matches } = header;
  assertValidQuotes(sheet);

  const headers = sheet[rowIndex].values;
  const rows = sheet
    .slice(rowIndex + 1)
    .filter(({ values }) => matches.some(({ index }) => values[index]))
    .filter(({ values }) => matches.some(({ index }) => values[index] !== headers[index]));
  if (rows.length > maxRowCount || sheet.length > MAX_SHEET_ROW_COUNT) {
    throw new ApiError('FILE_TOO_MANY_ROWS', { maxRowCount });
  }
  if (rows.length === 0) throw new ApiError('FILE_EMPTY');

  const hasExtraCells = createExtraCellCheck(headers.length, rows);
  const blankCells = Object.fromEntries(Object.keys(columns).map((key) => [key, '']));
  return {
    columnKeys: matches.map(({ key }) => key),
    ignoredHeaders: headers.filter(
      (text, index) => text && !matches.some((match) => match.index === index),
    ),
    rows: rows.map(({ rowNumber, values }) => {
      const cells = { ...blankCells };
      for (const { key, index } of matches) cells[key] = values[index] ?? '';
      return { rowNumber, cells, ...(hasExtraCells(values) && { errorCode: 'ROW_EXTRA_CELLS' }) };
    }),
  };
}

/** Reads a CSV or .xlsx file. `options` are those of `extractTable`, and `password`. */
export async function readTable(bytes, options) {
  return extractTable(await readSheets(bytes, options), options);
}

import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';
import { escapeFormula } from './formulaEscape.js';

const NUMBER_FORMATS = { text: '@', integer: '#,##0' };
const DEFAULT_COLUMN_WIDTH = 16;
// Other requests are served between batches of this many rows.
const BATCH_ROW_COUNT = 500;

/** Writes UTF-8 with a byte order mark, without which Excel assumes the system's encoding. */
export function writeCsv({ columns, rows }) {
  const options = {
    bom: true,
    header: true,
    columns: columns.map(({ key, header }) => ({ key, header })),
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    // The library's escape_formulas would also turn negative numbers into text.
    cast: { string: escapeFormula },
  };
  return Buffer.from(stringify(rows, options));
}

/** In a workbook `_x0041_` encodes a character, so literal text of that form must be escaped. */
function escapeCell(value) {
  return typeof value === 'string' ? value.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_') : value;
}

async function writeSheet(workbook, { name, columns, rows }) {
  const sheet = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = columns.map(({ header, type = 'text', width = DEFAULT_COLUMN_WIDTH }) => ({
    header,
    width,
    style: { numFmt: NUMBER_FORMATS[type] },
  }));
  sheet.getRow(1).font = { bold: true };
  let rowCount = 0;
  for await (const row of rows) {
    sheet.addRow(columns.map(({ key }) => escapeCell(row[key] ?? null))).commit();
    rowCount += 1;
    if (rowCount % BATCH_ROW_COUNT === 0) await setImmediate();
  }
  sheet.commit();
}

/**
 * Writes an .xlsx workbook. A sheet is `{ name, columns, rows }`, a column
 * `{ key, header, type?: 'text' | 'integer', width? }`, and `rows` an iterable of objects.
 */
export async function writeWorkbook(sheets) {
  // Loaded on first use, because it is large and most processes never write a workbook.
  const { default: ExcelJS } = await import('exceljs');
  const stream = new PassThrough();
  const content = buffer(stream);
  const options = { stream, useStyles: true, useSharedStrings: true };
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter(options);
  for (const sheet of sheets) await writeSheet(workbook, sheet);
  await workbook.commit();
  return content;
}

/** Responds with `sheets` as a file. A CSV file holds only the first sheet. */
export async function sendTable(response, { format, sheets }) {
  const content = format === 'csv' ? writeCsv(sheets[0]) : await writeWorkbook(sheets);
  response.type('application/octet-stream').send(content);
}

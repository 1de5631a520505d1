import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { buildSheetRow } from './sheetRows.js';
import { convertFormulaErrorsToText, exceedsRowLimit } from './worksheetXml.js';

const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
const XML_PATH_PATTERN = /\.xml(?:\.rels)?$/;
const WORKSHEET_PATH_PATTERN = /sheet.*\.xml$/i;
// A spreadsheet shows 15 significant digits; further ones are the rounding error of a formula.
const DISPLAYED_DIGIT_COUNT = 15;

/** Sums the declared entry sizes. Each entry is inflated into a buffer of its declared size. */
function getUnpackedByteCount(archive) {
  let byteCount = 0;
  unzipSync(archive, {
    filter: (entry) => {
      byteCount += Math.max(entry.originalSize, entry.size);
      return false;
    },
  });
  return byteCount;
}

function formatNumberCell(number) {
  // The spreadsheet has replaced the last digits of a longer code with zeros.
  if (Math.abs(number) >= 10 ** DISPLAYED_DIGIT_COUNT) return number.toExponential();
  return String(Number(number.toPrecision(DISPLAYED_DIGIT_COUNT)));
}

function formatCell(cell) {
  if (cell instanceof Date) return cell.toISOString();
  if (typeof cell === 'number') return formatNumberCell(cell);
  return String(cell ?? '')
    .replaceAll('\0', '')
    .toWellFormed();
}

function buildSheet({ data }) {
  return data.flatMap((cells, index) => buildSheetRow(index + 1, cells, formatCell) ?? []);
}

async function parseArchive(archive) {
  if (getUnpackedByteCount(archive) > MAX_UNPACKED_BYTES) {
    return { errorCode: 'FILE_CONTENT_TOO_LARGE' };
  }
  const entries = unzipSync(archive, { filter: ({ name }) => XML_PATH_PATTERN.test(name) });
  for (const path of Object.keys(entries).filter((name) => WORKSHEET_PATH_PATTERN.test(name))) {
    // Only ASCII markup is matched, and Latin-1 preserves every other byte.
    const xml = Buffer.from(entries[path]).toString('latin1');
    if (exceedsRowLimit(xml)) return { errorCode: 'FILE_TOO_MANY_ROWS' };
    entries[path] = Buffer.from(convertFormulaErrorsToText(xml), 'latin1');
  }
  const sheets = await readExcelFile(zipSync(entries, { level: 0 }));
  return { sheets: sheets.map(buildSheet) };
}

async function parseCompoundFile(bytes, password) {
  // Loaded on first use, because it is large and most workbooks have no password.
  const { default: officeCrypto } = await import('officecrypto-tool');
  if (!officeCrypto.isEncrypted(bytes)) return { errorCode: 'FILE_UNREADABLE' };
  if (!password) return { errorCode: 'FILE_PASSWORD_REQUIRED' };
  return parseArchive(await officeCrypto.decrypt(bytes, { password }));
}

/** Returns `{ sheets }` or `{ errorCode }`. Run it only in the parser process. */
export async function parseWorkbook({ bytes, password, format }) {
  try {
    return await (format === 'compoundFile'
      ? parseCompoundFile(bytes, password)
      : parseArchive(bytes));
  } catch (error) {
    const isPasswordIncorrect = error.message === 'The password is incorrect';
    return { errorCode: isPasswordIncorrect ? 'FILE_PASSWORD_INCORRECT' : 'FILE_UNREADABLE' };
  }
}

import { unzipSync } from 'fflate';
import officeCrypto from 'officecrypto-tool';
import readExcelFile from 'read-excel-file/universal';
import { buildSheetRows } from './sheetRows.js';

const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
// A spreadsheet shows 15 significant digits; further ones are the rounding error of a formula.
const DISPLAYED_DIGIT_COUNT = 15;

/** Sums the declared entry sizes. The reader inflates each entry into a buffer of that size. */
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

async function parseArchive(archive) {
  if (getUnpackedByteCount(archive) > MAX_UNPACKED_BYTES) {
    return { errorCode: 'FILE_CONTENT_TOO_LARGE' };
  }
  const sheets = await readExcelFile(archive);
  return { sheets: sheets.map(({ data }) => buildSheetRows(data, formatCell)) };
}

async function parseCompoundFile(bytes, password) {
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

import {
  formatRocYearMonth,
  normalizeTypedText,
  numberRangeSchema,
  parseRocYearMonth,
} from '@palmtill/domain';
import { GENERAL_INVOICE_TYPE } from '../../einvoice/messages/elements.js';
import { parseCodeCell, parseIntegerCell } from '../../tables/cells.js';
import { readTable } from '../../tables/readTable.js';

const MAX_ROW_COUNT = 200;
const PERIOD_PATTERN = /^(\d{3})\/(\d{1,2})[~〜\-–—至]\1\/(\d{1,2})$/;

const COLUMNS = {
  taxId: { headers: ['營業人統編', '營業人統一編號'], required: true },
  invoiceType: { headers: ['發票類別代號'] },
  period: { headers: ['發票期別'], required: true },
  prefix: { headers: ['發票字軌名稱', '發票字軌'], required: true },
  start: { headers: ['發票起號'], required: true },
  end: { headers: ['發票迄號'], required: true },
};

/** Reads digits as a number, so that it does not matter if a spreadsheet dropped leading zeros. */
function parseDigits(text) {
  const code = parseCodeCell(text);
  const cell = code.errorCode ? code : parseIntegerCell(code.value ?? '');
  return cell.value === null ? { errorCode: 'VALUE_REQUIRED' } : cell;
}

/** Parses `116/01 ~ 116/02` to `'202701'`. Returns null unless the months are those of a period. */
function parsePeriod(text) {
  const match = PERIOD_PATTERN.exec(normalizeTypedText(text).replace(/\s/g, ''));
  if (!match) return null;
  const [, year, firstMonth, lastMonth] = match;
  const yearMonth = `${year}${lastMonth.padStart(2, '0')}`;
  const period = parseRocYearMonth(yearMonth);
  const isPeriod =
    period && formatRocYearMonth(period) === yearMonth && lastMonth - firstMonth === 1;
  return isPeriod ? period : null;
}

function refuseCell(cells, key, code) {
  return { error: { code, column: COLUMNS[key].headers[0], text: cells[key].slice(0, 40) } };
}

function parseCells(cells, storeTaxId) {
  const numbers = {};
  for (const key of ['taxId', 'start', 'end']) {
    const { value, errorCode } = parseDigits(cells[key]);
    if (errorCode) return refuseCell(cells, key, errorCode);
    numbers[key] = value;
  }
  if (numbers.taxId !== Number(storeTaxId)) return refuseCell(cells, 'taxId', 'RANGE_OTHER_TAX_ID');
  if (cells.invoiceType && parseDigits(cells.invoiceType).value !== Number(GENERAL_INVOICE_TYPE)) {
    return refuseCell(cells, 'invoiceType', 'RANGE_TYPE_UNSUPPORTED');
  }
  const period = parsePeriod(cells.period);
  if (!period) return refuseCell(cells, 'period', 'RANGE_PERIOD_UNREADABLE');

  const { data, error } = numberRangeSchema.safeParse({ ...numbers, period, prefix: cells.prefix });
  return error
    ? refuseCell(cells, error.issues[0].path[0], error.issues[0].message)
    : { range: data };
}

/** Reads the platform's range file. Each row has its `rowNumber`, and a `range` or an `error`. */
export async function readRangeFile(bytes, storeTaxId) {
  const { rows } = await readTable(bytes, { columns: COLUMNS, maxRowCount: MAX_ROW_COUNT });
  return rows.map(({ rowNumber, cells, errorCode }) => ({
    rowNumber,
    ...(errorCode ? { error: { code: errorCode } } : parseCells(cells, storeTaxId)),
  }));
}

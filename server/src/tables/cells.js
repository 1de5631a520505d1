import { collapseWhitespace, parseWholeNumber } from '@palmtill/domain';

const CURRENCY_PATTERN = /(?<=^[-−]?)(?:NT ?\$|NTD|TWD|NT|\$) ?| ?(?:元|NTD|TWD)$/i;
const ACCOUNTING_NEGATIVE_PATTERN = /^\((.*)\)$/;
const GROUPING_SPACE_PATTERN = /(?<=\d) (?=\d{3}\b)/g;
const DECIMAL_PATTERN = /^[+\-−]?[\d,]*\.\d+$/;
const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,]\d+E\+?|E\+)\d+$/i;
const ISO_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const PLACEHOLDER_PATTERN = /^(?:[-–—]*|N\/A|NULL)$/i;
const FORMULA_ERROR_PATTERN =
  /^#(?:N\/A|NAME\?|GETTING_DATA|(?:BLOCKED|BUSY|CALC|CONNECT|DIV\/0|ERROR|FIELD|NULL|NUM|REF|SPILL|UNKNOWN|VALUE)!)$/;
const TOTAL_LABEL_PATTERN = /^(?:合計|總計|小計|(?:grand |sub)?total)[:：]?$/i;

const TRUE_WORDS = ['是', '有', 'y', 'yes', 'true', '1', 'v', '✓'];
const FALSE_WORDS = ['否', '無', 'n', 'no', 'false', '0'];

/** Applies NFKC, and treats a dash or N/A as a blank cell. */
function normalizeCell(text) {
  const normalizedText = collapseWhitespace(text.normalize('NFKC'));
  return PLACEHOLDER_PATTERN.test(normalizedText) ? '' : normalizedText;
}

/** Parses a whole number or NT$ amount. Returns `{ value }` (null if blank) or `{ errorCode }`. */
export function parseIntegerCell(text) {
  const normalizedText = normalizeCell(text);
  if (!normalizedText) return { value: null };
  if (FORMULA_ERROR_PATTERN.test(text)) return { errorCode: 'CELL_FORMULA_ERROR' };
  const number = normalizedText
    .replace(ACCOUNTING_NEGATIVE_PATTERN, '-$1')
    .replace(CURRENCY_PATTERN, '')
    .replace(GROUPING_SPACE_PATTERN, ',');
  const value = parseWholeNumber(number);
  if (Number.isSafeInteger(value)) return { value };
  return { errorCode: DECIMAL_PATTERN.test(number) ? 'CELL_FRACTIONAL' : 'CELL_NOT_NUMBER' };
}

/**
 * Parses an identifier such as a barcode, and refuses one that a spreadsheet has converted.
 * `="0123"` and `'0123` are the ways in which other programs mark digits as text.
 */
export function parseCodeCell(text) {
  const code = normalizeCell(text)
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(\d+)$/, '$1');
  if (SCIENTIFIC_NOTATION_PATTERN.test(code)) return { errorCode: 'CELL_SCIENTIFIC_NOTATION' };
  return parseTextCell(code);
}

/** Parses yes or no, in English or Chinese. Returns `{ value }` (null if blank) or `{ errorCode }`. */
export function parseBooleanCell(text) {
  const word = normalizeCell(text).toLowerCase();
  if (!word) return { value: null };
  if (FORMULA_ERROR_PATTERN.test(text)) return { errorCode: 'CELL_FORMULA_ERROR' };
  if (TRUE_WORDS.includes(word)) return { value: true };
  return FALSE_WORDS.includes(word) ? { value: false } : { errorCode: 'CELL_NOT_BOOLEAN' };
}

/** Parses free text. Returns `{ value }` (null if blank) or `{ errorCode }`. */
export function parseTextCell(text) {
  if (FORMULA_ERROR_PATTERN.test(text)) return { errorCode: 'CELL_FORMULA_ERROR' };
  if (ISO_TIMESTAMP_PATTERN.test(text)) return { errorCode: 'CELL_CONVERTED_TO_DATE' };
  return { value: text || null };
}

/** Parses `text` with `parseCell`, then checks a value that is not blank with the zod `schema`. */
export function parseField(text, [parseCell, schema]) {
  const cell = parseCell(text);
  if (cell.errorCode || cell.value === null) return cell;
  const { data, error } = schema.safeParse(cell.value);
  return error ? { errorCode: error.issues[0].message } : { value: data };
}

/** Whether `text` is the label of a row that sums other rows. */
export function isTotalLabel(text) {
  return TOTAL_LABEL_PATTERN.test(text);
}

import { collapseWhitespace } from '@palmtill/domain';

const AMOUNT_PATTERN =
  /^(?<outerSign>[+-]?) ?(?:(?:NT ?\$|NTD|TWD|NT|\$) ?(?<innerSign>-?))?(?<whole>\d+|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(?<fraction>\d+))? ?(?:元|NTD|TWD)?$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,]\d+E\+?|E\+)\d+$/i;
const ISO_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const PLACEHOLDER_PATTERN = /^(?:[-–—]*|N\/A|NULL)$/i;
const FORMULA_ERROR_PATTERN = /^#(?:N\/A|NAME\?|(?:DIV\/0|NULL|NUM|REF|VALUE)!)$/;

const TRUE_WORDS = ['是', '有', 'y', 'yes', 'true', '1', 'v', '✓'];
const FALSE_WORDS = ['否', '無', 'n', 'no', 'false', '0'];

/** Applies NFKC, and treats a dash or N/A as a blank cell. */
function normalizeCell(text) {
  const normalizedText = collapseWhitespace(text.normalize('NFKC'));
  return PLACEHOLDER_PATTERN.test(normalizedText) ? '' : normalizedText;
}

/** Parses a whole number or NT$ amount. Returns `{ value }` (null if blank) or `{ errorCode }`. */
export function parseIntegerCell(text) {
  const normalizedText = normalizeCell(text).replace('−', '-');
  if (!normalizedText) return { value: null };
  const parts = AMOUNT_PATTERN.exec(normalizedText)?.groups;
  if (!parts || (parts.outerSign && parts.innerSign)) return { errorCode: 'CELL_NOT_NUMBER' };

  const { outerSign, innerSign, whole, fraction = '' } = parts;
  // Where a period groups digits, 1.000 is a thousand, so the value is ambiguous.
  const isAmbiguous = fraction.length === 3 && /^[1-9]\d{0,2}$/.test(whole);
  if (Number(fraction) > 0 || isAmbiguous) return { errorCode: 'CELL_FRACTIONAL' };

  const magnitude = Number(whole.replace(/\D/g, ''));
  if (!Number.isSafeInteger(magnitude)) return { errorCode: 'CELL_NOT_NUMBER' };
  const isNegative = (outerSign === '-' || innerSign === '-') && magnitude > 0;
  return { value: isNegative ? -magnitude : magnitude };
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
  if (ISO_TIMESTAMP_PATTERN.test(code)) return { errorCode: 'CELL_CONVERTED_TO_DATE' };
  if (FORMULA_ERROR_PATTERN.test(code)) return { errorCode: 'CELL_FORMULA_ERROR' };
  return { value: code || null };
}

/** Parses yes or no, in English or Chinese. Returns `{ value }` (null if blank) or `{ errorCode }`. */
export function parseBooleanCell(text) {
  const word = normalizeCell(text).toLowerCase();
  if (!word) return { value: null };
  if (TRUE_WORDS.includes(word)) return { value: true };
  return FALSE_WORDS.includes(word) ? { value: false } : { errorCode: 'CELL_NOT_BOOLEAN' };
}

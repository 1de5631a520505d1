import { z } from 'zod';

const WHOLE_NUMBER_PATTERN = /^([+\-−]?)(?:NT\$|\$)? *(\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.0{1,2})?$/;

// The ranges leave out control characters, unpaired surrogates, U+FFFE and U+FFFF.
const UNSTORABLE_CHARACTER_PATTERN = /[^ -~\u0080-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/u;

/** Converts full-width characters to their ASCII forms and removes surrounding spaces. */
export function normalizeTypedText(text) {
  return text.normalize('NFKC').trim();
}

/** Like `normalizeTypedText`, for codes whose letters are upper case. */
export function normalizeTypedCode(text) {
  return normalizeTypedText(text).toUpperCase();
}

/** Parses `'1200'`, `'NT$1,200'`, `'１２'` or `'-3'`. Returns null for a fraction or other text. */
export function parseWholeNumber(text) {
  const match = WHOLE_NUMBER_PATTERN.exec(normalizeTypedCode(text));
  if (!match) return null;
  const [, sign, digits] = match;
  const magnitude = Number(digits.replaceAll(',', ''));
  const isNegative = sign !== '' && sign !== '+' && magnitude > 0;
  return isNegative ? -magnitude : magnitude;
}

/** Whether `text` has no control character and no code point that PostgreSQL or XML refuses. */
function isStorableText(text) {
  return !UNSTORABLE_CHARACTER_PATTERN.test(text);
}

function convertBlankToNull(value) {
  const isBlank = typeof value === 'string' && value.trim() === '';
  return isBlank ? null : (value ?? null);
}

/** Wraps `schema` so that a missing or blank value parses to null. */
export function createOptionalSchema(schema) {
  return z.preprocess(convertBlankToNull, schema.nullable()).default(null);
}

function parseTypedNumber(value) {
  if (typeof value !== 'string') return value;
  return convertBlankToNull(value) === null ? null : (parseWholeNumber(value) ?? NaN);
}

function getNumberTypeErrorCode({ input }) {
  return input === null || input === undefined ? 'VALUE_REQUIRED' : 'WHOLE_NUMBER_REQUIRED';
}

/** Builds a schema that parses typed text or a number to an integer in `[min, max]`. */
export function createWholeNumberSchema({ min = 0, max, optional = false }) {
  const schema = z.preprocess(
    parseTypedNumber,
    z
      .number({ error: getNumberTypeErrorCode })
      .min(min, 'NUMBER_TOO_SMALL')
      .max(max, 'NUMBER_TOO_LARGE')
      .int('WHOLE_NUMBER_REQUIRED'),
  );
  return optional ? createOptionalSchema(schema) : schema;
}

/** Builds a schema for one trimmed line of free text. Full-width punctuation is kept. */
export function createTextSchema({ maxLength, optional = false }) {
  const schema = z
    .string('VALUE_REQUIRED')
    .trim()
    .min(1, 'VALUE_REQUIRED')
    .max(maxLength, 'TEXT_TOO_LONG')
    .refine(isStorableText, 'TEXT_INVALID');
  return optional ? createOptionalSchema(schema) : schema;
}

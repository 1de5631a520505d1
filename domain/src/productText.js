const ZERO_WIDTH_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF\uFFFE\uFFFF]/g;
const BLANK_RUN_PATTERN = /[\s\p{Cc}]+/gu;

/** Removes invisible characters, and turns line breaks and runs of spaces into one space. */
export function collapseWhitespace(text) {
  return text.replace(ZERO_WIDTH_PATTERN, '').replace(BLANK_RUN_PATTERN, ' ').trim();
}

/** Returns the key by which names are searched and compared: without case, width or extra spaces. */
export function normalizeSearchText(text) {
  return collapseWhitespace(text.normalize('NFKC')).toLowerCase();
}

/** Returns the key that two spellings of one SKU share. */
export function normalizeSku(text) {
  return collapseWhitespace(text.normalize('NFKC')).toUpperCase();
}

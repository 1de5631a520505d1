// A layout is an array of the blocks below. renderEscPos and renderHtml both draw it.

export const PAPER_WIDTH_DOTS = 384;
export const PAPER_COLUMN_COUNT = 32;

export const DIVIDER = { type: 'divider' };
export const BLANK_LINE = createText('');

/** Separates two slips. The cut after the last slip is implicit. */
export const CUT = { type: 'cut' };

/**
 * Creates a paragraph that wraps at the paper's edge.
 * @param {string} text
 * @param {object} [style]
 * @param {'left' | 'center'} [style.align]
 * @param {'normal' | 'tall' | 'large'} [style.size] `tall` doubles the height, `large` both axes.
 * @param {boolean} [style.bold]
 * @param {'big5' | 'gb18030'} [style.charset] Overrides the printer's charset.
 */
export function createText(text, { align = 'left', size = 'normal', bold = false, charset } = {}) {
  return { type: 'text', text, align, size, bold, charset };
}

/** Creates a line with `label` at the left edge and `value` at the right edge. */
export function createRow(label, value, { bold = false } = {}) {
  return { type: 'row', label, value: String(value), bold };
}

/** Creates a line of two left-aligned columns of equal width. */
export function createColumns(left, right) {
  return { type: 'columns', left, right };
}

/** Creates a Code 39 barcode. */
export function createBarcode(text) {
  return { type: 'barcode', text };
}

/** Creates two QR codes of the same size, side by side. */
export function createQrPair(left, right) {
  return { type: 'qrPair', left, right };
}

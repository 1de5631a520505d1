import { PAPER_COLUMN_COUNT } from './layout';

const MAX_ASCII_CODE_POINT = 0x7f;

/** Returns the width of `text` in a printer's font: 1 column for ASCII, 2 for anything else. */
export function countColumns(text) {
  return [...text].reduce(
    (columnCount, character) =>
      columnCount + (character.codePointAt(0) > MAX_ASCII_CODE_POINT ? 2 : 1),
    0,
  );
}

/** Splits `text` into lines of at most `columnCount` columns, keeping ASCII words whole. */
export function wrapText(text, columnCount = PAPER_COLUMN_COUNT) {
  const tokens = text.match(new RegExp(`[!-~]{1,${columnCount}}|.`, 'gu')) ?? [];
  const lines = [''];
  for (const token of tokens) {
    const extendedLine = lines.at(-1) + token;
    if (countColumns(extendedLine) <= columnCount) {
      lines[lines.length - 1] = extendedLine;
    } else if (token !== ' ') {
      lines.push(token);
    }
  }
  return lines.map((line) => line.trimEnd());
}

/** Returns the lines of a row: the wrapped `label`, then `value` at the right edge. */
export function wrapRow(label, value) {
  const labelLines = wrapText(label);
  const gapColumnCount = PAPER_COLUMN_COUNT - countColumns(labelLines.at(-1) + value);
  if (gapColumnCount > 0) {
    return [...labelLines.slice(0, -1), labelLines.at(-1) + ' '.repeat(gapColumnCount) + value];
  }
  return [...labelLines, ...wrapText(value).map(alignRight)];
}

/** Returns a line in which `right` starts at the middle of the paper. */
export function joinColumns(left, right) {
  const gapColumnCount = Math.max(1, PAPER_COLUMN_COUNT / 2 - countColumns(left));
  return left + ' '.repeat(gapColumnCount) + right;
}

function alignRight(line) {
  return ' '.repeat(PAPER_COLUMN_COUNT - countColumns(line)) + line;
}

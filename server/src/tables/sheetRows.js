// The limit of 20,000 table rows, with room for titles and repeated headers. The parser process
// does not import it from the domain package, whose loading would slow the start of every parse.
export const MAX_SHEET_ROW_COUNT = 22_000;

/** Converts a row's cells to `{ rowNumber, values }`, or to null if all of them are blank. */
export function buildSheetRow(rowNumber, cells, formatCell) {
  const values = cells.map((cell) => formatCell(cell).trim());
  return values.some(Boolean) ? { rowNumber, values } : null;
}

/** Converts a grid of cells to `{ rowNumber, values }` rows, without the blank ones. */
export function buildSheetRows(grid, formatCell) {
  const rows = [];
  grid.forEach((cells, index) => {
    const values = cells.map((cell) => formatCell(cell).trim());
    if (values.some(Boolean)) rows.push({ rowNumber: index + 1, values });
  });
  return rows;
}

// The header is searched for in this many leading rows of each sheet.
const MAX_HEADER_ROW_COUNT = 30;
const MAX_HEADER_LENGTH = 100;

function normalizeHeader(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Removes a unit or remark in brackets, as in `Price (NT$)`. */
function removeRemark(text) {
  return text.normalize('NFKC').replace(/[([【].*?[)\]】]/g, '');
}

/** Returns the indexes of the cells that have the first alias which occurs in `headerKeys`. */
function findAliasIndexes(headerKeys, aliases) {
  const aliasKey = aliases.map(normalizeHeader).find((key) => headerKeys.includes(key));
  return headerKeys.flatMap((key, index) => (key === aliasKey ? [index] : []));
}

function matchColumns(values, columns) {
  const headers = values.map((value) => value.slice(0, MAX_HEADER_LENGTH));
  const exactKeys = headers.map(normalizeHeader);
  const shortKeys = headers.map((header) => normalizeHeader(removeRemark(header)));
  return Object.entries(columns).flatMap(([key, column]) => {
    const exactIndexes = findAliasIndexes(exactKeys, column.headers);
    const indexes =
      exactIndexes.length > 0 ? exactIndexes : findAliasIndexes(shortKeys, column.headers);
    return indexes.length > 0 ? [{ key, index: indexes[0], isRepeated: indexes.length > 1 }] : [];
  });
}

/**
 * Finds the first row that has every required column, or else the row that lacks the fewest.
 * Returns `{ sheet, rowIndex, matches, missingKeys }`, or null when every sheet is empty.
 */
export function findHeader(sheets, columns) {
  const requiredKeys = Object.keys(columns).filter((key) => columns[key].required);
  let closestHeader = null;
  for (const sheet of sheets) {
    for (const [rowIndex, row] of sheet.slice(0, MAX_HEADER_ROW_COUNT).entries()) {
      const matches = matchColumns(row.values, columns);
      const missingKeys = requiredKeys.filter((key) => !matches.some((match) => match.key === key));
      if (!closestHeader || missingKeys.length < closestHeader.missingKeys.length) {
        closestHeader = { sheet, rowIndex, matches, missingKeys };
      }
      if (missingKeys.length === 0) return closestHeader;
    }
  }
  return closestHeader;
}

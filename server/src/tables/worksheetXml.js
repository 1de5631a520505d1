import { MAX_SHEET_ROW_COUNT } from './sheetRows.js';

const NAMESPACE_PREFIX_PATTERN = /(<\/?)\w+:/g;
// The first value of a row, and the rest of that row.
const FILLED_ROW_PATTERN = /[^>]<\/(?:\w+:)?[vt]>.*?<\/(?:\w+:)?row>/gs;
const ERROR_TYPE_PATTERN = /(<c\s[^<>]*\bt=["'])e\b/g;
const UNCALCULATED_FORMULA_PATTERN =
  /<c (r="\w+")(?: s="\d+"| t="n")*><f\b[^<>]*(?:\/>|>[^<]*<\/f>)(?:<v ?\/>|<v><\/v>)?<\/c>/g;

/** Counts the rows that have a value, which takes a fraction of the time that parsing them does. */
export function exceedsRowLimit(xml) {
  const matches = xml.matchAll(FILLED_ROW_PATTERN);
  let rowCount = 0;
  while (rowCount <= MAX_SHEET_ROW_COUNT && !matches.next().done) rowCount += 1;
  return rowCount > MAX_SHEET_ROW_COUNT;
}

/**
 * read-excel-file reads a formula as blank if its result is an error or was not saved, which would
 * silently drop a discount or a tax ID. This gives such a cell the error text of a CSV file.
 */
export function convertFormulaErrorsToText(xml) {
  return xml
    .replace(NAMESPACE_PREFIX_PATTERN, '$1')
    .replace(ERROR_TYPE_PATTERN, '$1str')
    .replace(UNCALCULATED_FORMULA_PATTERN, '<c $1 t="str"><v>#N/A</v></c>');
}

/** Limits of an imported CSV or .xlsx file. */
export const MAX_TABLE_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_TABLE_ROW_COUNT = 20_000;

export const tableErrors = {
  FILE_EMPTY: { status: 400, message: 'The file has no data rows.' },
  FILE_UNREADABLE: { status: 400, message: 'The file is not a readable CSV or .xlsx file.' },
  FILE_ENCODING_UNSUPPORTED: {
    status: 400,
    message: 'The file is not valid UTF-8, UTF-16 or Big5.',
  },
  FILE_CONTENT_TOO_LARGE: {
    status: 413,
    message: 'The parsed file exceeds the size, memory or time limit.',
  },
  FILE_TOO_MANY_ROWS: { status: 413, message: 'The file has more than details.maxRowCount rows.' },
  FILE_COLUMNS_MISSING: {
    status: 400,
    message: 'No header row has the columns in details.columns.',
  },
  FILE_COLUMN_REPEATED: {
    status: 400,
    message: 'The header row has details.column more than once.',
  },
  FILE_QUOTE_UNCLOSED: {
    status: 400,
    message: 'Row details.rowNumber has a malformed quoted field.',
  },
  FILE_PASSWORD_REQUIRED: {
    status: 400,
    message: 'The workbook is encrypted and no password was given.',
  },
  FILE_PASSWORD_INCORRECT: { status: 400, message: 'The password does not decrypt the workbook.' },
  ROW_EXTRA_CELLS: { status: 400, message: 'The row has more cells than the header.' },
  CELL_NOT_NUMBER: { status: 400, message: 'The cell is not a number.' },
  CELL_FRACTIONAL: { status: 400, message: 'The cell is not a whole number.' },
  CELL_NOT_BOOLEAN: { status: 400, message: 'The cell is neither yes nor no.' },
  CELL_SCIENTIFIC_NOTATION: {
    status: 400,
    message: 'The code is in scientific notation and has lost digits.',
  },
  CELL_CONVERTED_TO_DATE: { status: 400, message: 'The code is stored as a date.' },
  CELL_FORMULA_ERROR: { status: 400, message: 'The cell holds a formula error.' },
};

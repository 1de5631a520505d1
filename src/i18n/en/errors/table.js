export default {
  FILE_EMPTY: 'This file has no rows to import.',
  FILE_UNREADABLE:
    "This file can't be read. Save it as an Excel workbook (.xlsx) or as CSV UTF-8, then try again.",
  FILE_ENCODING_UNSUPPORTED:
    "Some characters in this file can't be read. Save it as .xlsx or CSV UTF-8, then try again.",
  FILE_CONTENT_TOO_LARGE:
    'This file holds too much data. Copy only the rows to import into a new file.',
  FILE_TOO_MANY_ROWS:
    'A file can have at most {{maxRowCount, number}} rows. Split it into smaller files.',
  FILE_COLUMNS_MISSING: 'Add these columns to the header row: {{columns}}.',
  FILE_COLUMN_REPEATED: 'The file has more than one "{{column}}" column. Keep only one.',
  FILE_QUOTE_UNCLOSED: 'Row {{rowNumber}} has a quotation mark (") without its pair.',
  FILE_PASSWORD_REQUIRED: 'This file is protected by a password.',
  FILE_PASSWORD_INCORRECT: "That password doesn't open this file.",
  ROW_EXTRA_CELLS:
    'This row has more cells than the header. Put quotation marks around values with a comma.',
  CELL_NOT_NUMBER: 'This is not a number.',
  CELL_FRACTIONAL: 'Use a whole number, without a decimal point.',
  CELL_NOT_BOOLEAN: 'Use Yes or No.',
  CELL_SCIENTIFIC_NOTATION:
    'The spreadsheet damaged this code by turning it into a number. Format the column as Text and type it again.',
  CELL_CONVERTED_TO_DATE:
    'The spreadsheet damaged this code by turning it into a date. Format the column as Text and type it again.',
  CELL_FORMULA_ERROR: 'This formula has no result. Correct it, or type the value.',
};

export const reportErrors = {
  EXPORT_TOO_LARGE: { status: 400, message: 'The date range has too many documents to export.' },
};

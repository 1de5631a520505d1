export default {
  EXPORT_TOO_LARGE: 'That is too many invoices for one file. Choose fewer days, or one store.',
};

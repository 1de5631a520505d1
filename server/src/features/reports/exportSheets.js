const DOCUMENT_KEYS = ['storeName', 'sellerTaxId', 'day', 'time', 'number', 'buyerTaxId'];
const INVOICE_AMOUNT_KEYS = [
  'taxableAmount',
  'zeroRatedAmount',
  'exemptAmount',
  'taxAmount',
  'total',
];
const ALLOWANCE_AMOUNT_KEYS = ['netAmount', 'taxAmount', 'total'];
const SUMMARY_AMOUNT_KEYS = [
  'invoiceCount',
  'salesTotal',
  'taxTotal',
  'voidCount',
  'voidTotal',
  'allowanceCount',
  'allowanceTotal',
  'allowanceTaxTotal',
];

// Every other column is text, which keeps the leading zeros of tax IDs and donation codes.
const INTEGER_KEYS = new Set([
  ...INVOICE_AMOUNT_KEYS,
  ...ALLOWANCE_AMOUNT_KEYS,
  ...SUMMARY_AMOUNT_KEYS,
]);

const COLUMN_KEYS_BY_SHEET = {
  summary: ['storeName', 'sellerTaxId', 'from', 'to', ...SUMMARY_AMOUNT_KEYS],
  invoices: [
    ...DOCUMENT_KEYS,
    ...INVOICE_AMOUNT_KEYS,
    'paymentMethod',
    'carrier',
    'donationCode',
    'orderNumber',
  ],
  voids: [...DOCUMENT_KEYS, ...INVOICE_AMOUNT_KEYS, 'voidDay', 'voidReason'],
  allowances: [...DOCUMENT_KEYS, 'invoiceDay', 'invoiceNumber', ...ALLOWANCE_AMOUNT_KEYS],
};

/** Returns the name and columns of a sheet of the accountant's workbook, worded by `text`. */
export function describeSheet(sheetKey, text) {
  return {
    name: text.sheets[sheetKey],
    columns: COLUMN_KEYS_BY_SHEET[sheetKey].map((key) => ({
      key,
      header: text.columns[key],
      type: INTEGER_KEYS.has(key) ? 'integer' : 'text',
    })),
  };
}

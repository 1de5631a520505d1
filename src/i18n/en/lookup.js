export default {
  title: 'Void/Allowance/Print',
  placeholder: 'Number, amount, tax ID...',
  groups: { printed: 'Printed', notPrinted: 'Not printed' },
  showOlder: 'Show older invoices',
  offline: "You're offline. Only the latest invoices can be found.",
  offlineNoMatch: 'Nothing found on this phone. Connect to search all invoices.',
  noMatch: 'No invoice found',
  searchHint:
    'Try the last digits of its number, the exact total, a buyer tax ID, a carrier or an order number.',
  empty: 'No invoices yet',
  emptyHint: 'After a sale, find its invoice here to print it, void it or give an allowance.',
  scan: 'Scan invoice',
  scanHint: 'Point at the barcode or the left QR code',
  notInvoiceCode: "This code isn't an invoice",
  otherSeller: 'This invoice is from another seller',
  notIssuedHere: "{{number}} wasn't issued by this store",
};

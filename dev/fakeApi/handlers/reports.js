import { addInvoicesToSummary, sumBy } from '@palmtill/domain';
import { listStoreRows } from '../rows';
import { listInvoices } from './invoices';

const EMPTY_SUMMARY = { days: [], hours: [], previousSalesTotal: 0, countedInvoiceIds: [] };

function filterByStatus(documents, status) {
  return documents.filter((document) => document.status === status);
}

function getSales(request) {
  const invoices = filterByStatus(listInvoices(request), 'issued');
  const { days, hours } = addInvoicesToSummary(EMPTY_SUMMARY, invoices, request.query);
  return { days, hours, previousSalesTotal: 0 };
}

function getTotals(invoices) {
  const issuedInvoices = filterByStatus(invoices, 'issued');
  const voidedInvoices = filterByStatus(invoices, 'voided');
  const allowances = invoices.flatMap((invoice) => filterByStatus(invoice.allowances, 'issued'));
  const salesTotal = sumBy(issuedInvoices, ({ total }) => total);
  return {
    salesTotal,
    taxTotal: sumBy(issuedInvoices, ({ taxAmount }) => taxAmount),
    invoiceCount: issuedInvoices.length,
    voidTotal: sumBy(voidedInvoices, ({ total }) => total),
    voidCount: voidedInvoices.length,
    allowanceTotal: sumBy(allowances, ({ amount }) => amount),
    allowanceTaxTotal: sumBy(allowances, ({ taxAmount }) => taxAmount),
    allowanceCount: allowances.length,
    grossProfit: 0,
    uncostedSalesTotal: salesTotal,
  };
}

export const reportHandlers = {
  'GET /sales-summary': (request) => {
    const storedIds = listStoreRows(request.data.invoices, request.actor).map(({ id }) => id);
    return {
      ...getSales(request),
      countedInvoiceIds: storedIds.filter((id) => request.query.queuedInvoiceIds?.includes(id)),
      hasInvoices: storedIds.length > 0,
    };
  },

  // A test of costs, comparisons or the ranked lists supplies its own report with `respond`.
  'GET /reports': (request) => ({
    ...getSales(request),
    totals: getTotals(listInvoices(request)),
    paymentMethods: [],
    stores: [],
    topProducts: [],
    lowStockProducts: [],
    lowStockCount: 0,
  }),
};

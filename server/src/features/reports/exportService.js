import { formatTaipeiTime, getDayRangeBounds, getTaipeiDay } from '@palmtill/domain';
import { withSnapshot } from '../../db/snapshot.js';
import { ApiError } from '../../errors/ApiError.js';
import { writeWorkbook } from '../../tables/writeTable.js';
import { EXPORT_TEXT } from './exportText.js';
import { listExportAllowances, listExportInvoices } from './exportQueries.js';
import { describeSheet } from './exportSheets.js';
import { listDailyTotals } from './queries.js';
import { listReportStores, sumTotals } from './service.js';

const MAX_EXPORT_DOCUMENT_COUNT = 200_000;

function assertExportSize({ invoiceCount, voidCount, allowanceCount }) {
  if (invoiceCount + voidCount + allowanceCount > MAX_EXPORT_DOCUMENT_COUNT) {
    throw new ApiError('EXPORT_TOO_LARGE', { maxDocumentCount: MAX_EXPORT_DOCUMENT_COUNT });
  }
}

function toStoreCells(store) {
  return { storeName: store.name, sellerTaxId: store.taxId };
}

function toInvoiceCells(invoice, text) {
  const isZeroRated = invoice.taxType === 'zero';
  const zeroRatedAmount = isZeroRated ? invoice.total : 0;
  const exemptAmount = isZeroRated ? 0 : invoice.exemptLineTotal;
  return {
    ...invoice,
    taxableAmount: invoice.total - invoice.taxAmount - zeroRatedAmount - exemptAmount,
    zeroRatedAmount,
    exemptAmount,
    paymentMethod: text.paymentMethods[invoice.paymentMethod],
    voidDay: invoice.voidedAt && getTaipeiDay(invoice.voidedAt),
  };
}

function toAllowanceCells(allowance) {
  return {
    ...allowance,
    invoiceDay: getTaipeiDay(allowance.issuedAt),
    netAmount: allowance.total - allowance.taxAmount,
  };
}

/** Loads one store-day at a time, so that memory does not grow with the date range. */
async function* generateRows(storeDays, listDocuments, toCells) {
  for (const { store, day } of storeDays) {
    const documents = await listDocuments({
      storeId: store.id,
      ...getDayRangeBounds({ from: day, to: day }),
    });
    yield* documents.map((document) => ({
      ...toStoreCells(store),
      day,
      time: formatTaipeiTime(document.at, 'HH:mm:ss'),
      ...toCells(document),
    }));
  }
}

/** Writes the accountant's workbook. Its summary has the figures of `getReport`. */
export function exportReport({ pool }, actor, { from, to, scope, language }) {
  const text = EXPORT_TEXT[language];

  return withSnapshot(pool, async (db) => {
    const stores = await listReportStores(db, actor, scope);
    const dailyTotals = await listDailyTotals(db, {
      storeIds: stores.map((store) => store.id),
      from,
      to,
    });
    assertExportSize(sumTotals(dailyTotals));

    const listStoreTotals = (store) => dailyTotals.filter((row) => row.storeId === store.id);
    const summaryRows = [
      ...stores.map((store) => ({
        ...toStoreCells(store),
        from,
        to,
        ...sumTotals(listStoreTotals(store)),
      })),
      { storeName: text.grandTotal, from, to, ...sumTotals(dailyTotals) },
    ];
    const storeDays = stores.flatMap((store) =>
      listStoreTotals(store).map(({ day }) => ({ store, day })),
    );
    const generateInvoiceRows = (status) =>
      generateRows(
        storeDays,
        (filter) => listExportInvoices(db, filter, status),
        (invoice) => toInvoiceCells(invoice, text),
      );
    const allowanceRows = generateRows(
      storeDays,
      (filter) => listExportAllowances(db, filter),
      toAllowanceCells,
    );

    return writeWorkbook([
      { ...describeSheet('summary', text), rows: summaryRows },
      { ...describeSheet('invoices', text), rows: generateInvoiceRows('issued') },
      { ...describeSheet('voids', text), rows: generateInvoiceRows('voided') },
      { ...describeSheet('allowances', text), rows: allowanceRows },
    ]);
  });
}

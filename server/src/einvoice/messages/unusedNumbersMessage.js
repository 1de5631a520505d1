import { formatInvoiceNumber, formatRocYearMonth } from '@palmtill/domain';
import { GENERAL_INVOICE_TYPE } from './elements.js';
import { serializeMessage } from './xml.js';

/** Builds E0402 from a `report` of one period and prefix, whose intervals cross no booklet. */
export function buildUnusedNumbersMessage({ report, store }) {
  return serializeMessage('E0402', 'BranchTrackBlank', {
    Main: {
      HeadBan: store.taxId,
      BranchBan: store.taxId,
      InvoiceType: GENERAL_INVOICE_TYPE,
      YearMonth: formatRocYearMonth(report.period),
      InvoiceTrack: report.prefix,
    },
    Details: {
      BranchTrackBlankItem: report.intervals.map(({ start, end }) => ({
        InvoiceBeginNo: formatInvoiceNumber('', start),
        InvoiceEndNo: formatInvoiceNumber('', end),
      })),
    },
  });
}

import { addInvoicesToSummary, restrictSummary } from '@palmtill/domain';
import { useServices } from '../context/ServicesContext';
import { usePreferences } from './usePreferences';
import { useLocalInvoices, useQueueEntries } from './useQueue';
import { useStoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';

// The queue is sent in order, so only its oldest entries can have reached the server unacknowledged.
const MAX_QUEUED_ID_COUNT = 100;

const EMPTY_SUMMARY = { days: [], hours: [], previousSalesTotal: 0, countedInvoiceIds: [] };

/**
 * Returns the sales of `range`: the server's sums plus this phone's queue. Offline and without a
 * cached result, `data` holds the queue alone and `data.isLocalOnly` is true.
 */
export function useSalesSummary(preset, range) {
  const queuedInvoiceIds = useQueueEntries()
    .filter((entry) => entry.status === 'pending')
    .slice(0, MAX_QUEUED_ID_COUNT)
    .map((entry) => entry.invoice.id);
  const { data, dataUpdatedAt, error, isError, refetch } = useStoreQuery({
    // Not keyed by date, so that a phone that is offline past midnight keeps its earlier days.
    queryKey: ['salesSummary', preset],
    queryFn: async (api) => ({
      ...(await api.reports.getSalesSummary(range, queuedInvoiceIds)),
      range,
    }),
    persist: true,
  });
  const localInvoices = useLocalInvoices(dataUpdatedAt);
  const summary = data ?? (isError ? { ...EMPTY_SUMMARY, range, isLocalOnly: true } : undefined);

  return {
    data: summary && addInvoicesToSummary(restrictSummary(summary, range), localInvoices, range),
    error,
    refetch,
  };
}

/** `filter` is `{ from, to, scope }`, where `scope` is 'store' or 'all'. */
export function useReport(filter) {
  return useStoreQuery({
    queryKey: ['report', filter],
    queryFn: (api) => api.reports.getReport(filter),
  });
}

/** Downloads the accountant's workbook for `{ from, to, scope }` and opens the share sheet. */
export function useExportReport({ onDownloaded }) {
  const { files } = useServices();
  const { language } = usePreferences();

  return useStoreMutation({
    mutationFn: async (api, filter) => {
      const bytes = await api.reports.exportReport({ ...filter, language });
      onDownloaded();
      await files.shareFile({ name: `palmtill_${filter.from}_${filter.to}.xlsx`, bytes });
    },
    invalidates: [],
  });
}

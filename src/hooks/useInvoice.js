import { getAllowanceTotal } from '@palmtill/domain';
import { useMemo, useState } from 'react';
import { hasPendingUpload, useCachedInvoices } from './useInvoices';
import { useLocalInvoice } from './useQueue';
import { useStoreQuery } from './useStoreQuery';
import { useUploadPolling } from './useUploadPolling';

/** Updates `invoice` from a newer summary. Returns undefined if it lacks a void or an allowance. */
function applySummary(invoice, { status, allowanceTotal, printCount, uploadState }) {
  const isComplete = invoice.status === status && getAllowanceTotal(invoice) === allowanceTotal;
  return isComplete ? { ...invoice, printCount, uploadState } : undefined;
}

/**
 * Loads one invoice. Until the server answers, and if it cannot, `data` is this phone's copy unless
 * that is known to be outdated, and `summary` is the invoice's row in the cached list.
 */
export function useInvoice(invoiceId) {
  const localInvoice = useLocalInvoice(invoiceId);
  const isQueued = Boolean(localInvoice?.isQueued);
  const { data, dataUpdatedAt, error, refetch } = useStoreQuery({
    queryKey: ['invoice', invoiceId],
    queryFn: (api) => api.invoices.getInvoice(invoiceId),
    enabled: !isQueued,
    // Must outlive `localInvoice`, which stays as it was issued.
    gcTime: Infinity,
    refetchInterval: useUploadPolling((invoice) =>
      hasPendingUpload([invoice, ...invoice.allowances]),
    ),
  });

  // Read once: a list that is refetched before the invoice must not unmount an open form.
  const [cache] = useState(useCachedInvoices());
  const summary = cache.invoices.find(({ id }) => id === invoiceId);
  const newerSummary = !isQueued && cache.dataUpdatedAt > dataUpdatedAt && summary;
  const invoice = useMemo(() => {
    const copy = data ?? localInvoice;
    return copy && newerSummary ? applySummary(copy, newerSummary) : copy;
  }, [data, localInvoice, newerSummary]);

  // The server cannot know a queued invoice, so its answer to a manual refetch is not an error.
  return { data: invoice, summary, error: isQueued ? null : error, refetch };
}

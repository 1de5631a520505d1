import {
  getPeriod,
  getTaipeiDay,
  matchesInvoiceSearch,
  parseSearchText,
  toInvoiceSummary,
} from '@palmtill/domain';
import { useMemo } from 'react';
import { useApi } from './useApi';
import { useLocalInvoices } from './useQueue';
import { useStorePagedQuery } from './useStorePagedQuery';
import { useUploadPolling } from './useUploadPolling';

// Small, so that the second group of the results starts within a short scroll.
const SEARCH_PAGE_SIZE = 10;

export function hasPendingUpload(documents) {
  return documents.some(({ uploadState }) => uploadState === 'pending');
}

function compareNewestFirst(left, right) {
  return left.issuedAt + left.number < right.issuedAt + right.number ? 1 : -1;
}

function mergeInvoices(serverInvoices, localInvoices) {
  const serverIds = new Set(serverInvoices.map((invoice) => invoice.id));
  const missingInvoices = localInvoices.filter((invoice) => !serverIds.has(invoice.id));
  return [...missingInvoices.map(toInvoiceSummary), ...serverInvoices].sort(compareNewestFirst);
}

function filterBySearch(invoices, search) {
  if (!search) return invoices;
  const parsedSearch = parseSearchText(search);
  return invoices.filter((invoice) => matchesInvoiceSearch(invoice, parsedSearch));
}

/** Queries summaries, newest first. `invoices` is the server's pages plus this phone's queue. */
function useInvoicePages(params, queryOptions) {
  const query = useStorePagedQuery({
    queryKey: ['invoices', params],
    fetchPage: (api, cursor) => api.invoices.listInvoices({ ...params, cursor }),
    refetchInterval: useUploadPolling(({ pages }) =>
      pages.some((page) => hasPendingUpload(page.items)),
    ),
    ...queryOptions,
  });
  const localInvoices = useLocalInvoices(query.dataUpdatedAt);
  const invoices = useMemo(
    () => mergeInvoices(query.data ?? [], filterBySearch(localInvoices, params.search)),
    [query.data, localInvoices, params.search],
  );
  return { ...query, invoices };
}

// Not keyed by date, so that one cached list serves every range, also offline past midnight.
function useLatestInvoices({ enabled }) {
  return useInvoicePages({}, { enabled, persist: true });
}

/** Returns the latest summaries as far as this phone knows them, without sending a request. */
export function useCachedInvoices() {
  const { invoices, dataUpdatedAt } = useLatestInvoices({ enabled: false });
  return { invoices, dataUpdatedAt };
}

/** Lists the summaries of the invoices issued on or after the Taipei day `from`. */
export function useInvoiceList({ from }) {
  const query = useLatestInvoices({ enabled: true });
  const invoices = useMemo(
    () => query.invoices.filter((invoice) => getTaipeiDay(invoice.issuedAt) >= from),
    [query.invoices, from],
  );

  function fetchNextPage() {
    const oldestInvoice = query.data?.at(-1);
    if (oldestInvoice && getTaipeiDay(oldestInvoice.issuedAt) >= from) query.loadMore();
  }

  const { isPending, error, refetch, isFetchingNextPage } = query;
  return { invoices, isPending, error, refetch, isFetchingNextPage, fetchNextPage };
}

/**
 * Lists the summaries that match `search`, or the latest ones if it is empty. Until the server
 * answers, and if it cannot, `invoices` holds the matches among the cached ones.
 */
export function useInvoiceSearch(search) {
  const query = useInvoicePages({ search: search || undefined, limit: SEARCH_PAGE_SIZE });
  const cache = useCachedInvoices();
  if (query.data) return query;

  const matches = filterBySearch(cache.invoices, search);
  return { ...query, invoices: query.isError ? matches : matches.slice(0, SEARCH_PAGE_SIZE) };
}

/** Returns a function that resolves a result of `parseInvoiceCode` to its summary, or undefined. */
export function useFindInvoiceByCode() {
  const api = useApi();
  const cache = useCachedInvoices();

  return async function findInvoiceByCode({ number, period, randomCode }) {
    function matchesCode(invoice) {
      return (
        invoice.number === number &&
        invoice.randomCode === randomCode &&
        getPeriod(invoice.issuedAt) === period
      );
    }

    const cachedInvoice = cache.invoices.find(matchesCode);
    if (cachedInvoice) return cachedInvoice;
    const page = await api.invoices.listInvoices({ search: number });
    return page.items.find(matchesCode);
  };
}

import {
  getPeriod,
  getTaipeiDay,
  matchesInvoiceSearch,
  parseSearchText,
  toInvoiceSummary,
} from '@palmtill/domain';
import { useMemo } from 'react';
import { useApi } from './useApi';
import { useLocalInvoice, useLocalInvoices } from './useQueue';
import { useStoreInfiniteQuery, useStoreQuery } from './useStoreQuery';
import { useUploadPolling } from './useUploadPolling';

function hasPendingUpload(documents) {
  return documents.some(({ uploadState }) => uploadState === 'pending');
}

function compareNewestFirst(a, b) {
  return a.issuedAt + a.number < b.issuedAt + b.number ? 1 : -1;
}

function matchesFilter(invoice, { from, to, search }) {
  const day = getTaipeiDay(invoice.issuedAt);
  const isInRange = !from || (day >= from && day <= to);
  return isInRange && (!search || matchesInvoiceSearch(invoice, parseSearchText(search)));
}

function mergeInvoices(pages, localInvoices) {
  const serverInvoices = pages.flatMap((page) => page.items);
  const serverIds = new Set(serverInvoices.map((invoice) => invoice.id));
  const missingInvoices = localInvoices.filter((invoice) => !serverIds.has(invoice.id));
  return [...missingInvoices.map(toInvoiceSummary), ...serverInvoices].sort(compareNewestFirst);
}

/**
 * Lists invoice summaries, newest first: the server's pages merged with this phone's queue.
 * `from` and `to` are Taipei days. Every parameter is optional.
 */
export function useInvoiceList({ from, to, search, limit }) {
  const params = { from, to, search: search || undefined, limit };
  const query = useStoreInfiniteQuery({
    queryKey: ['invoices', params],
    queryFn: (api, { pageParam }) => api.invoices.listInvoices({ ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: useUploadPolling(({ pages }) =>
      pages.some((page) => hasPendingUpload(page.items)),
    ),
    persist: !search,
  });

  const localInvoices = useLocalInvoices(query.dataUpdatedAt);
  const invoices = useMemo(() => {
    const matches = localInvoices.filter((invoice) => matchesFilter(invoice, { from, to, search }));
    return mergeInvoices(query.data?.pages ?? [], matches);
  }, [query.data, localInvoices, from, to, search]);

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  const { isPending, error, refetch, hasNextPage, isFetchingNextPage } = query;
  return { invoices, isPending, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage };
}

/** Loads one invoice from the server, or from this phone while the server does not have it. */
export function useInvoice(invoiceId) {
  const localInvoice = useLocalInvoice(invoiceId);
  const { data, error, isError, refetch } = useStoreQuery({
    queryKey: ['invoice', invoiceId],
    queryFn: (api) => api.invoices.getInvoice(invoiceId),
    enabled: !localInvoice?.isQueued,
    staleTime: 0,
    refetchInterval: useUploadPolling((invoice) =>
      hasPendingUpload([invoice, ...invoice.allowances]),
    ),
  });
  return { data: data ?? localInvoice, error, isError, refetch };
}

/** Returns a function that resolves a result of `parseInvoiceCode` to its invoice, or undefined. */
export function useFindInvoiceByCode() {
  const api = useApi();
  const localInvoices = useLocalInvoices(0);

  return async function findInvoiceByCode({ number, period, randomCode }) {
    function matchesCode(invoice) {
      return (
        invoice.number === number &&
        invoice.randomCode === randomCode &&
        getPeriod(invoice.issuedAt) === period
      );
    }

    const localInvoice = localInvoices.find(matchesCode);
    if (localInvoice) return localInvoice;
    const page = await api.invoices.listInvoices({ search: number });
    return page.items.find(matchesCode);
  };
}

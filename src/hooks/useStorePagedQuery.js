import { useStoreInfiniteQuery } from './useStoreQuery';

function selectItems({ pages }) {
  return pages.flatMap((page) => page.items);
}

/**
 * Queries a list whose pages, from `fetchPage(api, cursor)`, are `{ items, nextCursor }`. `data` is
 * the items of all loaded pages, and `loadMore` is a list's `onEndReached`.
 */
export function useStorePagedQuery({ fetchPage, ...options }) {
  const query = useStoreInfiniteQuery({
    ...options,
    queryFn: (api, { pageParam }) => fetchPage(api, pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
  });

  function loadMore() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return { ...query, loadMore };
}

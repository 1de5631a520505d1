import { useEffect, useMemo, useRef, useState } from 'react';

const PAGE_SIZE = 60;

/**
 * Returns list props that reveal `items` a page at a time, from the top whenever `filterKey`
 * changes. FlashList lays out every item it is given, which would slow a large catalog's search.
 */
export function usePagedList(items, filterKey) {
  const ref = useRef(null);
  const [limit, setLimit] = useState({ filterKey, itemCount: PAGE_SIZE });
  const itemCount = limit.filterKey === filterKey ? limit.itemCount : PAGE_SIZE;
  const data = useMemo(() => items.slice(0, itemCount), [items, itemCount]);

  useEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function showNextPage() {
    if (itemCount < items.length) setLimit({ filterKey, itemCount: itemCount + PAGE_SIZE });
  }

  return { ref, data, onEndReached: showNextPage, onEndReachedThreshold: 2 };
}

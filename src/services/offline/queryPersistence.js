import { dehydrate, hydrate } from '@tanstack/react-query';
import { ignoreError } from './concurrency';
import { getCacheKey } from './records';

const MAX_SAVED_QUERY_COUNT = 50;

function getKeyPrefix(storeId) {
  return getCacheKey(storeId, 'query:');
}

function keepFirstPage(data) {
  if (!data?.pageParams) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** Loads the store's most recent saved queries into `queryClient`, and deletes the older ones. */
export async function restoreQueries({ records, queryClient }, storeId) {
  const saved = await records.readByPrefix(getKeyPrefix(storeId));
  saved.sort(([, left], [, right]) => right.state.dataUpdatedAt - left.state.dataUpdatedAt);
  const queries = saved.slice(0, MAX_SAVED_QUERY_COUNT).map(([, query]) => query);
  hydrate(queryClient, { queries }, { defaultOptions: { queries: { gcTime: Infinity } } });
  await Promise.all(saved.slice(MAX_SAVED_QUERY_COUNT).map(([key]) => records.remove(key)));
}

/** Saves each new result of a query with `meta.persistedStoreId`. Returns the unsubscribe function. */
export function persistQueries({ records, queryClient }) {
  const savedData = new WeakMap();
  return queryClient.getQueryCache().subscribe(({ action, query }) => {
    const storeId = query.meta?.persistedStoreId;
    if (action?.type !== 'success' || !storeId || savedData.get(query) === query.state.data) return;
    savedData.set(query, query.state.data);
    const { queries } = dehydrate(queryClient, {
      shouldDehydrateQuery: (candidate) => candidate === query,
      serializeData: keepFirstPage,
    });
    for (const record of queries) {
      records.writeCache(getKeyPrefix(storeId) + record.queryHash, record).catch(ignoreError);
    }
  });
}

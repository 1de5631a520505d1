import { ErrorBanner } from './ErrorBanner';
import { List } from './List';
import { QueryState } from './QueryState';
import { Spinner } from './Spinner';

/** Lists a `useStorePagedQuery` result. `header` stays visible while it loads or fails. */
export function PagedList({ query, empty, ...listProps }) {
  return (
    <List
      data={query.data ?? []}
      keyExtractor={(item) => String(item.id)}
      onRefresh={query.refetch}
      onEndReached={query.loadMore}
      empty={<QueryState query={query}>{() => empty}</QueryState>}
      footer={query.hasNextPage && <NextPageStatus query={query} />}
      {...listProps}
    />
  );
}

function NextPageStatus({ query }) {
  return query.isFetching ? (
    <Spinner />
  ) : (
    <ErrorBanner error={query.error} onRetry={query.loadMore} />
  );
}

import { ErrorBanner } from './ErrorBanner';
import { List } from './List';
import { QueryState } from './QueryState';
import { Spinner } from './Spinner';

/** The list and the loading and error states of a `useStorePagedQuery` result. */
export function PagedList({ query, ...listProps }) {
  return (
    <QueryState query={query}>
      {(items) => (
        <List
          data={items}
          keyExtractor={(item) => String(item.id)}
          onRefresh={query.refetch}
          onEndReached={query.loadMore}
          footer={query.hasNextPage && <NextPageStatus query={query} />}
          {...listProps}
        />
      )}
    </QueryState>
  );
}

function NextPageStatus({ query }) {
  return query.isFetching ? (
    <Spinner />
  ) : (
    <ErrorBanner error={query.error} onRetry={query.loadMore} />
  );
}

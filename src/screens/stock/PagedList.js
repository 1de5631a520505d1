import { ErrorBanner } from '../../components/ErrorBanner';
import { List } from '../../components/List';
import { QueryState } from '../../components/QueryState';
import { Spinner } from '../../components/Spinner';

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

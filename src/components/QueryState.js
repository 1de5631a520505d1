import { ErrorState } from './ErrorState';
import { SkeletonRows } from './SkeletonRows';

/** Renders `children(data)` once `query` has data, and its error or loading state before. */
export function QueryState({ query, children }) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <SkeletonRows />;
}

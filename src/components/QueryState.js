import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonRows } from './SkeletonRows';

/** Renders `children(data)` once `query` has data, and its offline, error or loading state before. */
export function QueryState({ query, children }) {
  const { t } = useTranslation();

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <SkeletonRows />;
}

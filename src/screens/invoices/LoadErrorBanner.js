import { Banner } from '../../components/Banner';
import { ErrorBanner } from '../../components/ErrorBanner';

/** Says why the cached data below it can be outdated. Renders nothing unless `query` failed. */
export function LoadErrorBanner({ query: { error, refetch }, offlineMessage }) {
  if (error?.kind !== 'network') return <ErrorBanner error={error} onRetry={refetch} />;
  return <Banner tone="warning" icon="cloud-offline-outline" message={offlineMessage} />;
}

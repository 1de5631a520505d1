import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ErrorState } from '../../components/ErrorState';

/** Says why the cached data below it can be outdated. Renders nothing unless `query` failed. */
export function LoadErrorBanner({ query: { error, refetch }, offlineMessage }) {
  if (error?.kind !== 'network') return <ErrorBanner error={error} onRetry={refetch} />;
  return <Banner tone="warning" icon="cloud-offline-outline" message={offlineMessage} />;
}

/** An `ErrorState` whose `offlineMessage` says what the cache lacks. */
export function LoadErrorState({ query: { error, refetch }, offlineMessage }) {
  const { t } = useTranslation();

  if (error.kind !== 'network') return <ErrorState error={error} onRetry={refetch} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('common.offlineTitle')}
      message={offlineMessage}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: () => refetch() }}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Says why the upload counts are not moving, if there is a known cause. */
export function UploadDelayBanner({ status: { query, queuedCount } }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const isOnline = useIsOnline();
  const nextAttemptAt = query.data?.nextAttemptAt;

  if (!isOnline) {
    const messageKey = queuedCount > 0 ? 'offlineQueued' : 'offline';
    const message = t(`einvoice.uploads.${messageKey}`, { count: queuedCount });
    return <Banner tone="warning" icon="cloud-offline-outline" message={message} />;
  }
  if (nextAttemptAt && !query.error) {
    const message = t('einvoice.uploads.delayed', { time: formatTime(nextAttemptAt) });
    return <Banner icon="time-outline" message={message} />;
  }
  return <ErrorBanner error={query.error} onRetry={query.refetch} />;
}

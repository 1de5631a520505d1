import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../i18n/useErrorMessage';
import { EmptyState } from './EmptyState';

/** Explains why data could not be loaded: the phone is offline, or the cause of `error`. */
export function ErrorState({ error, offlineMessage, onRetry }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const action = onRetry && { label: t('common.retry'), icon: 'refresh', onPress: () => onRetry() };

  if (error?.kind === 'network') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.offlineTitle')}
        message={offlineMessage ?? t('common.offlineMessage')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../i18n/useErrorMessage';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={onRetry && { label: t('common.retry'), icon: 'refresh', onPress: () => onRetry() }}
    />
  );
}

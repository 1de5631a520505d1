import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../i18n/useErrorMessage';
import { Banner } from './Banner';

/** Shows the cause of a failed action. Renders nothing without an `error`. */
export function ErrorBanner({ error, onRetry }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (!error) {
    return null;
  }
  return (
    <Banner
      tone="error"
      message={getErrorMessage(error)}
      action={onRetry && { label: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}

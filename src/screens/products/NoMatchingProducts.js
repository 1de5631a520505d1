import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';

export function NoMatchingProducts({ action }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('products.noMatchTitle')}
      message={t('products.noMatchMessage')}
      action={action}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';

export function PurchaseStatusBadge({ purchase }) {
  const { t } = useTranslation();
  if (purchase.isReplaced) return <Badge tone="neutral" label={t('purchases.replaced')} />;
  if (purchase.reversedAt) return <Badge tone="error" label={t('purchases.reversed')} />;
  return <Badge tone="success" label={t('purchases.received')} />;
}

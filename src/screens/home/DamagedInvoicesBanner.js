import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useDamagedInvoices } from '../../hooks/useQueue';

export function DamagedInvoicesBanner() {
  const { t } = useTranslation();
  const { damagedCount, acknowledgeDamage } = useDamagedInvoices();

  if (damagedCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="error"
      title={t('queue.damagedTitle', { count: damagedCount })}
      message={t('queue.damagedMessage')}
      action={{ label: t('common.close'), onPress: acknowledgeDamage }}
    />
  );
}

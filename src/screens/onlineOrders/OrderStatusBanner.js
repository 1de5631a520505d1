import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useDescribeCause } from './useDescribeCause';

const TONES_BY_STATUS = {
  ready: 'info',
  needsCorrection: 'warning',
  voided: 'warning',
  skipped: 'neutral',
  invoiced: 'success',
};

export function OrderStatusBanner({ order: { status, cause, invoice } }) {
  const { t } = useTranslation();
  const describeCause = useDescribeCause();

  if (status === 'faulty') {
    return <Banner tone="error" message={describeCause(cause)} />;
  }
  return (
    <Banner
      tone={TONES_BY_STATUS[status]}
      title={cause ? describeCause(cause) : t(`onlineOrders.statuses.${status}`)}
      message={t(`onlineOrders.statusHints.${status}`, { number: invoice?.number })}
    />
  );
}

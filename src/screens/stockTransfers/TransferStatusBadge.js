import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';

const TONES_BY_STATUS = { inTransit: 'warning', received: 'success', cancelled: 'neutral' };

export function TransferStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge tone={TONES_BY_STATUS[status]} label={t(`stockTransfers.statuses.${status}`)} />;
}

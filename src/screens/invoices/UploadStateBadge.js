import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';

const APPEARANCE_BY_STATE = {
  pending: { tone: 'warning', icon: 'time-outline' },
  uploaded: { tone: 'success', icon: 'cloud-done' },
  failed: { tone: 'error', icon: 'alert-circle' },
};

export function UploadStateBadge({ uploadState, showsIcon = false }) {
  const { t } = useTranslation();
  const { tone, icon } = APPEARANCE_BY_STATE[uploadState];

  return (
    <Badge label={t(`invoices.uploadStates.${uploadState}`)} tone={tone} icon={showsIcon && icon} />
  );
}

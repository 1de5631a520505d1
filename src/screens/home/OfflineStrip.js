import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDeviceNumbers } from '../../hooks/useNumbers';
import { useQueueSummary } from '../../hooks/useQueue';

/** While offline, tells how many invoices wait and how many more this phone can issue. */
export function OfflineStrip() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { pendingCount } = useQueueSummary();
  const { heldCount } = useDeviceNumbers();

  if (isOnline) {
    return null;
  }
  return (
    <Row accessible aria-live="polite" gap="sm" wrap style={styles.strip}>
      <Icon name="cloud-offline-outline" color="warning" />
      <Text variant="label" color="warning" style={styles.status}>
        {pendingCount > 0 ? t('home.offlineWithQueue', { count: pendingCount }) : t('home.offline')}
      </Text>
      <Text variant="small" color="warning">
        {t('home.heldNumbers', { count: heldCount })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: {
    paddingVertical: theme.spacing.sm,
    paddingHorizontal: theme.spacing.xl,
    backgroundColor: theme.tones.warning.tint,
  },
  status: { flexGrow: 1 },
}));

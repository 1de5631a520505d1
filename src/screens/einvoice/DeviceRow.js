import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { formatRange } from './rangeDisplay';

export function DeviceRow({ device, onSignOut }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();

  return (
    <>
      <ListRow
        icon="phone-portrait-outline"
        title={device.name}
        subtitle={device.userName}
        trailing={<DeviceBadge device={device} />}
      />
      <Column gap="sm" style={styles.details}>
        {device.blocks.map((block) => (
          <Row key={`${block.period}${formatRange(block)}`} justify="space-between" gap="xs" wrap>
            <Text variant="figureSmall">{formatRange(block)}</Text>
            <Text variant="small" color="textSecondary">
              {t('einvoice.devices.remaining', { remaining: block.remaining })}
            </Text>
          </Row>
        ))}
        {device.blocks.length === 0 && (
          <Text variant="small">{t('einvoice.devices.noNumbers')}</Text>
        )}
        <Text variant="small" color="textSecondary">
          {t('einvoice.devices.lastSync', { time: formatDateTime(device.lastSyncAt) })}
        </Text>
        {!device.isCurrent && !device.revokedAt && (
          <Button
            compact
            variant="destructiveTint"
            icon="log-out-outline"
            title={t('einvoice.devices.signOut')}
            aria-label={t('einvoice.devices.signOutLabel', { name: device.name })}
            onPress={() => onSignOut(device)}
          />
        )}
      </Column>
    </>
  );
}

function DeviceBadge({ device }) {
  const { t } = useTranslation();

  if (device.isCurrent) {
    return <Badge tone="info" label={t('einvoice.devices.current')} />;
  }
  return device.revokedAt ? <Badge label={t('einvoice.devices.signedOut')} /> : null;
}

const styles = StyleSheet.create((theme) => ({
  details: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.lg },
}));

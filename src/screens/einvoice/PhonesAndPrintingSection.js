import { NUMBER_BLOCK_SIZE } from '@palmtill/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useDeviceNumbers, useReserveNumbers } from '../../hooks/useNumbers';
import { useToast } from '../../hooks/useToast';
import { formatNumber } from '../../utils/formatNumber';

export function PhonesAndPrintingSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasQrKey } = useActiveStore();

  return (
    <Section title={t('einvoice.phonesAndPrinting')}>
      <DeviceNumbersCard />
      <ListCard>
        <ListRow
          chevron
          icon="phone-portrait-outline"
          title={t('einvoice.devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
        <ListRow
          chevron
          icon="key-outline"
          title={t('einvoice.qrKey.title')}
          trailing={
            <Badge
              tone={hasQrKey ? 'success' : 'warning'}
              label={t(hasQrKey ? 'einvoice.qrKey.set' : 'einvoice.qrKey.notSet')}
            />
          }
          onPress={() => navigation.navigate('QrKey')}
        />
      </ListCard>
    </Section>
  );
}

function DeviceNumbersCard() {
  const { t } = useTranslation();
  const toast = useToast();
  const { heldCount, unreservedCount } = useDeviceNumbers();
  const { mutate, isPending } = useReserveNumbers();
  const canReserve = unreservedCount > 0;

  return (
    <Card>
      <Column gap="xs">
        <ValueRow
          strong
          label={t('einvoice.deviceNumbers.title')}
          value={formatNumber(heldCount)}
        />
        <Text variant="small" color="textSecondary">
          {t(canReserve ? 'einvoice.deviceNumbers.hint' : 'einvoice.deviceNumbers.noneLeft')}
        </Text>
      </Column>
      <Button
        compact
        variant="secondary"
        icon="download-outline"
        title={t('einvoice.deviceNumbers.reserve', { size: NUMBER_BLOCK_SIZE })}
        disabled={!canReserve}
        loading={isPending}
        onPress={() => mutate(undefined, { onError: toast.showError })}
      />
    </Card>
  );
}

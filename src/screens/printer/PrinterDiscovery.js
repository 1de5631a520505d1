import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { usePairPrinter } from '../../hooks/usePrinterMutations';
import { usePrinterScan } from '../../hooks/usePrinterScan';
import { ScanErrorState } from './ScanErrorState';

export function PrinterDiscovery({ onPaired }) {
  const { t } = useTranslation();
  const { isScanning, devices, error, restartScan } = usePrinterScan();
  const pairing = usePairPrinter({ onPaired });

  if (error) {
    return <ScanErrorState error={error} onRetry={restartScan} />;
  }
  if (!isScanning && devices.length === 0) {
    return (
      <EmptyState
        icon="print-outline"
        title={t('printer.scan.emptyTitle')}
        message={t('printer.scan.emptyMessage')}
        action={{ label: t('printer.scan.again'), icon: 'refresh', onPress: restartScan }}
      />
    );
  }
  return (
    <Section title={t('printer.scan.title')}>
      <Text variant="small" color="textSecondary">
        {t('printer.scan.instructions')}
      </Text>
      <ErrorBanner error={pairing.error} />
      <ListCard>
        {devices.map((device) => (
          <DeviceRow key={device.id} device={device} pairing={pairing} />
        ))}
        {isScanning && (
          <ListRow
            aria-live="polite"
            leading={<Spinner />}
            title={t('printer.scan.searching')}
            color="textSecondary"
          />
        )}
      </ListCard>
      {!isScanning && (
        <Button
          variant="secondary"
          icon="refresh"
          title={t('printer.scan.again')}
          onPress={restartScan}
        />
      )}
    </Section>
  );
}

function DeviceRow({ device, pairing }) {
  const { t } = useTranslation();
  const isConnecting = pairing.isPending && pairing.variables.id === device.id;
  const kind = t(device.isPrinter ? 'printer.scan.receiptPrinter' : 'printer.scan.otherDevice');

  return (
    <ListRow
      icon={device.isPrinter ? 'print-outline' : 'bluetooth-outline'}
      title={device.name}
      subtitle={isConnecting ? t('printer.connectionStates.connecting') : kind}
      trailing={isConnecting && <Spinner />}
      chevron={!isConnecting}
      disabled={pairing.isPending}
      onPress={() => pairing.mutate(device)}
    />
  );
}

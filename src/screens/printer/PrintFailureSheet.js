import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';

/** Offers the ways to print after a run failed or found no paired printer. */
export function PrintFailureSheet({ run: { request, error }, onStartRun, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUnpaired = error.code === 'PRINTER_NOT_PAIRED';

  function openPrinterScreen() {
    onClose();
    navigation.navigate('Printer');
  }

  return (
    <BottomSheet
      visible
      title={t(isUnpaired ? 'printer.failure.unpairedTitle' : 'printer.failure.title')}
      onClose={onClose}
    >
      {!isUnpaired && <ErrorBanner error={error} onRetry={() => onStartRun(request)} />}
      {request.destination === 'bluetooth' && (
        <ListCard>
          <ListRow
            chevron
            icon="bluetooth-outline"
            title={t(isUnpaired ? 'printer.failure.pair' : 'printer.failure.check')}
            subtitle={t(isUnpaired ? 'printer.failure.pairHint' : 'printer.failure.checkHint')}
            onPress={openPrinterScreen}
          />
          <ListRow
            chevron
            icon="print-outline"
            title={t('printer.failure.useSystem')}
            subtitle={t('printer.failure.useSystemHint')}
            onPress={() => onStartRun({ ...request, destination: 'system' })}
          />
        </ListCard>
      )}
    </BottomSheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { usePrinter } from '../../hooks/usePrinter';

/** Offers the ways to print after a run failed or found no paired printer. Pairing one resumes it. */
export function PrintFailureSheet({ run: { request, error }, onStartRun, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pairedPrinter } = usePrinter();
  const [isPairing, setIsPairing] = useState(false);
  const isUnpaired = error.code === 'PRINTER_NOT_PAIRED';

  useEffect(() => {
    if (!isPairing) return undefined;
    return navigation.addListener('focus', () => {
      setIsPairing(false);
      if (pairedPrinter) onStartRun(request);
      else onClose();
    });
  }, [isPairing, navigation, onClose, onStartRun, pairedPrinter, request]);

  function openPrinterScreen() {
    if (isUnpaired) setIsPairing(true);
    else onClose();
    navigation.navigate('Printer');
  }

  return (
    <BottomSheet
      visible={!isPairing}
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

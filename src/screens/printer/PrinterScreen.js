import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useActiveStore, useIsOwner } from '../../hooks/useActiveStore';
import { usePrinter } from '../../hooks/usePrinter';
import { usePrintTestPage } from '../../hooks/usePrinterMutations';
import { ForgetPrinterDialog } from './ForgetPrinterDialog';
import { PairedPrinterCard } from './PairedPrinterCard';
import { PrinterDiscovery } from './PrinterDiscovery';
import { TestPageSection } from './TestPageSection';

export function PrinterScreen({ navigation }) {
  const { t } = useTranslation();
  const { pairedPrinter } = usePrinter();
  const testPage = usePrintTestPage();
  const [isForgetting, setIsForgetting] = useState(false);

  const footer = (
    <Button
      title={t(pairedPrinter ? 'common.done' : 'printer.skip')}
      variant={pairedPrinter ? 'primary' : 'neutral'}
      onPress={() => navigation.goBack()}
    />
  );

  return (
    <Screen title={t('printer.title')} subtitle={t('printer.subtitle')} footer={footer}>
      {pairedPrinter ? (
        <>
          <PairedPrinterCard onForget={() => setIsForgetting(true)} />
          <MissingQrKeyBanner onEnterKey={() => navigation.navigate('QrKey')} />
          <TestPageSection charset={pairedPrinter.charset} testPage={testPage} />
        </>
      ) : (
        <PrinterDiscovery onPaired={() => testPage.mutate()} />
      )}
      <ForgetPrinterDialog visible={isForgetting} onClose={() => setIsForgetting(false)} />
    </Screen>
  );
}

function MissingQrKeyBanner({ onEnterKey }) {
  const { t } = useTranslation();
  const { hasQrKey } = useActiveStore();
  const isOwner = useIsOwner();

  if (hasQrKey) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="qr-code-outline"
      message={t(isOwner ? 'printer.qrKey.ownerReminder' : 'printer.qrKey.cashierMessage')}
      action={isOwner && { label: t('printer.qrKey.enter'), onPress: onEnterKey }}
    />
  );
}

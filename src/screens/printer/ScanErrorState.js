import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useServices } from '../../context/ServicesContext';
import { useErrorMessage } from '../../i18n/useErrorMessage';

export function ScanErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const getErrorMessage = useErrorMessage();

  if (error.code === 'BLUETOOTH_DENIED') {
    return (
      <>
        <EmptyState
          icon="lock-closed-outline"
          tone="warning"
          title={t('printer.scan.deniedTitle')}
          message={t('printer.scan.deniedMessage')}
          action={{
            label: t('printer.scan.openSettings'),
            onPress: () => systemSettings.openAppSettings(),
          }}
        />
        <Button variant="plain" title={t('printer.scan.again')} onPress={onRetry} />
      </>
    );
  }
  const isOff = error.code === 'BLUETOOTH_OFF';
  return (
    <EmptyState
      icon="bluetooth-outline"
      tone="warning"
      title={t(isOff ? 'printer.scan.offTitle' : 'printer.scan.failedTitle')}
      message={isOff ? t('printer.scan.offMessage') : getErrorMessage(error)}
      action={{ label: t('printer.scan.again'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

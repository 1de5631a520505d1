import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useServices } from '../../context/ServicesContext';
import { useErrorMessage } from '../../i18n/useErrorMessage';

export function ScanErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (error.code === 'BLUETOOTH_DENIED') {
    return <PermissionDeniedState onRetry={onRetry} />;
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

function PermissionDeniedState({ onRetry }) {
  const { t } = useTranslation();
  const { appState, systemSettings } = useServices();
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);

  // Android's permission prompt also changes the app state, so retrying on every change would loop.
  useEffect(() => {
    if (!hasOpenedSettings) return undefined;
    return appState.subscribe((isActive) => isActive && onRetry());
  }, [appState, hasOpenedSettings, onRetry]);

  function openSettings() {
    setHasOpenedSettings(true);
    systemSettings.openAppSettings();
  }

  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="warning"
      title={t('printer.scan.deniedTitle')}
      message={t('printer.scan.deniedMessage')}
      action={{ label: t('printer.scan.openSettings'), onPress: openSettings }}
    />
  );
}

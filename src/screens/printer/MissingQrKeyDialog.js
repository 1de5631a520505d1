import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { useIsOwner } from '../../hooks/useActiveStore';

export function MissingQrKeyDialog({ onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();

  function openQrKey() {
    onClose();
    navigation.navigate('QrKey');
  }

  return (
    <Dialog
      visible
      icon="qr-code-outline"
      title={t('printer.qrKey.title')}
      message={t(isOwner ? 'printer.qrKey.ownerMessage' : 'printer.qrKey.cashierMessage')}
      confirmLabel={t('printer.qrKey.enter')}
      onConfirm={isOwner ? openQrKey : undefined}
      onCancel={onClose}
    />
  );
}

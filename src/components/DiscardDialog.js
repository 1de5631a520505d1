import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';

export function DiscardDialog({ visible, onDiscard, onCancel }) {
  const { t } = useTranslation();

  return (
    <Dialog
      visible={visible}
      destructive
      icon="create-outline"
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}

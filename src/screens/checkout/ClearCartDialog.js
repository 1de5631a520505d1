import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { useCartActions } from '../../hooks/useCart';

export function ClearCartDialog({ visible, onClose }) {
  const { t } = useTranslation();
  const { clearCart } = useCartActions();

  function confirmClear() {
    onClose();
    clearCart();
  }

  return (
    <Dialog
      visible={visible}
      destructive
      icon="trash-outline"
      title={t('checkout.clearTitle')}
      message={t('checkout.clearMessage')}
      confirmLabel={t('checkout.clear')}
      onConfirm={confirmClear}
      onCancel={onClose}
    />
  );
}

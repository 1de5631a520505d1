import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { useCartActions, useSuspendedCarts } from '../../hooks/useCart';
import { CartTextField } from './CartTextField';

const MAX_SUSPENDED_CART_COUNT = 20;

export function SuspendCartSheet({ cart, visible, onClose }) {
  const { t } = useTranslation();
  const { suspendCart } = useCartActions();
  const isFull = useSuspendedCarts().length >= MAX_SUSPENDED_CART_COUNT;

  function confirmSuspend() {
    onClose();
    suspendCart();
  }

  return (
    <BottomSheet
      visible={visible}
      title={t('checkout.holdSale')}
      footer={
        <Button title={t('checkout.holdAndContinue')} disabled={isFull} onPress={confirmSuspend} />
      }
      onClose={onClose}
    >
      {isFull && (
        <Banner
          tone="warning"
          message={t('checkout.heldLimit', { limit: MAX_SUSPENDED_CART_COUNT })}
        />
      )}
      <CartTextField
        cart={cart}
        name="note"
        label={t('checkout.note')}
        placeholder={t('checkout.notePlaceholder')}
        hint={t('checkout.holdHint')}
      />
    </BottomSheet>
  );
}

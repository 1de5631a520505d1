import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCart } from '../../hooks/useCart';
import { isCartEmpty } from '../../state/cart';
import { evaluateCartLines } from '../../state/evaluateCart';
import { SummaryBar } from './SummaryBar';

export function CartBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cart = useCart();
  const { subtotal, itemCount, isValid } = evaluateCartLines(cart);
  const openCart = () => navigation.popTo('Checkout');

  // Back from Step 2 leads to Step 1, which also explains an invalid cart.
  function openNextStep() {
    openCart();
    if (isValid) {
      navigation.navigate('CheckoutDetails');
    }
  }

  if (isCartEmpty(cart)) {
    return null;
  }
  return (
    <SummaryBar
      caption={t('checkout.itemCount', { count: itemCount })}
      amount={subtotal}
      actionLabel={t('common.next')}
      onAction={openNextStep}
      onPress={openCart}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useCartActions, useSuspendedCarts } from '../../hooks/useCart';
import { SuspendedCartCard } from './SuspendedCartCard';

export function SuspendedCartsScreen({ navigation }) {
  const { t } = useTranslation();
  const carts = useSuspendedCarts();
  const { resumeCart, removeSuspendedCart } = useCartActions();

  function handleResume(cart) {
    navigation.goBack();
    resumeCart(cart);
  }

  return (
    <Screen title={t('checkout.heldSales')}>
      {carts.map((cart) => (
        <SuspendedCartCard
          key={cart.id}
          cart={cart}
          onResume={() => handleResume(cart)}
          onDelete={() => removeSuspendedCart(cart.id)}
        />
      ))}
      {carts.length === 0 && (
        <EmptyState
          icon="pause-circle-outline"
          title={t('checkout.noHeldSales')}
          message={t('checkout.noHeldSalesMessage')}
          action={{ label: t('checkout.backToCart'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}

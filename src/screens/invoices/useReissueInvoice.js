import { useNavigation } from '@react-navigation/native';
import { useCartActions } from '../../hooks/useCart';

/** Returns a function that copies a voided invoice into the cart and opens checkout. */
export function useReissueInvoice() {
  const navigation = useNavigation();
  const { refillFromInvoice } = useCartActions();

  return function reissueInvoice(invoice) {
    refillFromInvoice(invoice);
    navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Checkout' }] });
  };
}

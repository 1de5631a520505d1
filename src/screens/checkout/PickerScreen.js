import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useIsOwner } from '../../hooks/useActiveStore';
import { useCart } from '../../hooks/useCart';
import { countProductUnits } from '../../state/cart';
import { ProductGrid } from '../products/ProductGrid';
import { CartBar } from './CartBar';
import { useAddProduct } from './useAddProduct';

export function PickerScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('checkout.pickProducts')} scroll={false} overlay={<CartBar />}>
      <CartProductGrid />
    </Screen>
  );
}

function CartProductGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cart = useCart();
  const addProduct = useAddProduct();
  const isOwner = useIsOwner();

  const createProductAction = {
    label: t('scanner.createProduct'),
    onPress: () => navigation.navigate('ProductForm'),
  };

  return (
    <ProductGrid
      quantities={countProductUnits(cart)}
      emptyAction={isOwner ? createProductAction : undefined}
      onPressProduct={addProduct}
      onScan={() => navigation.navigate('CheckoutScanner')}
    />
  );
}

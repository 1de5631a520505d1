import { CartScannerScreen } from './CartScannerScreen';
import { CartScreen } from './CartScreen';
import { ConfirmScreen } from './ConfirmScreen';
import { DetailsScreen } from './DetailsScreen';
import { PickerScreen } from './PickerScreen';
import { SuspendedCartsScreen } from './SuspendedCartsScreen';

export const checkoutRoutes = [
  { name: 'Checkout', component: CartScreen, access: 'member', path: 'checkout' },
  { name: 'CheckoutPicker', component: PickerScreen, access: 'member' },
  { name: 'CheckoutScanner', component: CartScannerScreen, access: 'member' },
  { name: 'CheckoutDetails', component: DetailsScreen, access: 'member' },
  { name: 'CheckoutConfirm', component: ConfirmScreen, access: 'member' },
  { name: 'SuspendedCarts', component: SuspendedCartsScreen, access: 'member' },
];

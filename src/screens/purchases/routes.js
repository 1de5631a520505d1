import { PurchaseDetailScreen } from './PurchaseDetailScreen';
import { PurchaseFormScreen } from './PurchaseFormScreen';
import { PurchasesScreen } from './PurchasesScreen';
import { SuppliersScreen } from './SuppliersScreen';

export const purchasesRoutes = [
  { name: 'Purchases', component: PurchasesScreen, access: 'owner' },
  { name: 'PurchaseForm', component: PurchaseFormScreen, access: 'owner' },
  { name: 'PurchaseDetail', component: PurchaseDetailScreen, access: 'owner' },
  { name: 'Suppliers', component: SuppliersScreen, access: 'owner' },
];

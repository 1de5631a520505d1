import { OnlineOrdersScreen } from './OnlineOrdersScreen';
import { OrderImportScreen } from './OrderImportScreen';
import { OrderItemLinkScreen } from './OrderItemLinkScreen';
import { OrderItemsScreen } from './OrderItemsScreen';

export const onlineOrdersRoutes = [
  { name: 'OnlineOrders', component: OnlineOrdersScreen, access: 'owner', path: 'online-orders' },
  { name: 'OrderImport', component: OrderImportScreen, access: 'owner' },
  { name: 'OrderItems', component: OrderItemsScreen, access: 'owner' },
  { name: 'OrderItemLink', component: OrderItemLinkScreen, access: 'owner' },
];

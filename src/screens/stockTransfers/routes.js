import { StockTransferDetailScreen } from './StockTransferDetailScreen';
import { StockTransferFormScreen } from './StockTransferFormScreen';
import { StockTransferReceiveScreen } from './StockTransferReceiveScreen';
import { StockTransfersScreen } from './StockTransfersScreen';

export const stockTransfersRoutes = [
  { name: 'StockTransfers', component: StockTransfersScreen, access: 'owner' },
  { name: 'StockTransferForm', component: StockTransferFormScreen, access: 'owner' },
  { name: 'StockTransferDetail', component: StockTransferDetailScreen, access: 'owner' },
  { name: 'StockTransferReceive', component: StockTransferReceiveScreen, access: 'owner' },
];

import { StockHistoryScreen } from './StockHistoryScreen';
import { StockPickerScreen } from './StockPickerScreen';
import { StockScannerScreen } from './StockScannerScreen';
import { StockScreen } from './StockScreen';

export const stockRoutes = [
  { name: 'Stock', component: StockScreen, access: 'owner' },
  { name: 'StockHistory', component: StockHistoryScreen, access: 'owner' },
  { name: 'StockPicker', component: StockPickerScreen, access: 'owner' },
  { name: 'StockScanner', component: StockScannerScreen, access: 'owner' },
];

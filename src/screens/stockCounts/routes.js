import { StockCountDetailScreen } from './StockCountDetailScreen';
import { StockCountFormScreen } from './StockCountFormScreen';
import { StockCountReviewScreen } from './StockCountReviewScreen';
import { StockCountsScreen } from './StockCountsScreen';

export const stockCountsRoutes = [
  { name: 'StockCounts', component: StockCountsScreen, access: 'owner' },
  { name: 'StockCountForm', component: StockCountFormScreen, access: 'owner' },
  { name: 'StockCountReview', component: StockCountReviewScreen, access: 'owner' },
  { name: 'StockCountDetail', component: StockCountDetailScreen, access: 'owner' },
];

import { JoinStoreScreen } from './JoinStoreScreen';
import { StoreSetupScreen } from './StoreSetupScreen';

export const storeRoutes = [
  { name: 'StoreSetup', component: StoreSetupScreen, access: 'signedIn' },
  { name: 'JoinStore', component: JoinStoreScreen, access: 'signedIn', path: 'join' },
];

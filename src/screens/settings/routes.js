import { SettingsScreen } from './SettingsScreen';
import { StoreDetailsScreen } from './StoreDetailsScreen';

export const settingsRoutes = [
  { name: 'Settings', component: SettingsScreen, access: 'owner', path: 'settings' },
  { name: 'StoreDetails', component: StoreDetailsScreen, access: 'owner' },
];

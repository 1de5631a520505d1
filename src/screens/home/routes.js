import { HomeScreen } from './HomeScreen';

export const homeRoutes = [{ name: 'Home', component: HomeScreen, access: 'member' }];

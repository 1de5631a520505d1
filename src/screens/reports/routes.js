import { ReportsScreen } from './ReportsScreen';

export const reportRoutes = [
  { name: 'Reports', component: ReportsScreen, access: 'owner', path: 'reports' },
];

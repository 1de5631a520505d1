import { StaffScreen } from './StaffScreen';

export const staffRoutes = [
  { name: 'Staff', component: StaffScreen, access: 'owner', path: 'staff' },
];

import { ShiftDetailScreen } from './ShiftDetailScreen';
import { ShiftScreen } from './ShiftScreen';

export const shiftRoutes = [
  { name: 'Shift', component: ShiftScreen, access: 'member', path: 'shift' },
  { name: 'ShiftDetail', component: ShiftDetailScreen, access: 'member' },
];

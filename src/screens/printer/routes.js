import { PrinterScreen } from './PrinterScreen';

export const printerRoutes = [
  { name: 'Printer', component: PrinterScreen, access: 'member', path: 'printer' },
];

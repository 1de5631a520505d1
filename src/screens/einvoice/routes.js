import { DevicesScreen } from './DevicesScreen';
import { EInvoiceScreen } from './EInvoiceScreen';
import { FailedUploadsScreen } from './FailedUploadsScreen';
import { NumberRangeFormScreen } from './NumberRangeFormScreen';
import { QrKeyScreen } from './QrKeyScreen';
import { RangeImportScreen } from './RangeImportScreen';

export const einvoiceRoutes = [
  { name: 'EInvoice', component: EInvoiceScreen, access: 'owner', path: 'einvoice' },
  { name: 'NumberRangeForm', component: NumberRangeFormScreen, access: 'owner' },
  { name: 'RangeImport', component: RangeImportScreen, access: 'owner' },
  { name: 'FailedUploads', component: FailedUploadsScreen, access: 'owner' },
  { name: 'Devices', component: DevicesScreen, access: 'owner' },
  { name: 'QrKey', component: QrKeyScreen, access: 'owner' },
];

import { AllowanceScreen } from './AllowanceScreen';
import { InvoiceDetailScreen } from './InvoiceDetailScreen';
import { InvoiceLookupScreen } from './InvoiceLookupScreen';
import { VoidInvoiceScreen } from './VoidInvoiceScreen';

export const invoiceRoutes = [
  { name: 'InvoiceLookup', component: InvoiceLookupScreen, access: 'member', path: 'invoices' },
  {
    name: 'InvoiceDetail',
    component: InvoiceDetailScreen,
    access: 'member',
    path: 'invoices/:invoiceId([0-9a-f-]+)',
  },
  {
    name: 'VoidInvoice',
    component: VoidInvoiceScreen,
    access: 'member',
    path: 'invoices/:invoiceId([0-9a-f-]+)/void',
  },
  {
    name: 'Allowance',
    component: AllowanceScreen,
    access: 'owner',
    path: 'invoices/:invoiceId([0-9a-f-]+)/allowance',
  },
];

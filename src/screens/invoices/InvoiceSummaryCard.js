import { toInvoiceSummary } from '@palmtill/domain';
import { Card } from '../../components/Card';
import { InvoiceRow } from './InvoiceRow';

export function InvoiceSummaryCard({ invoice }) {
  return (
    <Card accessible padded={false}>
      <InvoiceRow showsDate invoice={toInvoiceSummary(invoice)} />
    </Card>
  );
}

import { Card } from '../../components/Card';
import { InvoiceRow } from './InvoiceRow';

export function InvoiceSummaryCard({ summary }) {
  return (
    <Card accessible padded={false}>
      <InvoiceRow showsDate invoice={summary} />
    </Card>
  );
}

import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useInvoice } from '../../hooks/useInvoices';

/** Renders `children(invoice, refetch)`, and a loading or error screen until there is an invoice. */
export function InvoiceLoader({ invoiceId, title, children }) {
  const query = useInvoice(invoiceId);

  if (query.data) return children(query.data, query.refetch);
  return (
    <Screen title={title}>
      <QueryState query={query} />
    </Screen>
  );
}

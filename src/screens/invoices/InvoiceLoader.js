import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useInvoice } from '../../hooks/useInvoice';
import { InvoiceSummaryCard } from './InvoiceSummaryCard';

/** Renders `children(invoice, query)`, and a loading or error screen until there is an invoice. */
export function InvoiceLoader({ invoiceId, title, children }) {
  const { t } = useTranslation();
  const query = useInvoice(invoiceId);

  if (query.data) return children(query.data, query);
  if (!query.error) {
    return (
      <Screen title={title}>
        <SkeletonRows />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      {Boolean(query.summary) && <InvoiceSummaryCard summary={query.summary} />}
      <ErrorState
        error={query.error}
        onRetry={query.refetch}
        offlineMessage={t('invoices.offlineWithoutCopy')}
      />
    </Screen>
  );
}

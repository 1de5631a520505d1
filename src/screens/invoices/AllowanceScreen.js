import { getAllowableAmount, toInvoiceSummary } from '@palmtill/domain';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useCreateAllowance } from '../../hooks/useInvoiceMutations';
import { AllowanceForm } from './AllowanceForm';
import { InvoiceLoader } from './InvoiceLoader';
import { InvoiceSummaryCard } from './InvoiceSummaryCard';

export function AllowanceScreen({ route }) {
  const { t } = useTranslation();

  return (
    <InvoiceLoader invoiceId={route.params.invoiceId} title={t('invoices.allowance')}>
      {(invoice) => <Allowance key={invoice.id} invoice={invoice} />}
    </InvoiceLoader>
  );
}

function Allowance({ invoice }) {
  const { t } = useTranslation();
  const mutation = useCreateAllowance(invoice);
  const isVoided = invoice.status === 'voided';
  const isAllowable = !isVoided && getAllowableAmount(invoice) > 0;

  // The form's own allowance can use up the invoice, and the form must stay mounted to finish.
  if (isAllowable || mutation.isPending || mutation.data) {
    return <AllowanceForm invoice={invoice} mutation={mutation} />;
  }
  return (
    <Screen title={t('invoices.allowance')}>
      <InvoiceSummaryCard summary={toInvoiceSummary(invoice)} />
      <EmptyState
        icon="lock-closed-outline"
        tone="warning"
        title={t('allowances.refusalTitle')}
        message={t(isVoided ? 'errors.INVOICE_VOIDED' : 'allowances.fullyRefunded')}
      />
    </Screen>
  );
}

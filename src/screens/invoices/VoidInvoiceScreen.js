import { getAllowableAmount, toInvoiceSummary } from '@palmtill/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useIsOwner } from '../../hooks/useActiveStore';
import { useVoidInvoice } from '../../hooks/useInvoiceMutations';
import { InvoiceLoader } from './InvoiceLoader';
import { InvoiceSummaryCard } from './InvoiceSummaryCard';
import { useVoidErrorCode } from './useVoidErrorCode';
import { VoidInvoiceForm } from './VoidInvoiceForm';

export function VoidInvoiceScreen({ route }) {
  const { t } = useTranslation();

  return (
    <InvoiceLoader invoiceId={route.params.invoiceId} title={t('voids.title')}>
      {(invoice) => <VoidInvoice key={invoice.id} invoice={invoice} />}
    </InvoiceLoader>
  );
}

function VoidInvoice({ invoice }) {
  const mutation = useVoidInvoice(invoice);
  const errorCode = useVoidErrorCode(invoice);

  // The form's own void also changes the invoice, and the form must stay mounted to finish.
  if (errorCode && !mutation.isPending && !mutation.data) {
    return <VoidRefusal invoice={invoice} errorCode={errorCode} />;
  }
  return <VoidInvoiceForm invoice={invoice} mutation={mutation} />;
}

function VoidRefusal({ invoice, errorCode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const canGiveAllowance =
    isOwner && invoice.status === 'issued' && getAllowableAmount(invoice) > 0;

  const allowanceButton = (
    <Button
      title={t('voids.giveAllowance')}
      onPress={() => navigation.replace('Allowance', { invoiceId: invoice.id })}
    />
  );

  return (
    <Screen title={t('voids.title')} footer={canGiveAllowance && allowanceButton}>
      <InvoiceSummaryCard summary={toInvoiceSummary(invoice)} />
      <EmptyState
        icon="lock-closed-outline"
        tone="warning"
        title={t('voids.refusalTitle')}
        message={t(`errors.${errorCode}`)}
      />
    </Screen>
  );
}

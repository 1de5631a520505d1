import { getVoidDeadline } from '@palmtill/domain';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useIsOwner } from '../../hooks/useActiveStore';
import { useFormat } from '../../hooks/useFormat';
import { usePrinting } from '../../hooks/usePrinting';
import { PrintPrompt } from '../printer/PrintPrompt';
import { AllowanceSection } from './AllowanceSection';
import { InvoiceActions } from './InvoiceActions';
import { InvoiceBanners } from './InvoiceBanners';
import { InvoiceFieldsCard } from './InvoiceFieldsCard';
import { InvoiceLoader } from './InvoiceLoader';
import { LoadErrorBanner } from './LoadErrorBanner';
import { ReceiptCard } from './ReceiptCard';
import { useVoidErrorCode } from './useVoidErrorCode';

export function InvoiceDetailScreen({ route }) {
  const { t } = useTranslation();

  return (
    <InvoiceLoader invoiceId={route.params.invoiceId} title={t('invoices.title')}>
      {(invoice, query) => <InvoiceDetail invoice={invoice} query={query} />}
    </InvoiceLoader>
  );
}

function InvoiceDetail({ invoice, query }) {
  const { t } = useTranslation();
  const printing = usePrinting();
  const isOwner = useIsOwner();
  // Only the owner can invoice a voided online order again.
  const hasActions = invoice.status === 'issued' || !invoice.orderNumber || isOwner;
  const shareAction = {
    icon: 'share-outline',
    label: t('invoices.sharePdf'),
    onPress: () => printing.shareInvoices([invoice]),
  };

  return (
    <Screen
      title={t('invoices.title')}
      actions={invoice.status === 'issued' ? [shareAction] : []}
      footer={hasActions && <InvoiceActions invoice={invoice} printing={printing} />}
      onRefresh={query.refetch}
    >
      <LoadErrorBanner query={query} offlineMessage={t('invoices.offlineWithCopy')} />
      <InvoiceBanners invoice={invoice} />
      <ReceiptCard invoice={invoice} />
      {invoice.allowances.length > 0 && <AllowanceSection invoice={invoice} printing={printing} />}
      <InvoiceFieldsCard invoice={invoice} />
      <VoidDeadlineNote invoice={invoice} />
      <PrintPrompt prompt={printing.prompt} />
    </Screen>
  );
}

function VoidDeadlineNote({ invoice }) {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormat();
  const isOwner = useIsOwner();
  const errorCode = useVoidErrorCode(invoice);
  if (errorCode) return null;

  const lastVoidTime = isOwner ? getVoidDeadline(invoice.issuedAt) - 1 : invoice.issuedAt;
  return (
    <Text variant="small" color="textSecondary" align="center">
      {t('invoices.voidDeadline', { day: formatMonthDay(lastVoidTime) })}
    </Text>
  );
}

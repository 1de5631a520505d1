import { hasProof } from '@palmtill/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useIsOwner } from '../../hooks/useActiveStore';
import { usePrintStatus } from '../../hooks/usePrinter';
import { ReissueButton } from './ReissueButton';

function getPrintLabelKey(invoice, printCount) {
  if (!hasProof(invoice)) return 'invoices.printDetails';
  return printCount > 0 ? 'invoices.reprint' : 'invoices.print';
}

export function InvoiceActions({ invoice, printing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { isPrinting, printCount } = usePrintStatus(invoice);
  const params = { invoiceId: invoice.id };

  if (invoice.status === 'voided') return <ReissueButton invoice={invoice} />;
  return (
    <ButtonRow>
      <Button
        variant="destructiveTint"
        title={t('invoices.void')}
        onPress={() => navigation.navigate('VoidInvoice', params)}
      />
      {isOwner && (
        <Button
          variant="secondary"
          title={t('invoices.allowance')}
          onPress={() => navigation.navigate('Allowance', params)}
        />
      )}
      <Button
        title={t(getPrintLabelKey(invoice, printCount))}
        loading={isPrinting || printing.isBusy}
        onPress={() => printing.printInvoices([invoice])}
      />
    </ButtonRow>
  );
}

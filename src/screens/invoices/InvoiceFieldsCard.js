import { hasProof } from '@palmtill/domain';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ValueRow } from '../../components/ValueRow';
import { usePrintStatus } from '../../hooks/usePrinter';
import { formatMoney } from '../../utils/formatNumber';

function formatPrintCount(t, invoice, printCount) {
  if (!hasProof(invoice)) return t('invoices.paperless');
  return printCount === 0
    ? t('invoices.notPrintedYet')
    : t('invoices.printCount', { count: printCount });
}

export function InvoiceFieldsCard({ invoice }) {
  const { t } = useTranslation();
  const { printCount } = usePrintStatus(invoice);
  const { cashReceived, total } = invoice;

  const valuesByField = {
    orderNumber: invoice.orderNumber,
    buyerTaxId: invoice.buyerTaxId ?? t('invoices.none'),
    carrier: invoice.carrier ?? t('invoices.none'),
    donationCode: invoice.donationCode,
    paymentMethod: t(`invoices.paymentMethods.${invoice.paymentMethod}`),
    cashReceived: cashReceived && formatMoney(cashReceived),
    changeDue: cashReceived && formatMoney(cashReceived - total),
    randomCode: invoice.randomCode,
    printCount: formatPrintCount(t, invoice, printCount),
  };
  const fields = Object.keys(valuesByField).filter((field) => valuesByField[field]);

  return (
    <Card gap="xs">
      {fields.map((field) => (
        <ValueRow key={field} label={t(`invoices.fields.${field}`)} value={valuesByField[field]} />
      ))}
    </Card>
  );
}

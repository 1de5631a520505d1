import { calculateChangeDue, hasProof } from '@palmtill/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { HeroAmount } from '../../components/HeroAmount';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { usePrintStatus } from '../../hooks/usePrinter';
import { usePrinting } from '../../hooks/usePrinting';
import { formatMoney } from '../../utils/formatNumber';
import { PrintPrompt } from '../printer/PrintPrompt';

/** Keeps the change due on screen until the next sale starts. */
export function LastSaleCard({ invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changeDue = calculateChangeDue(invoice);
  const hasChange = changeDue !== null;
  const paymentSummary = hasChange
    ? t('checkout.saleTotal', { total: formatMoney(invoice.total) })
    : t(`invoices.paymentMethods.${invoice.paymentMethod}`);

  return (
    <Card gap="none" style={styles.card}>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
      >
        <Row justify="space-between" wrap>
          <Badge tone="success" icon="checkmark-circle" label={t('checkout.issued')} />
          <Text variant="figure" color="textSecondary">
            {invoice.number}
          </Text>
        </Row>
        <HeroAmount
          label={t(hasChange ? 'checkout.changeDue' : 'checkout.total')}
          amount={changeDue ?? invoice.total}
        />
      </Touchable>
      <Divider dashed />
      <PrintRow invoice={invoice} paymentSummary={paymentSummary} />
    </Card>
  );
}

function getPrintTextKeys(invoice, printCount) {
  if (!hasProof(invoice)) {
    return { status: invoice.carrier ? 'inCarrier' : 'donated', action: 'printDetails' };
  }
  return printCount > 0
    ? { status: 'printed', action: 'reprint' }
    : { status: 'notPrinted', action: 'printNow' };
}

function PrintRow({ invoice, paymentSummary }) {
  const { t } = useTranslation();
  const printing = usePrinting();
  const { isPrinting, printCount } = usePrintStatus(invoice);
  const { status, action } = getPrintTextKeys(invoice, printCount);

  return (
    <Row>
      <Text variant="small" color="textSecondary" style={styles.status}>
        {`${paymentSummary} · ${t(`checkout.printStatuses.${isPrinting ? 'printing' : status}`)}`}
      </Text>
      <TextButton
        title={t(`checkout.printActions.${action}`)}
        disabled={isPrinting || printing.isBusy}
        onPress={() => printing.printInvoices([invoice])}
      />
      <PrintPrompt prompt={printing.prompt} />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { paddingBottom: theme.spacing.xs },
  summary: { gap: theme.spacing.sm, paddingBottom: theme.spacing.sm },
  status: { flex: 1 },
}));

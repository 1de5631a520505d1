import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Column } from '../../components/Column';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import { formatMoney } from '../../utils/formatNumber';
import { DocumentAmount } from './DocumentAmount';

/** A row for an invoice summary. `onPress` receives the invoice. */
export function InvoiceRow({ invoice, onPress, showsDate = false }) {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormat();
  const { number, issuedAt, paymentMethod, total, status, uploadState, allowanceTotal } = invoice;
  const subtitle = showsDate
    ? formatDateTime(issuedAt)
    : `${formatTime(issuedAt)} · ${t(`invoices.paymentMethods.${paymentMethod}`)}`;

  const content = (
    <View style={styles.row}>
      <Column flex gap="none">
        <Text variant="figure">{number}</Text>
        <Text variant="small" color="textSecondary">
          {subtitle}
        </Text>
        {allowanceTotal > 0 && (
          <Text variant="small" color="textSecondary">
            {t('invoices.allowanceTotal', { amount: formatMoney(allowanceTotal) })}
          </Text>
        )}
      </Column>
      <DocumentAmount amount={total} status={status} uploadState={uploadState} />
    </View>
  );

  return onPress ? <Touchable onPress={() => onPress(invoice)}>{content}</Touchable> : content;
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
  },
}));

import { addDaysToDay } from '@palmtill/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { formatMoney, formatNumber } from '../../utils/formatNumber';

/** Heads one day's invoices. `sales` is undefined while the day has no issued invoice. */
export function DayHeader({ day, today, sales, isFirst }) {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormat();
  const relativeTitles = {
    [today]: t('common.today'),
    [addDaysToDay(today, -1)]: t('common.yesterday'),
  };
  const detail =
    sales &&
    t('home.dayTotal', {
      count: sales.invoiceCount,
      formattedCount: formatNumber(sales.invoiceCount),
      amount: formatMoney(sales.salesTotal),
    });

  return (
    <View style={styles.header(isFirst)}>
      <Section title={relativeTitles[day] ?? formatMonthDay(day)} detail={detail} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: (isFirst) => ({
    paddingTop: isFirst ? 0 : theme.spacing.md,
    paddingBottom: theme.spacing.sm,
  }),
}));

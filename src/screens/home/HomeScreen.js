import { getPresetRange } from '@palmtill/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useFormat } from '../../hooks/useFormat';
import { useInvoiceList } from '../../hooks/useInvoices';
import { useRefreshWhileFocused } from '../../hooks/useRefreshWhileFocused';
import { useSalesSummary } from '../../hooks/useReports';
import { useToday } from '../../hooks/useToday';
import { HomeList } from './HomeList';
import { OfflineStrip } from './OfflineStrip';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const store = useActiveStore();
  const isFocused = useIsFocused();
  const today = useToday();
  const [preset, setPreset] = useState('week');
  const range = getPresetRange(preset, today);
  const {
    data: summary,
    error: summaryError,
    refetch: refetchSummary,
  } = useSalesSummary(preset, range);
  const invoiceList = useInvoiceList(range);
  const refreshData = () => Promise.all([refetchSummary(), invoiceList.refetch()]);
  const newestInvoiceId = invoiceList.invoices[0]?.id;

  useRefreshWhileFocused(refreshData);
  // The list also polls by itself, and the sums must include the invoices that it gains.
  useEffect(() => {
    refetchSummary({ cancelRefetch: false });
  }, [refetchSummary, newestInvoiceId, today]);

  return (
    <Screen
      leading="menu"
      title={store.name}
      subtitle={formatDay(today)}
      actions={[
        {
          icon: 'search',
          label: t('home.findInvoice'),
          onPress: () => navigation.navigate('InvoiceLookup'),
        },
      ]}
      banner={<OfflineStrip />}
      footer={
        <Button
          icon="cart-outline"
          title={t('menu.Checkout')}
          onPress={() => navigation.navigate('Checkout')}
        />
      }
      scroll={false}
    >
      <HomeList
        isCovered={!isFocused}
        summary={summary}
        summaryError={summaryError}
        invoiceList={invoiceList}
        preset={preset}
        range={range}
        onPresetChange={setPreset}
        onRefresh={refreshData}
      />
    </Screen>
  );
}

import { getPresetRange, getTaipeiDay } from '@palmtill/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/CardSegment';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ErrorState } from '../../components/ErrorState';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Spinner } from '../../components/Spinner';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useFormat } from '../../hooks/useFormat';
import { useInvoiceList } from '../../hooks/useInvoices';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefreshWhileFocused } from '../../hooks/useRefreshWhileFocused';
import { useSalesSummary } from '../../hooks/useReports';
import { useToday } from '../../hooks/useToday';
import { EInvoiceAlerts } from '../einvoice/EInvoiceAlerts';
import { InvoiceRow } from '../invoices/InvoiceRow';
import { RangeControl } from '../reports/RangeControl';
import { SalesCard } from '../reports/SalesCard';
import { DayHeader } from './DayHeader';
import { OfflineStrip } from './OfflineStrip';
import { SetupChecklist } from './SetupChecklist';

const PRESETS = ['today', 'week', 'month'];

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const store = useActiveStore();
  const isOnline = useIsOnline();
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

  function renderInvoice({ item: invoice, index }) {
    const day = getTaipeiDay(invoice.issuedAt);
    const isSameDay = (neighbor) => Boolean(neighbor) && getTaipeiDay(neighbor.issuedAt) === day;
    const isFirst = !isSameDay(invoiceList.invoices[index - 1]);
    const daySales = summary?.days.find((sales) => sales.day === day);

    return (
      <>
        {isFirst && <DayHeader day={day} today={today} sales={daySales} isFirst={index === 0} />}
        <CardSegment isFirst={isFirst} isLast={!isSameDay(invoiceList.invoices[index + 1])}>
          <InvoiceRow
            invoice={invoice}
            onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
          />
        </CardSegment>
      </>
    );
  }

  const header = (
    <>
      <EInvoiceAlerts />
      {isOnline && invoiceList.invoices.length > 0 && (
        <ErrorBanner error={summaryError ?? invoiceList.error} onRetry={refreshData} />
      )}
      {store.role === 'owner' && <SetupChecklist />}
      {summary?.hasInvoices !== false && (
        <RangeControl presets={PRESETS} value={preset} onChange={setPreset} />
      )}
      {!summary && <SkeletonRows count={4} />}
      {summary?.hasInvoices && (
        <SalesCard
          key={preset}
          title={t(summary.isLocalOnly ? 'home.unsentSales' : 'home.sales')}
          sales={summary}
          range={range}
        />
      )}
    </>
  );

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
      <List
        card={false}
        data={invoiceList.invoices}
        keyExtractor={(invoice) => invoice.id}
        renderItem={renderInvoice}
        header={header}
        footer={invoiceList.isFetchingNextPage && <Spinner />}
        empty={
          <EmptyInvoiceList
            invoiceList={invoiceList}
            hasEarlierInvoices={summary?.hasInvoices}
            onRetry={refreshData}
          />
        }
        onRefresh={refreshData}
        onEndReached={invoiceList.fetchNextPage}
      />
    </Screen>
  );
}

function EmptyInvoiceList({ invoiceList, hasEarlierInvoices, onRetry }) {
  const { t } = useTranslation();

  if (invoiceList.error) {
    return <ErrorState error={invoiceList.error} onRetry={onRetry} />;
  }
  if (invoiceList.isPending) {
    return <SkeletonRows />;
  }
  return (
    <EmptyState
      icon="receipt-outline"
      title={t('home.emptyTitle')}
      message={t(hasEarlierInvoices ? 'home.emptyRangeMessage' : 'home.emptyMessage')}
    />
  );
}

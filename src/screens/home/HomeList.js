import { getTaipeiDay } from '@palmtill/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSegment } from '../../components/CardSegment';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ErrorState } from '../../components/ErrorState';
import { List } from '../../components/List';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Spinner } from '../../components/Spinner';
import { useIsOwner } from '../../hooks/useActiveStore';
import { useIsOnline } from '../../hooks/useIsOnline';
import { EInvoiceAlerts } from '../einvoice/EInvoiceAlerts';
import { InvoiceRow } from '../invoices/InvoiceRow';
import { RangeControl } from '../reports/RangeControl';
import { SalesCard } from '../reports/SalesCard';
import { DamagedInvoicesBanner } from './DamagedInvoicesBanner';
import { DayHeader } from './DayHeader';
import { SetupChecklist } from './SetupChecklist';

const PRESETS = ['today', 'week', 'month'];

function HomeListContent({
  summary,
  summaryError,
  invoiceList,
  preset,
  range,
  onPresetChange,
  onRefresh,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const isOnline = useIsOnline();

  function renderInvoice({ item: invoice, index }) {
    const day = getTaipeiDay(invoice.issuedAt);
    const isSameDay = (neighbor) => Boolean(neighbor) && getTaipeiDay(neighbor.issuedAt) === day;
    const isFirst = !isSameDay(invoiceList.invoices[index - 1]);
    const daySales = summary?.days.find((sales) => sales.day === day);

    return (
      <>
        {isFirst && <DayHeader day={day} today={range.to} sales={daySales} isFirst={index === 0} />}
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
      <DamagedInvoicesBanner />
      <EInvoiceAlerts />
      {isOnline && invoiceList.invoices.length > 0 && (
        <ErrorBanner error={summaryError ?? invoiceList.error} onRetry={onRefresh} />
      )}
      {isOwner && <SetupChecklist />}
      {summary?.hasInvoices !== false && (
        <RangeControl presets={PRESETS} value={preset} onChange={onPresetChange} />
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
          onRetry={onRefresh}
        />
      }
      onRefresh={onRefresh}
      onEndReached={invoiceList.fetchNextPage}
    />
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

/** Home stays mounted under checkout. While `isCovered`, a sale does not render its list. */
export const HomeList = memo(HomeListContent, (_, { isCovered }) => isCovered);

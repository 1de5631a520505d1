import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { formatNumber } from '../../utils/formatNumber';
import { HourlySalesSection } from './HourlySalesSection';
import { LowStockSection } from './LowStockSection';
import { RankingSection } from './RankingSection';
import { ReportTotals } from './ReportTotals';
import { SalesCard } from './SalesCard';

export function ReportContent({ report, range }) {
  const { t } = useTranslation();
  const { invoiceCount, voidCount, allowanceCount } = report.totals;

  return (
    <>
      {invoiceCount + voidCount + allowanceCount > 0 ? (
        <SalesSections report={report} range={range} />
      ) : (
        <EmptyState
          icon="stats-chart-outline"
          title={t('reports.emptyTitle')}
          message={t('reports.emptyMessage')}
        />
      )}
      <LowStockSection
        products={report.lowStockProducts}
        totalCount={report.lowStockCount}
        showsStore={report.stores.length > 1}
      />
    </>
  );
}

function SalesSections({ report, range }) {
  const { t } = useTranslation();

  function buildShareEntry(name, salesTotal) {
    const percent = Math.round((100 * salesTotal) / Math.max(report.totals.salesTotal, 1));
    return { name, salesTotal, note: `${percent}%` };
  }

  const productEntries = report.topProducts.map((product) => ({
    ...product,
    note: `× ${formatNumber(product.qty)}`,
  }));
  const paymentEntries = report.paymentMethods.map(({ paymentMethod, salesTotal }) =>
    buildShareEntry(t(`invoices.paymentMethods.${paymentMethod}`), salesTotal),
  );
  const storeEntries = report.stores.map(({ name, salesTotal }) =>
    buildShareEntry(name, salesTotal),
  );

  return (
    <>
      <SalesCard title={t('reports.salesTotal')} sales={report} range={range} />
      <ReportTotals totals={report.totals} />
      <RankingSection
        title={t('reports.topProducts')}
        detail={t('reports.bySales')}
        entries={productEntries}
      />
      {storeEntries.length > 1 && (
        <RankingSection title={t('reports.byStore')} entries={storeEntries} />
      )}
      <RankingSection title={t('reports.byPaymentMethod')} entries={paymentEntries} />
      {/* For a single day, the first chart is already by hour. */}
      {range.from !== range.to && report.hours.length > 0 && (
        <HourlySalesSection hours={report.hours} />
      )}
    </>
  );
}

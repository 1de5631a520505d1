import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { StatCard } from '../../components/StatCard';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { formatMoney, formatNumber } from '../../utils/formatNumber';

export function ReportTotals({ totals }) {
  const { t } = useTranslation();

  return (
    <>
      <Row align="stretch">
        <StatCard label={t('reports.tax')} value={formatMoney(totals.taxTotal)} />
        <StatCard label={t('reports.invoices')} value={formatNumber(totals.invoiceCount)} />
      </Row>
      <Row align="stretch">
        <StatCard label={t('reports.voided')} value={formatMoney(totals.voidTotal)} />
        <StatCard label={t('reports.allowances')} value={formatMoney(totals.allowanceTotal)} />
      </Row>
      <Card gap="xs">
        <ValueRow strong label={t('reports.grossProfit')} value={formatMoney(totals.grossProfit)} />
        <Text variant="small" color="textSecondary">
          {t('reports.grossProfitMethod')}
        </Text>
        {totals.uncostedSalesTotal > 0 && (
          <Text variant="small" color="warning">
            {t('reports.uncostedSales', { amount: formatMoney(totals.uncostedSalesTotal) })}
          </Text>
        )}
      </Card>
    </>
  );
}

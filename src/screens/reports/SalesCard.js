import { calculateChangePercent, sumBy } from '@palmtill/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { HeroAmount } from '../../components/HeroAmount';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { buildSalesBars } from '../../utils/chartBars';
import { formatMoney, formatNumber } from '../../utils/formatNumber';
import { SalesChart } from './SalesChart';

/**
 * The sales of `range` with their chart. Pressing a bar shows that bar's figures instead, and
 * pressing it again restores the total. Give it a `key` that changes with `range`.
 */
export function SalesCard({ title, sales, range }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const bars = buildSalesBars(sales, range, format);
  const figures = bars[selectedIndex] ?? {
    title: format.formatDateRange(range),
    salesTotal: sumBy(bars, (bar) => bar.salesTotal),
    invoiceCount: sumBy(bars, (bar) => bar.invoiceCount),
  };
  const { salesTotal, invoiceCount } = figures;
  const caption = t('reports.countAndAverage', {
    count: invoiceCount,
    formattedCount: formatNumber(invoiceCount),
    average: formatMoney(invoiceCount && Math.round(salesTotal / invoiceCount)),
  });

  return (
    <Card gap="xs">
      <Column gap="none">
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="small" color="textSecondary">{`${title} · ${figures.title}`}</Text>
          {selectedIndex === null && (
            <ChangeBadge percent={calculateChangePercent(salesTotal, sales.previousSalesTotal)} />
          )}
        </Row>
        <HeroAmount amount={salesTotal} caption={caption} />
      </Column>
      <SalesChart
        bars={bars}
        highlightedIndex={selectedIndex ?? bars.findLastIndex((bar) => bar.salesTotal > 0)}
        onSelect={(index) => setSelectedIndex(index === selectedIndex ? null : index)}
      />
    </Card>
  );
}

function ChangeBadge({ percent }) {
  const { t } = useTranslation();

  if (percent === null) {
    return null;
  }
  const direction = percent < 0 ? 'down' : 'up';
  const label = `${formatNumber(Math.abs(percent))}%`;
  return (
    <Badge
      accessible
      aria-label={t(`reports.change.${direction}`, { percent: label })}
      icon={`trending-${direction}`}
      tone={percent < 0 ? 'warning' : 'success'}
      label={label}
    />
  );
}

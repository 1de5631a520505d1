import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { ValueRow } from '../../components/ValueRow';
import { buildHourBars } from '../../utils/chartBars';
import { formatMoney } from '../../utils/formatNumber';
import { SalesChart } from './SalesChart';

export function HourlySalesSection({ hours }) {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const bars = buildHourBars(hours);
  const totals = bars.map((bar) => bar.salesTotal);
  const busiestBar = bars[totals.indexOf(Math.max(...totals))];
  const bar = bars[selectedIndex] ?? busiestBar;

  return (
    <Section
      title={t('reports.byHour')}
      detail={t('reports.busiestHour', { hour: busiestBar.title })}
    >
      <Card gap="xs">
        <ValueRow label={bar.title} value={formatMoney(bar.salesTotal)} />
        <SalesChart bars={bars} highlightedIndex={bars.indexOf(bar)} onSelect={setSelectedIndex} />
      </Card>
    </Section>
  );
}

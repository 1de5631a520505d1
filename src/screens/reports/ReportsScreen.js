import { getPresetRange } from '@palmtill/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { ErrorBanner } from '../../components/ErrorBanner';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useFormat } from '../../hooks/useFormat';
import { useQueueEntries } from '../../hooks/useQueue';
import { useReport } from '../../hooks/useReports';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { CustomRangeCard } from './CustomRangeCard';
import { ExportSheet } from './ExportSheet';
import { RangeControl } from './RangeControl';
import { ReportContent } from './ReportContent';

const PRESETS = ['today', 'week', 'month', 'custom'];

export function ReportsScreen() {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const store = useActiveStore();
  const ownsChain = useSession().stores.filter(({ role }) => role === 'owner').length > 1;
  const today = useToday();
  const unsentCount = useQueueEntries().length;
  const [preset, setPreset] = useState('week');
  const [customRange, setCustomRange] = useState(() => getPresetRange('month', today));
  const [scope, setScope] = useState('store');
  const [isExportVisible, setIsExportVisible] = useState(false);
  const range = preset === 'custom' ? customRange : getPresetRange(preset, today);
  const reportQuery = useReport({ ...range, scope });
  const scopeNames = { store: store.name, all: t('reports.allStores') };

  return (
    <Screen
      leading="menu"
      title={t('menu.Reports')}
      subtitle={`${formatDateRange(range)} · ${scopeNames[scope]}`}
      actions={[
        {
          icon: 'share-outline',
          label: t('reports.export.title'),
          onPress: () => setIsExportVisible(true),
        },
      ]}
      onRefresh={reportQuery.refetch}
    >
      <RangeControl presets={PRESETS} value={preset} onChange={setPreset} />
      {preset === 'custom' && (
        <CustomRangeCard range={range} today={today} onChange={setCustomRange} />
      )}
      {ownsChain && (
        <ChipRow>
          {Object.entries(scopeNames).map(([value, label]) => (
            <Chip
              key={value}
              label={label}
              selected={value === scope}
              onPress={() => setScope(value)}
            />
          ))}
        </ChipRow>
      )}
      {reportQuery.isRefetchError && (
        <ErrorBanner error={reportQuery.error} onRetry={reportQuery.refetch} />
      )}
      {unsentCount > 0 && (
        <Banner tone="warning" message={t('reports.unsentInvoices', { count: unsentCount })} />
      )}
      <QueryState query={reportQuery}>
        {(report) => (
          <ReportContent key={`${range.from}/${range.to}`} report={report} range={range} />
        )}
      </QueryState>
      {isExportVisible && (
        <ExportSheet
          range={range}
          scope={scope}
          scopeName={scopeNames[scope]}
          today={today}
          onClose={() => setIsExportVisible(false)}
        />
      )}
    </Screen>
  );
}

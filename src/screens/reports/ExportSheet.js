import { addPeriods, getDayStart, getPeriod, getPeriodDayRange } from '@palmtill/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListCard } from '../../components/ListCard';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useExportReport } from '../../hooks/useReports';

const PERIOD_OFFSETS = [0, -1, -2];

/** Exports the dates on screen, or one of the latest two-month periods. */
export function ExportSheet({ range, scope, scopeName, today, onClose }) {
  const { t } = useTranslation();
  const { formatDateRange, formatPeriod } = useFormat();
  const exportReport = useExportReport({ onDownloaded: onClose });
  const [selectedIndex, setSelectedIndex] = useState(0);
  const periods = PERIOD_OFFSETS.map((offset) => addPeriods(getPeriod(getDayStart(today)), offset));
  const options = [
    { title: formatDateRange(range), subtitle: t('reports.export.shownDates'), range },
    ...periods.map((period) => ({
      title: formatPeriod(period),
      subtitle: t('reports.export.period'),
      range: getPeriodDayRange(period),
    })),
  ];

  function shareWorkbook() {
    exportReport.mutate({ ...options[selectedIndex].range, scope });
  }

  const footer = (
    <>
      <ErrorBanner error={exportReport.error} />
      <Button
        icon="share-outline"
        title={t('reports.export.share')}
        loading={exportReport.isPending}
        onPress={shareWorkbook}
      />
    </>
  );

  return (
    <BottomSheet visible title={t('reports.export.title')} footer={footer} onClose={onClose}>
      <Text variant="small" color="textSecondary">
        {t('reports.export.description', { scopeName })}
      </Text>
      <ListCard>
        {options.map(({ title, subtitle }, index) => (
          <ChoiceRow
            key={index}
            title={title}
            subtitle={subtitle}
            selected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}

import { getUnusedNumberReportDay, sumBy } from '@palmtill/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { useFormat } from '../../hooks/useFormat';
import { useUnusedNumberReports } from '../../hooks/useUploads';
import { formatNumber } from '../../utils/formatNumber';
import { RangeCard } from './RangeCard';

const PERIOD_PAGE_SIZE = 6;
const TONE_BY_STATE = {
  scheduled: 'info',
  pending: 'info',
  uploaded: 'success',
  failed: 'error',
  settled: 'neutral',
};

/** The last ended period with the state of its unused-number report, and earlier ones on request. */
export function EndedPeriods({ groups, currentPeriod }) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormat();
  const { data: reports } = useUnusedNumberReports();
  const [visibleCount, setVisibleCount] = useState(1);

  return (
    <>
      {groups.slice(0, visibleCount).map(({ period, ranges }) => (
        <Section key={period} title={formatPeriod(period)} detail={t('einvoice.periods.ended')}>
          {Boolean(reports) && <ReportBanner period={period} ranges={ranges} reports={reports} />}
          {ranges.map((range) => (
            <RangeCard key={range.id} range={range} currentPeriod={currentPeriod} />
          ))}
        </Section>
      ))}
      {groups.length > visibleCount && (
        <TextButton
          title={t('einvoice.periods.showEarlier')}
          onPress={() => setVisibleCount(visibleCount + PERIOD_PAGE_SIZE)}
        />
      )}
    </>
  );
}

function getReportState(report) {
  if (!report) return 'scheduled';
  return report.isSettled ? 'settled' : report.uploadState;
}

function ReportBanner({ period, ranges, reports }) {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormat();
  const navigation = useNavigation();
  const unusedCount = sumBy(ranges, (range) => range.remaining);
  const state = getReportState(reports.find((report) => report.period === period));
  const causeAction = {
    label: t('einvoice.alerts.view'),
    onPress: () => navigation.navigate('FailedUploads'),
  };

  // A report can also fail because late invoices have used all of its numbers.
  if (unusedCount === 0 && state !== 'failed') {
    return null;
  }
  return (
    <Banner
      tone={TONE_BY_STATE[state]}
      message={t(`einvoice.unusedNumbers.${state}`, {
        count: unusedCount,
        countText: formatNumber(unusedCount),
        day: formatMonthDay(getUnusedNumberReportDay(period)),
      })}
      action={state === 'failed' && causeAction}
    />
  );
}

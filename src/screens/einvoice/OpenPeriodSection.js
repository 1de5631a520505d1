import {
  LOW_NUMBER_THRESHOLD,
  addPeriods,
  getPeriodStart,
  needsNextPeriodNumbers,
  sumBy,
} from '@palmtill/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Section } from '../../components/Section';
import { useClockValue } from '../../hooks/useClockValue';
import { useFormat } from '../../hooks/useFormat';
import { RangeCard } from './RangeCard';

/** The ranges of the current period or a later one. */
export function OpenPeriodSection({ period, ranges, currentPeriod }) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormat();
  const isCurrent = period === currentPeriod;
  const detailByPeriod = {
    [currentPeriod]: t('einvoice.periods.current'),
    [addPeriods(currentPeriod, 1)]: t('einvoice.periods.next'),
  };

  return (
    <Section title={formatPeriod(period)} detail={detailByPeriod[period]}>
      {isCurrent && <ShortageBanner ranges={ranges} />}
      {!isCurrent && ranges.length === 0 && <NextPeriodBanner period={period} />}
      {ranges.map((range) => (
        <RangeCard key={range.id} range={range} currentPeriod={currentPeriod} />
      ))}
    </Section>
  );
}

function NextPeriodBanner({ period }) {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormat();
  const navigation = useNavigation();
  const isUrgent = useClockValue((now) => needsNextPeriodNumbers([], now));

  return (
    <Banner
      tone={isUrgent ? 'warning' : 'info'}
      icon="calendar-outline"
      title={t('einvoice.periods.noNumbers')}
      message={t('einvoice.periods.addBefore', { day: formatMonthDay(getPeriodStart(period)) })}
      action={{
        label: t('common.add'),
        onPress: () => navigation.navigate('NumberRangeForm', { period }),
      }}
    />
  );
}

function ShortageBanner({ ranges }) {
  const { t } = useTranslation();
  const remainingCount = sumBy(ranges, (range) => range.remaining);

  if (ranges.length === 0) {
    return (
      <Banner
        title={t('einvoice.periods.firstTitle')}
        message={t('einvoice.periods.firstMessage')}
      />
    );
  }
  if (remainingCount === 0) {
    return <Banner tone="error" message={t('einvoice.periods.usedUp')} />;
  }
  if (remainingCount <= LOW_NUMBER_THRESHOLD) {
    return <Banner tone="warning" message={t('einvoice.periods.low', { count: remainingCount })} />;
  }
  return null;
}

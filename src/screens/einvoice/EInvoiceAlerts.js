import {
  addPeriods,
  getPeriod,
  getUploadAlertLevel,
  needsNextPeriodNumbers,
} from '@palmtill/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useIsOwner } from '../../hooks/useActiveStore';
import { useClockValue } from '../../hooks/useClockValue';
import { useFormat } from '../../hooks/useFormat';
import { useNumberRanges } from '../../hooks/useNumberRanges';
import { useUploadStatus } from '../../hooks/useUploads';

const TONE_BY_LEVEL = { late: 'warning', overdue: 'error' };

/** Home's banners for late uploads and for a next period without numbers. */
export function EInvoiceAlerts() {
  const isOwner = useIsOwner();

  return (
    <>
      <UploadAlert isOwner={isOwner} />
      {isOwner && <NextPeriodReminder />}
    </>
  );
}

function UploadAlert({ isOwner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { oldestUnsentAt } = useUploadStatus();
  const level = useClockValue((now) => getUploadAlertLevel(oldestUnsentAt, now));
  const action = {
    label: t('einvoice.alerts.view'),
    onPress: () => navigation.navigate('EInvoice'),
  };

  if (!level) {
    return null;
  }
  return (
    <Banner
      tone={TONE_BY_LEVEL[level]}
      title={t(`einvoice.alerts.${level}Title`)}
      message={t(isOwner ? `einvoice.alerts.${level}Message` : 'einvoice.alerts.cashierMessage')}
      action={isOwner && action}
    />
  );
}

function NextPeriodReminder() {
  const { t } = useTranslation();
  const { formatPeriod } = useFormat();
  const navigation = useNavigation();
  const { data: ranges } = useNumberRanges();
  const period = useClockValue((now) =>
    ranges && needsNextPeriodNumbers(ranges, now) ? addPeriods(getPeriod(now), 1) : null,
  );

  if (!period) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="calendar-outline"
      title={t('einvoice.alerts.nextPeriodTitle', { period: formatPeriod(period) })}
      message={t('einvoice.alerts.nextPeriodMessage')}
      action={{
        label: t('common.add'),
        onPress: () => navigation.navigate('NumberRangeForm', { period }),
      }}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useIsOwner } from '../../hooks/useActiveStore';
import { useFormat } from '../../hooks/useFormat';
import { useQueueActions } from '../../hooks/useQueue';
import { useErrorMessage } from '../../i18n/useErrorMessage';

export function InvoiceBanners({ invoice }) {
  const { voidRecord, allowances, syncError } = invoice;
  const hasFailed = [invoice, ...allowances].some(({ uploadState }) => uploadState === 'failed');

  return (
    <>
      {Boolean(voidRecord) && <VoidRecordBanner voidRecord={voidRecord} />}
      {hasFailed && (syncError ? <SyncFailureBanner error={syncError} /> : <UploadFailureBanner />)}
    </>
  );
}

export function VoidRecordBanner({ voidRecord }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();

  return (
    <Banner
      tone="neutral"
      icon="ban-outline"
      title={t('invoices.voidedAt', { time: formatDateTime(voidRecord.at) })}
      message={voidRecord.reason}
    />
  );
}

function SyncFailureBanner({ error }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { retryQueue } = useQueueActions();

  return (
    <Banner
      tone="error"
      title={t('invoices.syncFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: () => retryQueue() }}
    />
  );
}

function UploadFailureBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const action = {
    label: t('invoices.seeCause'),
    onPress: () => navigation.navigate('FailedUploads'),
  };

  return (
    <Banner
      tone="error"
      title={t('invoices.uploadFailed')}
      message={!isOwner && t('invoices.tellOwner')}
      action={isOwner && action}
    />
  );
}

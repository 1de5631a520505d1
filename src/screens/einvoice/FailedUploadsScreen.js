import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { List } from '../../components/List';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Spinner } from '../../components/Spinner';
import { useToast } from '../../hooks/useToast';
import { useFailedUploads, useUpdateSettlement, useUploadStatus } from '../../hooks/useUploads';
import { formatNumber } from '../../utils/formatNumber';
import { CorrectionSheet } from './CorrectionSheet';
import { FailedUploadRow } from './FailedUploadRow';
import { RetryUploadsButton } from './RetryUploadsButton';
import { SettlementDialog } from './SettlementDialog';

export function FailedUploadsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const toast = useToast();
  const status = useUploadStatus();
  const [isSettledSelected, setIsSettledSelected] = useState(Boolean(route.params?.isSettled));
  const isSettled = isSettledSelected && status.settledCount > 0;
  const { query, uploads } = useFailedUploads({ isSettled });
  const settlement = useUpdateSettlement();
  const [uploadToCorrect, setUploadToCorrect] = useState(null);
  const [uploadToSettle, setUploadToSettle] = useState(null);
  const openInvoice = (invoiceId) => navigation.navigate('InvoiceDetail', { invoiceId });

  function reopenUpload({ id }) {
    settlement.mutate({ uploadIds: [id], isSettled: false }, { onError: toast.showError });
  }

  const hasStaleRows = uploads.length > 0 && query.isError;
  const header = (
    <>
      {status.settledCount > 0 && (
        <SettlementFilter status={status} value={isSettled} onChange={setIsSettledSelected} />
      )}
      {hasStaleRows && <ErrorBanner error={query.error} onRetry={query.refetch} />}
    </>
  );

  return (
    <Screen
      title={t('einvoice.failed.title')}
      scroll={false}
      footer={!isSettled && uploads.length > 0 && <RetryUploadsButton />}
    >
      <List
        data={uploads}
        keyExtractor={(upload) => String(upload.id)}
        renderItem={({ item }) => (
          <FailedUploadRow
            upload={item}
            onOpenInvoice={openInvoice}
            onCorrect={setUploadToCorrect}
            onSettle={setUploadToSettle}
            onReopen={reopenUpload}
          />
        )}
        header={(status.settledCount > 0 || hasStaleRows) && header}
        footer={query.isFetchingNextPage && <Spinner />}
        empty={<QueryState query={query}>{() => <NoFailedUploads status={status} />}</QueryState>}
        onRefresh={query.refetch}
        onEndReached={query.loadMore}
      />
      {uploadToCorrect !== null && (
        <CorrectionSheet
          upload={uploadToCorrect}
          onClose={() => setUploadToCorrect(null)}
          onProofRequired={openInvoice}
        />
      )}
      {uploadToSettle !== null && (
        <SettlementDialog
          upload={uploadToSettle}
          listedUploads={uploads}
          onClose={() => setUploadToSettle(null)}
        />
      )}
    </Screen>
  );
}

function SettlementFilter({ status: { failedCount, settledCount }, ...controlProps }) {
  const { t } = useTranslation();
  const options = [
    { value: false, label: `${t('einvoice.failed.open')} ${formatNumber(failedCount)}` },
    { value: true, label: `${t('einvoice.failed.settled')} ${formatNumber(settledCount)}` },
  ];

  return (
    <SegmentedControl label={t('einvoice.failed.title')} options={options} {...controlProps} />
  );
}

function NoFailedUploads({ status: { pendingCount } }) {
  const { t } = useTranslation();
  const messageKey = pendingCount > 0 ? 'stillPending' : 'nothingToDo';

  return (
    <EmptyState
      icon="cloud-done-outline"
      tone="success"
      title={t('einvoice.failed.emptyTitle')}
      message={t(`einvoice.failed.${messageKey}`, { count: pendingCount })}
    />
  );
}

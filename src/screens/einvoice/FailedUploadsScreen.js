import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { List } from '../../components/List';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { useQueueEntries } from '../../hooks/useQueue';
import { useFailedUploads, useUploadStatus } from '../../hooks/useUploads';
import { CorrectionSheet } from './CorrectionSheet';
import { FailedUploadRow } from './FailedUploadRow';
import { RetryUploadsButton } from './RetryUploadsButton';

/** Presents a queue entry that our server refused like an upload that the platform refused. */
function toFailedUpload({ invoice, error }) {
  return {
    id: invoice.id,
    invoiceId: invoice.id,
    messageType: 'F0401',
    number: invoice.number,
    documentAt: invoice.issuedAt,
    amount: invoice.total,
    syncError: error,
  };
}

export function FailedUploadsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useFailedUploads();
  const refusedEntries = useQueueEntries().filter((entry) => entry.status === 'failed');
  const uploads = [...refusedEntries.map(toFailedUpload), ...(query.data ?? [])];
  const [correctedUpload, setCorrectedUpload] = useState(null);
  const openInvoice = (invoiceId) => navigation.navigate('InvoiceDetail', { invoiceId });

  return (
    <Screen
      title={t('einvoice.failed.title')}
      scroll={false}
      footer={uploads.length > 0 && <RetryUploadsButton />}
    >
      <List
        data={uploads}
        keyExtractor={(upload) => String(upload.id)}
        renderItem={({ item }) => (
          <FailedUploadRow
            upload={item}
            onOpenInvoice={openInvoice}
            onCorrect={setCorrectedUpload}
          />
        )}
        header={uploads.length > 0 && query.isError && <ErrorBanner error={query.error} />}
        footer={query.isFetchingNextPage && <Spinner />}
        empty={<QueryState query={query}>{() => <NoFailedUploads />}</QueryState>}
        onRefresh={query.refetch}
        onEndReached={query.loadMore}
      />
      {correctedUpload !== null && (
        <CorrectionSheet
          upload={correctedUpload}
          onClose={() => setCorrectedUpload(null)}
          onProofRequired={openInvoice}
        />
      )}
    </Screen>
  );
}

function NoFailedUploads() {
  const { t } = useTranslation();
  const { pendingCount } = useUploadStatus();
  const messageKey = pendingCount > 0 ? 'stillPending' : 'allAccepted';

  return (
    <EmptyState
      icon="cloud-done-outline"
      tone="success"
      title={t('einvoice.failed.emptyTitle')}
      message={t(`einvoice.failed.${messageKey}`, { count: pendingCount })}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useToast } from '../../hooks/useToast';
import { useRetryUploads, useUploadStatus } from '../../hooks/useUploads';

export function RetryUploadsButton(buttonProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { pendingCount, failedCount } = useUploadStatus();
  const { mutate, isPending } = useRetryUploads();

  function retryUploads() {
    mutate(undefined, {
      onSuccess: (summary) => {
        const hasUnsentDocument = pendingCount + failedCount + summary.pendingCount > 0;
        toast.showInfo(t(`einvoice.uploads.${hasUnsentDocument ? 'retrying' : 'nothingToRetry'}`));
      },
      onError: toast.showError,
    });
  }

  return (
    <Button
      icon="refresh"
      title={t('einvoice.uploads.retry')}
      loading={isPending}
      onPress={retryUploads}
      {...buttonProps}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Dialog } from '../../components/Dialog';
import { useUpdateSettlement } from '../../hooks/useUploads';

/** Settles `upload` and, on request, those of `listedUploads` that failed with the same cause. */
export function SettlementDialog({ upload, listedUploads, onClose }) {
  const { t } = useTranslation();
  const mutation = useUpdateSettlement();
  const [includesSameCause, setIncludesSameCause] = useState(false);
  // Fixed when the dialog opens, so that a failure that arrives meanwhile is not settled unseen.
  const [sameCauseIds] = useState(() =>
    listedUploads.filter(({ cause }) => cause === upload.cause).map(({ id }) => id),
  );

  function settleUploads() {
    const uploadIds = includesSameCause ? sameCauseIds : [upload.id];
    mutation.mutate({ uploadIds, isSettled: true }, { onSuccess: onClose });
  }

  return (
    <Dialog
      visible
      tone="warning"
      icon="checkmark-done-outline"
      title={t('einvoice.settlement.title')}
      message={t('einvoice.settlement.message', {
        document: t(`einvoice.failed.documents.${upload.messageType}`, { number: upload.number }),
      })}
      loading={mutation.isPending}
      error={mutation.error}
      onConfirm={settleUploads}
      onCancel={onClose}
    >
      {sameCauseIds.length > 1 && (
        <Card padded={false}>
          <ChoiceRow
            role="checkbox"
            title={t('einvoice.settlement.includeOthers', { count: sameCauseIds.length - 1 })}
            selected={includesSameCause}
            onPress={() => setIncludesSameCause(!includesSameCause)}
          />
        </Card>
      )}
    </Dialog>
  );
}

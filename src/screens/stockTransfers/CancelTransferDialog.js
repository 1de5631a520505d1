import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useCancelTransfer } from '../../hooks/useStockTransfers';
import { PostingDialog } from '../stock/PostingDialog';

/** The answer decides whether a count made since the sending already includes the goods. */
export function CancelTransferDialog({ transfer, onClose }) {
  const { t } = useTranslation();
  const cancelTransfer = useCancelTransfer(transfer.id);
  const [isReturned, setIsReturned] = useState(false);

  return (
    <PostingDialog
      visible
      destructive
      icon="arrow-undo-outline"
      title={t('stockTransfers.cancelTitle', { number: transfer.number })}
      message={t('stockTransfers.cancelMessage', { store: transfer.sourceStoreName })}
      confirmLabel={t('stockTransfers.cancel')}
      cancelLabel={t('stockTransfers.keep')}
      mutation={cancelTransfer}
      variables={{ isReturned }}
      successText={t('stockTransfers.cancelled')}
      onClose={onClose}
    >
      <SegmentedControl
        options={[
          { value: false, label: t('stockTransfers.neverLeft') },
          { value: true, label: t('stockTransfers.returned') },
        ]}
        value={isReturned}
        onChange={setIsReturned}
      />
    </PostingDialog>
  );
}

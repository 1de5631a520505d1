import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useDeleteNumberRange } from '../../hooks/useNumberRanges';
import { formatRange } from './rangeDisplay';

export function DeleteRangeButton({ range, onDeleted }) {
  const { t } = useTranslation();
  const mutation = useDeleteNumberRange();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog() {
    setIsConfirming(false);
    mutation.reset();
  }

  return (
    <>
      <Button
        variant="destructiveTint"
        icon="trash-outline"
        title={t('einvoice.rangeForm.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        visible={isConfirming && !mutation.isSuccess}
        destructive
        icon="trash-outline"
        title={t('einvoice.rangeForm.deleteTitle')}
        message={t('einvoice.rangeForm.deleteMessage', { range: formatRange(range) })}
        confirmLabel={t('common.delete')}
        loading={mutation.isPending}
        error={mutation.error}
        onConfirm={() => mutation.mutate(range.id, { onSuccess: onDeleted })}
        onCancel={closeDialog}
      />
    </>
  );
}

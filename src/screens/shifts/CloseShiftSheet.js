import { zodResolver } from '@hookform/resolvers/zod';
import { shiftClosingSchema } from '@palmtill/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useCloseShift, useUnsentShiftEntries } from '../../hooks/useShifts';
import { CashField } from './CashField';

export function CloseShiftSheet({ shiftId, onShiftClosed, onClose }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useCloseShift(shiftId);
  const pendingCount = useUnsentShiftEntries(shiftId, 'pending').length;
  const failedCount = useUnsentShiftEntries(shiftId, 'failed').length;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(shiftClosingSchema),
    defaultValues: { countedCash: '' },
  });

  function finishClosing(shift) {
    onClose();
    onShiftClosed?.(shift);
  }

  const submitForm = handleSubmit((closing) => mutate(closing, { onSuccess: finishClosing }));

  return (
    <BottomSheet
      visible
      isDirty={formState.isDirty}
      title={t('shifts.closeShift')}
      footer={<Button title={t('shifts.confirmClose')} loading={isPending} onPress={submitForm} />}
      onClose={onClose}
    >
      <CashField
        control={control}
        name="countedCash"
        label={t('shifts.countedCash')}
        hint={t('shifts.countedCashHint')}
      />
      {pendingCount > 0 && (
        <Banner message={t('shifts.pendingInvoices', { count: pendingCount })} />
      )}
      {failedCount > 0 && (
        <Banner tone="warning" message={t('shifts.failedInvoices', { count: failedCount })} />
      )}
      <ErrorBanner error={error} />
    </BottomSheet>
  );
}

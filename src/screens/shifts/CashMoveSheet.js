import { zodResolver } from '@hookform/resolvers/zod';
import { cashMoveSchema, MAX_CASH_MOVE_REASON_LENGTH } from '@palmtill/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormTextField';
import { useAddCashMove } from '../../hooks/useShifts';
import { CashField } from './CashField';

const COMMON_REASON_KEYS = {
  in: ['change', 'ownerTopUp'],
  out: ['supplier', 'supplies', 'deposit'],
};

export function CashMoveSheet({ shiftId, direction, onClose }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useAddCashMove(shiftId);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(cashMoveSchema),
    defaultValues: { direction, amount: '', reason: '' },
  });
  const enteredReason = useWatch({ control, name: 'reason' });
  const submitForm = handleSubmit((move) => mutate(move, { onSuccess: onClose }));
  const commonReasons = COMMON_REASON_KEYS[direction].map((key) => t(`shifts.reasons.${key}`));

  return (
    <BottomSheet
      visible
      isDirty={formState.isDirty}
      title={t(`shifts.directions.${direction}`)}
      footer={<Button title={t('common.save')} loading={isPending} onPress={submitForm} />}
      onClose={onClose}
    >
      <CashField control={control} name="amount" label={t('shifts.amount')} />
      <FormTextField
        control={control}
        name="reason"
        label={t('shifts.reason')}
        maxLength={MAX_CASH_MOVE_REASON_LENGTH}
      />
      <ChipRow mode="fill">
        {commonReasons.map((reason) => (
          <Chip
            key={reason}
            compact
            label={reason}
            selected={reason === enteredReason}
            onPress={() => setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </ChipRow>
      <ErrorBanner error={error} />
    </BottomSheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { shiftOpeningSchema } from '@palmtill/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useOpenShift } from '../../hooks/useShifts';
import { CashField } from './CashField';

export function OpenShiftSheet({ onClose }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useOpenShift();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(shiftOpeningSchema),
    defaultValues: { openingFloat: '' },
  });
  const submitForm = handleSubmit((opening) => mutate(opening, { onSuccess: onClose }));

  return (
    <BottomSheet
      visible
      title={t('shifts.openShift')}
      footer={<Button title={t('shifts.confirmOpen')} loading={isPending} onPress={submitForm} />}
      onClose={onClose}
    >
      <CashField
        control={control}
        name="openingFloat"
        label={t('shifts.openingFloat')}
        hint={t('shifts.openingFloatHint')}
      />
      <ErrorBanner error={error} />
    </BottomSheet>
  );
}

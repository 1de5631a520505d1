import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_LOW_STOCK_THRESHOLD, storeSchema } from '@palmtill/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormTextField';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useUpdateStore } from '../../hooks/useStores';

const thresholdSchema = storeSchema.pick({ lowStockThreshold: true });

export function LowStockSheet({ onClose }) {
  const { t } = useTranslation();
  const store = useActiveStore();
  const updateStore = useUpdateStore();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(thresholdSchema),
    defaultValues: { lowStockThreshold: String(store.lowStockThreshold) },
  });
  const saveThreshold = handleSubmit((changes) =>
    updateStore.mutate(changes, { onSuccess: onClose }),
  );

  return (
    <BottomSheet
      visible
      title={t('settings.lowStockThreshold')}
      onClose={onClose}
      footer={
        <Button title={t('common.save')} loading={updateStore.isPending} onPress={saveThreshold} />
      }
    >
      <FormTextField
        control={control}
        name="lowStockThreshold"
        label={t('settings.lowStockLabel')}
        hint={t('settings.lowStockHint')}
        keyboardType="number-pad"
        maxLength={String(MAX_LOW_STOCK_THRESHOLD).length}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={saveThreshold}
      />
      <ErrorBanner error={updateStore.error} />
    </BottomSheet>
  );
}

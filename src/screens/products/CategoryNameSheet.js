import { zodResolver } from '@hookform/resolvers/zod';
import { categoryInputSchema } from '@palmtill/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormTextField';
import { useServices } from '../../context/ServicesContext';
import { useSaveCategory } from '../../hooks/useCategoryMutations';

/** Renames `category`, or adds a category without it. `onSaved` receives the saved category. */
export function CategoryNameSheet({ category, onSaved, onClose }) {
  const { t } = useTranslation();
  const [newId] = useState(useServices().random.createId);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(categoryInputSchema),
    defaultValues: { name: category?.name ?? '' },
  });
  const saveCategory = useSaveCategory({
    onSuccess: (savedCategory) => {
      onSaved?.(savedCategory);
      onClose();
    },
    onError: (error) => {
      if (error.details?.field) setError('name', { message: error.code });
    },
  });
  const submitName = handleSubmit(({ name }) =>
    saveCategory.mutate({ id: category?.id ?? newId, isNew: !category, name }),
  );

  return (
    <BottomSheet
      visible
      title={t(category ? 'categories.rename' : 'categories.newCategory')}
      footer={
        <Button title={t('common.save')} loading={saveCategory.isPending} onPress={submitName} />
      }
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label={t('categories.name')}
        placeholder={t('categories.namePlaceholder')}
        onSubmitEditing={submitName}
      />
      {!saveCategory.error?.details?.field && <ErrorBanner error={saveCategory.error} />}
    </BottomSheet>
  );
}

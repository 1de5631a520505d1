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
import { setServerError } from './setServerError';

/** Renames `category`, or adds a category without it. `onSaved` receives the saved category. */
export function CategoryNameSheet({ category, onSaved, onClose }) {
  const { t } = useTranslation();
  const [newId] = useState(useServices().random.createId);
  const form = useForm({
    resolver: zodResolver(categoryInputSchema),
    defaultValues: { name: category?.name ?? '' },
  });
  const saveCategory = useSaveCategory({
    onSuccess: (savedCategory) => {
      onSaved?.(savedCategory);
      onClose();
    },
    onError: (error) => setServerError(form, error),
  });
  const submitName = form.handleSubmit(({ name }) =>
    saveCategory.mutate({ id: category?.id ?? newId, isNew: !category, name }),
  );

  return (
    <BottomSheet
      visible
      title={t(category ? 'categories.rename' : 'categories.newCategory')}
      isDirty={form.formState.isDirty}
      footer={
        <Button title={t('common.save')} loading={saveCategory.isPending} onPress={submitName} />
      }
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label={t('categories.name')}
        placeholder={t('categories.namePlaceholder')}
        onSubmitEditing={submitName}
      />
      <ErrorBanner error={form.formState.errors.root?.cause} />
    </BottomSheet>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceList, toChoiceOption } from '../../components/ChoiceList';
import { Dialog } from '../../components/Dialog';
import { useCategories } from '../../hooks/useCatalog';
import { useDeleteCategory } from '../../hooks/useCategoryMutations';
import { useToast } from '../../hooks/useToast';

export function DeleteCategoryDialog({ category: { id, name, productCount }, onDeleted, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const otherCategories = useCategories().filter((category) => category.id !== id);
  const [targetCategoryId, setTargetCategoryId] = useState();
  const deleteCategory = useDeleteCategory({
    onSuccess: () => {
      toast.showSuccess(t('products.deleted', { name }));
      onClose();
      onDeleted?.();
    },
  });
  const hasProducts = productCount > 0;

  if (hasProducts && otherCategories.length === 0) {
    return (
      <Dialog
        visible
        icon="pricetags-outline"
        title={t('categories.notEmptyTitle', { name })}
        message={t('categories.deleteLastMessage')}
        onCancel={onClose}
      />
    );
  }
  return (
    <Dialog
      visible
      destructive
      icon="trash-outline"
      title={t('products.deleteTitle', { name })}
      message={
        hasProducts
          ? t('categories.deleteMoveMessage', { count: productCount })
          : t('categories.deleteEmptyMessage')
      }
      confirmLabel={t('common.delete')}
      confirmDisabled={hasProducts && !targetCategoryId}
      loading={deleteCategory.isPending}
      error={deleteCategory.error}
      onConfirm={() => deleteCategory.mutate({ id, targetCategoryId })}
      onCancel={onClose}
    >
      {hasProducts && (
        <ChoiceList
          options={otherCategories.map(toChoiceOption)}
          value={targetCategoryId}
          onChange={setTargetCategoryId}
        />
      )}
    </Dialog>
  );
}

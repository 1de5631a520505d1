import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { useDeleteProduct } from '../../hooks/useProductMutations';
import { useToast } from '../../hooks/useToast';

export function DeleteProductDialog({ product: { id, name }, onDeleted, onCancel }) {
  const { t } = useTranslation();
  const toast = useToast();
  const deleteProduct = useDeleteProduct({
    onSuccess: () => {
      toast.showSuccess(t('products.deleted', { name }));
      onDeleted();
    },
  });

  return (
    <Dialog
      visible
      destructive
      icon="trash-outline"
      title={t('products.deleteTitle', { name })}
      message={t('products.deleteMessage')}
      confirmLabel={t('common.delete')}
      loading={deleteProduct.isPending}
      error={deleteProduct.error}
      onConfirm={() => deleteProduct.mutate(id)}
      onCancel={onCancel}
    />
  );
}

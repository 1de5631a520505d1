import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useCatalogActions, useCategories } from '../../hooks/useCatalog';
import { useOtherOwnedStores } from '../../hooks/useChainCatalog';
import { ChainSection } from './ChainSection';
import { DeleteProductDialog } from './DeleteProductDialog';
import { FormSwitchRow } from './FormSwitchRow';
import { ProductFields } from './ProductFields';
import { ProductStockFields } from './ProductStockFields';
import { useProductForm } from './useProductForm';

export function ProductFormScreen({ route }) {
  const { t } = useTranslation();
  const { productId, categoryId, barcode } = route.params ?? {};
  const { getProduct } = useCatalogActions();
  // Read once, so that a sync during the edit does not replace the form.
  const [product] = useState(() => getProduct(productId));
  const categories = useCategories();
  const onlyCategoryId = categories.length === 1 ? categories[0].id : undefined;

  if (productId && !product) {
    return (
      <Screen title={t('products.editProduct')}>
        <EmptyState icon="pricetag-outline" title={t('errors.PRODUCT_NOT_FOUND')} />
      </Screen>
    );
  }
  return (
    <ProductForm
      initialProduct={product}
      initialValues={{ categoryId: categoryId ?? onlyCategoryId, barcode }}
    />
  );
}

function ProductForm({ initialProduct, initialValues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasOtherStores = useOtherOwnedStores().length > 0;
  const { taxType } = useActiveStore();
  const form = useProductForm(initialProduct, initialValues);
  const { product, mutation, error } = form;
  const [deletionStep, setDeletionStep] = useState(null);
  const isFinished = mutation.isSuccess || deletionStep === 'deleted';

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const footer = (
    <>
      <ErrorBanner error={error?.code === 'ID_CONFLICT' ? t('products.alreadyAdded') : error} />
      <Button
        title={t('common.save')}
        loading={mutation.isPending || isFinished}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <Screen
      title={t(product ? 'products.editProduct' : 'products.newProduct')}
      leading="close"
      footer={footer}
    >
      <ProductFields form={form} />
      <ProductStockFields control={form.control} productId={product?.id} />
      {taxType === 'taxable' && (
        <ListCard>
          <FormSwitchRow control={form.control} name="taxExempt" />
        </ListCard>
      )}
      {product && hasOtherStores && (
        <ChainSection
          productId={product.id}
          applyToAllStores={form.applyToAllStores}
          onChange={form.setApplyToAllStores}
        />
      )}
      {product && (
        <Button
          variant="destructiveTint"
          icon="trash-outline"
          title={t('products.deleteProduct')}
          onPress={() => setDeletionStep('confirming')}
        />
      )}
      {deletionStep === 'confirming' && (
        <DeleteProductDialog
          product={product}
          onDeleted={() => setDeletionStep('deleted')}
          onCancel={() => setDeletionStep(null)}
        />
      )}
      <DiscardChangesDialog when={form.isDirty && !isFinished} />
    </Screen>
  );
}

import { getStockLevel, isOutOfStock } from '@palmtill/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../components/FilterChips';
import { List } from '../../components/List';
import { useActiveStore, useIsOwner } from '../../hooks/useActiveStore';
import { useCatalogActions } from '../../hooks/useCatalog';
import { StockAdjustDialog } from '../stock/StockAdjustDialog';
import { DeleteProductDialog } from './DeleteProductDialog';
import { NoMatchingProducts } from './NoMatchingProducts';
import { ProductDetailsSheet } from './ProductDetailsSheet';
import { DeletableProductRow, ProductRow } from './ProductRow';
import { usePagedList } from './usePagedList';

const NUMERIC_BARCODE_PATTERN = /^\d{8,14}$/;

/** `products` with stock filters, and what a member can do with each. */
export function ProductList({ products, categoryId, searchText }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { refreshCatalog } = useCatalogActions();
  const [filter, setFilter] = useState('all');
  const [dialog, setDialog] = useState(null);
  const productsByFilter = useProductsByFilter(products);
  const listProps = usePagedList(productsByFilter[filter], `${filter} ${searchText}`);
  const createAction = useCreateProductAction({ categoryId, barcode: searchText.trim() });
  const closeDialog = () => setDialog(null);

  function renderProduct({ item: product }) {
    const openDialog = (type) => setDialog({ type, product });
    if (!isOwner) return <ProductRow product={product} onPress={() => openDialog('details')} />;
    return (
      <DeletableProductRow
        key={product.id}
        product={product}
        onPress={() => navigation.navigate('ProductForm', { productId: product.id })}
        onAdjustStock={() => openDialog('adjust')}
        onDelete={() => openDialog('delete')}
      />
    );
  }

  return (
    <>
      <List
        {...listProps}
        keyExtractor={(product) => product.id}
        renderItem={renderProduct}
        header={
          <FilterChips
            itemsByFilter={productsByFilter}
            getLabel={(value) => t(`products.filters.${value}`)}
            value={filter}
            onChange={setFilter}
          />
        }
        empty={<NoMatchingProducts action={isOwner && createAction} />}
        onRefresh={refreshCatalog}
      />
      <StockAdjustDialog
        product={dialog?.type === 'adjust' ? dialog.product : null}
        onClose={closeDialog}
      />
      {dialog?.type === 'delete' && (
        <DeleteProductDialog
          product={dialog.product}
          onDeleted={closeDialog}
          onCancel={closeDialog}
        />
      )}
      {dialog?.type === 'details' && (
        <ProductDetailsSheet product={dialog.product} onClose={closeDialog} />
      )}
    </>
  );
}

/** Returns the action that creates a product for a searched barcode that none has, else null. */
function useCreateProductAction({ categoryId, barcode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { findProductByBarcode } = useCatalogActions();
  if (!NUMERIC_BARCODE_PATTERN.test(barcode) || findProductByBarcode(barcode)) return null;
  return {
    icon: 'add',
    label: t('scanner.createProduct'),
    onPress: () => navigation.navigate('ProductForm', { categoryId, barcode }),
  };
}

function useProductsByFilter(products) {
  const { lowStockThreshold } = useActiveStore();
  return useMemo(
    () => ({
      all: products,
      low: products.filter((product) => getStockLevel(product, lowStockThreshold) === 'low'),
      out: products.filter(isOutOfStock),
    }),
    [products, lowStockThreshold],
  );
}

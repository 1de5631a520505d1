import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useIsOwner } from '../../hooks/useActiveStore';
import { useCatalogActions, useCategories, useProducts } from '../../hooks/useCatalog';
import { CategoryMenu } from './CategoryMenu';
import { ProductList } from './ProductList';
import { ProductSearchBar } from './ProductSearchBar';

/** The products of the category `route.params.categoryId`, or all products without it. */
export function CategoryProductsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const categoryId = route.params?.categoryId;
  const category = useCategories().find(({ id }) => id === categoryId);
  const productCount = useProducts({ categoryId }).length;
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  // A barcode finds its product in any category.
  const barcodeProduct = useCatalogActions().findProductByBarcode(deferredSearchText);
  const products = useProducts({
    categoryId: barcodeProduct ? undefined : categoryId,
    searchText: deferredSearchText,
  });
  const [menuCategory, setMenuCategory] = useState(null);

  const menuAction = {
    icon: 'ellipsis-horizontal',
    label: t('products.moreActions'),
    onPress: () => setMenuCategory(category),
  };
  const addButton = (
    <Button
      icon="add"
      title={t('products.addProduct')}
      onPress={() => navigation.navigate('ProductForm', { categoryId })}
    />
  );

  return (
    <Screen
      title={categoryId ? category?.name : t('products.allProducts')}
      subtitle={t('products.productCount', { count: productCount })}
      actions={isOwner && category ? [menuAction] : []}
      footer={isOwner && addButton}
      scroll={false}
    >
      {productCount > 0 ? (
        <>
          <ProductSearchBar value={searchText} onChangeText={setSearchText} />
          <ProductList
            products={products}
            categoryId={categoryId}
            searchText={deferredSearchText}
          />
        </>
      ) : (
        <EmptyState
          icon="pricetag-outline"
          title={t('products.emptyTitle')}
          message={t('products.emptyCategoryMessage')}
        />
      )}
      {menuCategory && (
        <CategoryMenu
          category={menuCategory}
          onDeleted={navigation.goBack}
          onClose={() => setMenuCategory(null)}
        />
      )}
    </Screen>
  );
}

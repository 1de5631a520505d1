import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { useCatalogActions, useProducts } from '../../hooks/useCatalog';
import { ProductAvatar } from './ProductAvatar';
import { ProductList } from './ProductList';
import { ProductSearchBar } from './ProductSearchBar';

/** The list of categories, which a search replaces with the matching products. */
export function CatalogBrowser({ categories }) {
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const products = useProducts({ searchText: deferredSearchText });

  return (
    <>
      <ProductSearchBar value={searchText} onChangeText={setSearchText} />
      {deferredSearchText.trim() === '' ? (
        <CategoryList categories={categories} products={products} />
      ) : (
        <ProductList products={products} searchText={deferredSearchText} />
      )}
    </>
  );
}

function CategoryList({ categories, products }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refreshCatalog } = useCatalogActions();
  const allProducts = { name: t('products.allProducts'), productCount: products.length };

  function renderCategory({ item: { id, name, productCount } }) {
    return (
      <ListRow
        chevron
        leading={<ProductAvatar product={{ name: id ? name : '', categoryId: id }} />}
        title={name}
        subtitle={t('products.productCount', { count: productCount })}
        onPress={() => navigation.navigate('CategoryProducts', { categoryId: id })}
      />
    );
  }

  return (
    <List
      data={[allProducts, ...categories]}
      keyExtractor={(category) => category.id ?? 'all'}
      renderItem={renderCategory}
      onRefresh={refreshCatalog}
    />
  );
}

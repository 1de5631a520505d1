import { isOutOfStock, needsRestock } from '@palmtill/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useProducts } from '../../hooks/useCatalog';
import { formatNumber } from '../../utils/formatNumber';
import { NoMatchingProducts } from '../products/NoMatchingProducts';
import { ProductAvatar } from '../products/ProductAvatar';
import { ProductSearchBar } from '../products/ProductSearchBar';
import { StockBadge } from '../products/StockBadge';
import { usePagedList } from '../products/usePagedList';
import { describeCost } from './describeCost';

/** The tracked products, opening on those to restock. A search hides `children`, above them. */
export function StockLevelList({ onRefresh, onPressProduct, children }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [selectedFilter, setSelectedFilter] = useState(null);
  const productsByFilter = useProductsByFilter(searchText);
  const hasLowStock = searchText === '' && productsByFilter.restock.length > 0;
  const filter = selectedFilter ?? (hasLowStock ? 'restock' : 'all');
  const { data, onEndReached } = usePagedList(productsByFilter[filter], `${filter} ${searchText}`);

  return (
    <>
      <ProductSearchBar value={searchText} onChangeText={setSearchText} />
      <List
        data={data}
        onEndReached={onEndReached}
        keyExtractor={(product) => product.id}
        renderItem={({ item }) => (
          <StockLevelRow product={item} onPress={() => onPressProduct(item)} />
        )}
        onRefresh={onRefresh}
        header={
          <>
            {searchText === '' && children}
            <FilterChips
              itemsByFilter={productsByFilter}
              getLabel={(value) => t(`stock.filters.${value}`)}
              value={filter}
              onChange={setSelectedFilter}
            />
          </>
        }
        empty={
          searchText ? (
            <NoMatchingProducts />
          ) : (
            <EmptyState icon="cube-outline" title={t(`stock.emptyFilters.${filter}`)} />
          )
        }
      />
    </>
  );
}

function useProductsByFilter(searchText) {
  const { lowStockThreshold } = useActiveStore();
  const products = useProducts({ searchText });
  return useMemo(() => {
    const all = products.filter((product) => product.trackStock);
    const restock = all
      .filter((product) => needsRestock(product, lowStockThreshold))
      .sort((left, right) => left.stock - right.stock);
    return { restock, out: restock.filter(isOutOfStock), all };
  }, [products, lowStockThreshold]);
}

function StockLevelRow({ product, onPress }) {
  const { t } = useTranslation();

  return (
    <ListRow
      title={product.name}
      subtitle={describeCost(t, product)}
      leading={<ProductAvatar product={product} />}
      trailing={
        <>
          <StockBadge product={product} />
          <Text variant="figure">{formatNumber(product.stock)}</Text>
        </>
      }
      onPress={onPress}
    />
  );
}

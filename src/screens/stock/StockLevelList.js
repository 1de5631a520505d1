import { isOutOfStock, needsRestock } from '@palmtill/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { List } from '../../components/List';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useProducts } from '../../hooks/useCatalog';
import { NoMatchingProducts } from '../products/NoMatchingProducts';
import { ProductRow } from '../products/ProductRow';
import { ProductSearchBar } from '../products/ProductSearchBar';
import { usePagedList } from '../products/usePagedList';
import { describeCost } from './describeCost';
import { StockAdjustDialog } from './StockAdjustDialog';

/** The tracked products, opening on those to restock. A search hides `children`, above them. */
export function StockLevelList({ onRefresh, onPressProduct, children }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [selectedFilter, setSelectedFilter] = useState(null);
  const [adjustedProduct, setAdjustedProduct] = useState(null);
  const productsByFilter = useProductsByFilter(searchText);
  const defaultFilter = productsByFilter.restock.length > 0 ? 'restock' : 'all';
  const filter = searchText ? 'all' : (selectedFilter ?? defaultFilter);
  const listProps = usePagedList(productsByFilter[filter], searchText);

  return (
    <>
      <ProductSearchBar value={searchText} onChangeText={setSearchText} />
      <List
        {...listProps}
        keyExtractor={(product) => product.id}
        renderItem={({ item }) => (
          <ProductRow
            product={item}
            caption={describeCost(t, item)}
            onAdjustStock={() => setAdjustedProduct(item)}
            onPress={() => onPressProduct(item)}
          />
        )}
        onRefresh={onRefresh}
        header={
          searchText === '' && (
            <>
              {children}
              <FilterChips
                itemsByFilter={productsByFilter}
                getLabel={(value) => t(`stock.filters.${value}`)}
                value={filter}
                onChange={setSelectedFilter}
              />
            </>
          )
        }
        empty={
          searchText ? (
            <NoMatchingProducts />
          ) : (
            <EmptyState icon="cube-outline" title={t(`stock.emptyFilters.${filter}`)} />
          )
        }
      />
      <StockAdjustDialog product={adjustedProduct} onClose={() => setAdjustedProduct(null)} />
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

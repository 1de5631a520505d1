import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useProducts } from '../../hooks/useCatalog';
import { useUncountedProducts } from '../../hooks/useStockCounts';
import { formatNumber } from '../../utils/formatNumber';
import { NoMatchingProducts } from '../products/NoMatchingProducts';
import { ProductAvatar } from '../products/ProductAvatar';
import { ProductSearchBar } from '../products/ProductSearchBar';
import { usePagedList } from '../products/usePagedList';
import { FigureColumn } from '../stock/FigureColumn';

/** The products of a count in progress, in two groups. A search covers both, and every category. */
export function CountProductList({ draft, onPressProduct }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState('uncounted');
  const matchingProducts = useProducts({ searchText });
  const productsByFilter = {
    uncounted: useUncountedProducts(draft),
    counted: draft.lines.map((line) => line.product).reverse(),
  };
  const listedProducts = searchText
    ? matchingProducts.filter((product) => product.trackStock)
    : productsByFilter[filter];
  const listProps = usePagedList(listedProducts, searchText);

  return (
    <>
      <ProductSearchBar value={searchText} onChangeText={setSearchText} />
      <List
        {...listProps}
        keyExtractor={(product) => product.id}
        renderItem={({ item }) => (
          <CountProductRow
            product={item}
            countedQty={draft.linesByProductId.get(item.id)?.qty}
            onPress={() => onPressProduct(item)}
          />
        )}
        header={
          searchText === '' && (
            <>
              <CountProgress
                countedCount={draft.lines.length}
                uncountedCount={productsByFilter.uncounted.length}
              />
              <FilterChips
                itemsByFilter={productsByFilter}
                getLabel={(value) => t(`stockCounts.filters.${value}`)}
                value={filter}
                onChange={setFilter}
              />
            </>
          )
        }
        empty={
          searchText ? (
            <NoMatchingProducts />
          ) : (
            <EmptyState icon="clipboard-outline" title={t(`stockCounts.emptyFilters.${filter}`)} />
          )
        }
      />
    </>
  );
}

function CountProgress({ countedCount, uncountedCount }) {
  const { t } = useTranslation();
  const totalCount = countedCount + uncountedCount;
  const label = t('stockCounts.progress', {
    counted: formatNumber(countedCount),
    total: formatNumber(totalCount),
  });

  return (
    <Card gap="sm">
      <Text variant="heading">{label}</Text>
      <ProgressBar value={countedCount / Math.max(totalCount, 1)} label={label} />
      <Text variant="small" color="textSecondary">
        {t('stockCounts.progressHint')}
      </Text>
    </Card>
  );
}

function CountProductRow({ product, countedQty, onPress }) {
  const { t } = useTranslation();

  return (
    <ListRow
      chevron
      title={product.name}
      subtitle={t('stock.inStock', { stock: formatNumber(product.stock) })}
      leading={<ProductAvatar product={product} />}
      trailing={
        countedQty !== undefined && (
          <FigureColumn
            figure={formatNumber(countedQty)}
            caption={t('stockCounts.filters.counted')}
          />
        )
      }
      onPress={onPress}
    />
  );
}

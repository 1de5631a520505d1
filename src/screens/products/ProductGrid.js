import { FlashList } from '@shopify/flash-list';
import { createContext, memo, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { SearchField } from '../../components/SearchField';
import { useRefreshControl } from '../../components/useRefreshControl';
import { useCatalogActions, useCatalogQuery, useProducts } from '../../hooks/useCatalog';
import { usePhotoPrefetch } from '../../hooks/useProductAppearance';
import { useStableCallback } from '../../hooks/useStableCallback';
import { spacing } from '../../styles/tokens';
import { CategoryChips } from './CategoryChips';
import { NoMatchingProducts } from './NoMatchingProducts';
import { ProductTile } from './ProductTile';
import { usePagedList } from './usePagedList';

const FLOATING_BAR_CLEARANCE = 100;
const TILE_MARGIN = spacing.md / 2;
const CONTENT_STYLE = {
  paddingTop: spacing.lg - TILE_MARGIN,
  paddingHorizontal: spacing.xl - TILE_MARGIN,
  paddingBottom: FLOATING_BAR_CLEARANCE,
};
const SCROLL_ANCHORING = { disabled: true };

// Quantities reach the tiles through context, so changing one does not render the list again.
const TileContext = createContext(null);

/** The product picker. `quantities` maps a product's id to the number on its tile. */
export function ProductGrid({
  quantities,
  onPressProduct,
  onScan,
  trackedOnly = false,
  amountField = 'price',
  emptyAction,
}) {
  const { t } = useTranslation();
  const catalogQuery = useCatalogQuery();
  const onPress = useStableCallback(onPressProduct);
  const handleScan = useStableCallback(onScan);

  if (catalogQuery.data?.productCount > 0) {
    return (
      <TileContext value={{ quantities, amountField, onPress }}>
        <SearchableGrid trackedOnly={trackedOnly} onScan={onScan && handleScan} />
      </TileContext>
    );
  }
  return (
    <Column flex style={styles.placeholder}>
      <QueryState query={catalogQuery}>
        {() => (
          <EmptyState
            icon="pricetags-outline"
            title={t('products.emptyTitle')}
            message={t('products.emptyPickerMessage')}
            action={emptyAction}
          />
        )}
      </QueryState>
    </Column>
  );
}

const SearchableGrid = memo(function SearchableGrid({ trackedOnly, onScan }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [categoryId, setCategoryId] = useState();
  usePhotoPrefetch();

  function changeSearchText(text) {
    // A new search covers every category.
    if (searchText === '') setCategoryId(undefined);
    setSearchText(text);
  }

  return (
    <>
      <Column gap="sm" style={styles.filters}>
        <SearchField
          placeholder={t('products.searchPlaceholder')}
          value={searchText}
          onChangeText={changeSearchText}
          onScan={onScan}
        />
        <CategoryChips selectedId={categoryId} onSelect={setCategoryId} />
      </Column>
      <TileList categoryId={categoryId} searchText={searchText} trackedOnly={trackedOnly} />
    </>
  );
});

const TileList = memo(function TileList({ categoryId, searchText, trackedOnly }) {
  const matches = useProducts({ categoryId, searchText });
  const products = trackedOnly ? matches.filter((product) => product.trackStock) : matches;
  const listProps = usePagedList(products, `${categoryId} ${searchText}`);
  const refreshControl = useRefreshControl(useCatalogActions().refreshCatalog);

  return (
    <FlashList
      {...listProps}
      numColumns={2}
      keyExtractor={getProductId}
      renderItem={renderTile}
      ListEmptyComponent={NoMatchingProducts}
      contentContainerStyle={CONTENT_STYLE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshControl={refreshControl}
    />
  );
});

function getProductId(product) {
  return product.id;
}

function renderTile({ item }) {
  return <ConnectedTile product={item} />;
}

function ConnectedTile({ product }) {
  const { quantities, ...tileProps } = useContext(TileContext);
  return <ProductTile product={product} quantity={quantities[product.id] ?? 0} {...tileProps} />;
}

const styles = StyleSheet.create((theme) => ({
  placeholder: { padding: theme.spacing.xl },
  filters: {
    paddingVertical: theme.spacing.md,
    paddingHorizontal: theme.spacing.xl,
    borderBottomWidth: theme.sizes.border,
    borderBottomColor: theme.colors.divider,
    backgroundColor: theme.colors.surface,
  },
}));

import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../context/ServicesContext';
import { filterProducts, findProductByBarcode, getProduct } from '../services/offline/productIndex';

function useCatalogState(selectValue) {
  return useStore(useServices().catalog, selectValue);
}

/** `isLoaded` is true once a saved or fetched catalog is there. `error` is the last fetch's. */
export function useCatalogStatus() {
  return useCatalogState(
    useShallow(({ isLoaded, error, productIndex }) => ({
      isLoaded,
      error,
      productCount: productIndex.products.length,
    })),
  );
}

/** Returns the catalog's status in the shape of a query, for `QueryState`. */
export function useCatalogQuery() {
  const { sync } = useServices();
  const { isLoaded, error, productCount } = useCatalogStatus();
  return {
    data: isLoaded ? { productCount } : undefined,
    error,
    isPending: !isLoaded && !error,
    isError: error !== null,
    refetch: sync.refreshCatalog,
  };
}

/** Returns the categories in the owner's order, each with its `productCount`. */
export function useCategories() {
  const categories = useCatalogState((state) => state.categories);
  const indexes = useCatalogState((state) => state.productIndex.indexesByCategoryId);
  return useMemo(
    () => categories.map((item) => ({ ...item, productCount: indexes.get(item.id)?.length ?? 0 })),
    [categories, indexes],
  );
}

/** Returns products by name. Their stock counts the sales that are still in the queue. */
export function useProducts({ categoryId, searchText } = {}) {
  const productIndex = useCatalogState((state) => state.productIndex);
  return useMemo(
    () => filterProducts(productIndex, { categoryId, searchText }),
    [productIndex, categoryId, searchText],
  );
}

export function useProduct(productId) {
  return useCatalogState((state) => getProduct(state.productIndex, productId));
}

/** Returns stable functions for event handlers. Reading through them causes no render. */
export function useCatalogActions() {
  const { catalog, sync } = useServices();
  return useMemo(
    () => ({
      getProduct: (productId) => getProduct(catalog.getState().productIndex, productId),
      findProductByBarcode: (text) => findProductByBarcode(catalog.getState().productIndex, text),
      refreshCatalog: sync.refreshCatalog,
    }),
    [catalog, sync],
  );
}

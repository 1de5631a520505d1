import { needsRestock } from '@palmtill/domain';
import { useMemo } from 'react';
import { useActiveStore } from './useActiveStore';
import { useProducts } from './useCatalog';

/** Counts the active store's products whose stock is low, out or negative. */
export function useLowStockCount() {
  const products = useProducts();
  const { lowStockThreshold } = useActiveStore();
  return useMemo(
    () => products.filter((product) => needsRestock(product, lowStockThreshold)).length,
    [products, lowStockThreshold],
  );
}

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useSoldProductIds } from '../../hooks/useCart';
import { useCatalogActions, useProducts } from '../../hooks/useCatalog';
import { useAddProduct } from './useAddProduct';

const CHIP_COUNT = 8;

function sortByFrequency(values) {
  const counts = new Map();
  values.forEach((value) => counts.set(value, (counts.get(value) ?? 0) + 1));
  return [...counts.keys()].sort((left, right) => counts.get(right) - counts.get(left));
}

/** Lists this phone's most sold products. Until it has sold enough, the catalog fills the list. */
function useFrequentProducts() {
  const products = useProducts();
  const { getProduct } = useCatalogActions();
  const productIds = new Set([
    ...sortByFrequency(useSoldProductIds()),
    ...products.slice(0, CHIP_COUNT).map((product) => product.id),
  ]);
  return [...productIds].flatMap((id) => getProduct(id) ?? []).slice(0, CHIP_COUNT);
}

export const FrequentProductChips = memo(function FrequentProductChips() {
  const products = useFrequentProducts();

  if (products.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {products.map(({ id, name }) => (
        <ProductChip key={id} productId={id} name={name} />
      ))}
    </ChipRow>
  );
});

// Takes no product object, because every sale replaces it to change its stock.
const ProductChip = memo(function ProductChip({ productId, name }) {
  const { t } = useTranslation();
  const { getProduct } = useCatalogActions();
  const addProduct = useAddProduct();

  return (
    <Chip
      icon="add"
      label={name}
      aria-label={t('checkout.addProduct', { name })}
      onPress={() => addProduct(getProduct(productId))}
    />
  );
});

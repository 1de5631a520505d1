import { MAX_STOCK_QTY } from '@palmtill/domain';
import { useTranslation } from 'react-i18next';
import { formatMoney, formatNumber } from '../../utils/formatNumber';
import { LineRow } from '../checkout/LineRow';

export function DraftLineRow({ draft, line, onPress }) {
  const { t } = useTranslation();
  const { product, qty, unitCost } = line;

  function getFigures() {
    if (draft.kind !== 'purchase') {
      return { detail: t('stock.inStock', { stock: formatNumber(product.stock) }) };
    }
    if (unitCost === null) return { detail: t('stock.enterCost') };
    return { amount: qty * unitCost, detail: t('stock.costEach', { cost: formatMoney(unitCost) }) };
  }

  return (
    <LineRow
      {...getFigures()}
      product={product}
      name={product.name}
      quantity={qty}
      maxQuantity={MAX_STOCK_QTY}
      onQuantityChange={(newQty) => draft.changeQty(product.id, newQty)}
      onPress={onPress}
    />
  );
}

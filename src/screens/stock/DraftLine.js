import {
  MAX_STOCK_QTY,
  purchaseLineSchema,
  stockCountLineSchema,
  stockTransferLineSchema,
} from '@palmtill/domain';
import { useTranslation } from 'react-i18next';
import { formatMoney, formatNumber } from '../../utils/formatNumber';
import { LineRow } from '../checkout/LineRow';
import { LineEditorSheet } from './LineEditorSheet';

const LINE_SCHEMAS_BY_KIND = {
  purchase: purchaseLineSchema,
  count: stockCountLineSchema,
  transfer: stockTransferLineSchema,
};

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

/** Types the figures of `product`'s line in `draft`. It is open while `product` is set. */
export function DraftLineSheet({ draft, product, onClose }) {
  const { t } = useTranslation();
  if (!product) return null;

  const line = draft.lines.find(({ productId }) => productId === product.id);
  return (
    <LineEditorSheet
      name={product.name}
      line={line ?? {}}
      schema={LINE_SCHEMAS_BY_KIND[draft.kind]}
      qtyLabel={t(draft.kind === 'count' ? 'stockCounts.countedQty' : 'stock.quantity')}
      qtyHint={t('stock.inStock', { stock: formatNumber(product.stock) })}
      onSave={(values) => draft.enterLines([{ productId: product.id, ...values }])}
      onClear={line && (() => draft.changeQty(product.id, 0))}
      onClose={onClose}
    />
  );
}

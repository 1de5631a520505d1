import {
  purchaseLineSchema,
  stockCountLineSchema,
  stockTransferLineSchema,
} from '@palmtill/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';
import { formatNumber } from '../../utils/formatNumber';
import { LineEditorSheet } from './LineEditorSheet';

const LINE_SCHEMAS_BY_KIND = {
  purchase: purchaseLineSchema,
  count: stockCountLineSchema,
  transfer: stockTransferLineSchema,
};

/** Types the figures of `product`'s line in `draft`. It is open while `product` is set. */
export function DraftLineSheet({ draft, product, onClose }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const toast = useToast();
  if (!product) return null;

  const line = draft.linesByProductId.get(product.id);
  const isCount = draft.kind === 'count';
  const qtyHint =
    isCount && line
      ? t('stockCounts.recountHint', { time: formatDateTime(line.enteredAt) })
      : t('stock.inStock', { stock: formatNumber(product.stock) });

  function saveLine(values) {
    try {
      draft.enterLines([{ productId: product.id, ...values }]);
    } catch (error) {
      toast.showError(error);
    }
  }

  return (
    <LineEditorSheet
      name={product.name}
      line={line ?? {}}
      schema={LINE_SCHEMAS_BY_KIND[draft.kind]}
      qtyLabel={t(isCount ? 'stockCounts.countedQty' : 'stock.quantity')}
      qtyHint={qtyHint}
      onSave={saveLine}
      onClear={line && (() => draft.changeQty(product.id, 0))}
      onClose={onClose}
    />
  );
}

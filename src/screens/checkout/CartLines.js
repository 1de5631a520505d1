import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { useCartActions } from '../../hooks/useCart';
import { useProduct } from '../../hooks/useCatalog';
import { formatMoney } from '../../utils/formatNumber';
import { LineRow } from './LineRow';

export function CartLines({ lines, onEdit }) {
  if (lines.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {lines.map((line) => (
        <CartLine key={line.id} line={line} onEdit={onEdit} />
      ))}
    </ListCard>
  );
}

// A shortage does not block the sale: stock may go negative.
function describeShortage(t, product, qty) {
  if (!product?.trackStock || qty <= product.stock) {
    return null;
  }
  return product.stock > 0
    ? t('checkout.onlyInStock', { stock: product.stock })
    : t('checkout.outOfStock');
}

const CartLine = memo(function CartLine({ line, onEdit }) {
  const { t } = useTranslation();
  const { setLineQty } = useCartActions();
  const product = useProduct(line.productId);
  const details = [
    line.qty > 1 && t('checkout.unitPrice', { price: formatMoney(line.unitPrice) }),
    line.taxExempt && t('invoices.taxExempt'),
  ];

  return (
    <LineRow
      product={product}
      name={line.name}
      amount={line.qty * line.unitPrice}
      detail={details.filter(Boolean).join(' · ')}
      warning={describeShortage(t, product, line.qty)}
      quantity={line.qty}
      onQuantityChange={(qty) => setLineQty(line.id, qty)}
      onPress={() => onEdit(line)}
    />
  );
});

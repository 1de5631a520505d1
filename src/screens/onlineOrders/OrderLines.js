import { BUYER_FIELDS } from '@palmtill/domain';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { ValueRow } from '../../components/ValueRow';
import { formatMoney, formatNumber } from '../../utils/formatNumber';
import { ReceiptLine } from '../invoices/ReceiptLine';

export function OrderLines({ order }) {
  const { t } = useTranslation();
  const { items, discount, shipping, total } = order;
  const buyer = order.invoice ?? order.buyer;

  if (items.length === 0) {
    return null;
  }
  return (
    <Card>
      <Column gap="xs">
        {items.map((item, index) => (
          <ItemLine key={index} item={item} />
        ))}
      </Column>
      <Divider dashed />
      <Column gap="xs">
        {discount > 0 && (
          <ValueRow label={t('onlineOrders.fields.discount')} value={formatMoney(-discount)} />
        )}
        {shipping > 0 && (
          <ValueRow label={t('onlineOrders.fields.shipping')} value={formatMoney(shipping)} />
        )}
        <ValueRow strong label={t('onlineOrders.total')} value={formatMoney(total)} />
        {BUYER_FIELDS.filter((field) => buyer[field]).map((field) => (
          <ValueRow key={field} label={t(`onlineOrders.fields.${field}`)} value={buyer[field]} />
        ))}
      </Column>
    </Card>
  );
}

function ItemLine({ item: { name, qty, unitPrice, productName } }) {
  const { t } = useTranslation();
  const details = [`${formatNumber(qty)} × ${formatNumber(unitPrice)}`];
  if (productName !== name) details.push(productName ?? t('onlineOrders.items.noProduct'));

  return <ReceiptLine name={name} detail={details.join(' · ')} amount={qty * unitPrice} />;
}

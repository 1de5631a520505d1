import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { formatMoney, formatNumber } from '../../utils/formatNumber';

export function OrderLines({ order: { items, discount, shipping, total, buyer } }) {
  const { t } = useTranslation();

  if (items.length === 0) {
    return null;
  }
  return (
    <Card gap="sm">
      {items.map((item, index) => (
        <ItemLine key={index} item={item} />
      ))}
      <Divider dashed />
      {discount > 0 && (
        <ValueRow label={t('onlineOrders.fields.discount')} value={formatMoney(-discount)} />
      )}
      {shipping > 0 && (
        <ValueRow label={t('onlineOrders.fields.shipping')} value={formatMoney(shipping)} />
      )}
      <ValueRow strong label={t('onlineOrders.total')} value={formatMoney(total)} />
      {Object.entries(buyer).map(([field, value]) => (
        <ValueRow key={field} label={t(`onlineOrders.fields.${field}`)} value={value} />
      ))}
    </Card>
  );
}

function ItemLine({ item: { name, qty, unitPrice, productName } }) {
  const { t } = useTranslation();
  const details = [`${formatNumber(qty)} × ${formatNumber(unitPrice)}`];
  if (productName !== name) details.push(productName ?? t('onlineOrders.items.noProduct'));

  return (
    <Row accessible align="flex-start">
      <Column flex gap="none">
        <Text>{name}</Text>
        <Text variant="small" color="textSecondary">
          {details.join(' · ')}
        </Text>
      </Column>
      <Text variant="figure">{formatMoney(qty * unitPrice)}</Text>
    </Row>
  );
}

import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Column } from '../../components/Column';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatMoney } from '../../utils/formatNumber';
import { useDescribeCause } from './useDescribeCause';

export function OrderRow({ order, onPress }) {
  const { t } = useTranslation();
  const describeCause = useDescribeCause();
  const { invoice, cause } = order;
  const isReady = order.status === 'ready';
  const notes = [invoice?.number, cause && describeCause(cause)].filter(Boolean).join(' · ');

  const amount = (
    <Column gap="xs" align="flex-end">
      <Text variant="figure">{formatMoney(invoice?.total ?? order.total)}</Text>
      {invoice?.status === 'voided' && <Badge label={t('onlineOrders.statuses.voided')} />}
    </Column>
  );

  return (
    <ListRow
      chevron
      title={order.orderNumber}
      subtitle={isReady ? describeSum(order, t) : notes}
      trailing={(isReady || Boolean(invoice)) && amount}
      onPress={onPress}
    />
  );
}

function describeSum({ itemsTotal, discount, shipping }, t) {
  return Object.entries({ itemsTotal, discount, shipping })
    .filter(([, amount]) => amount > 0)
    .map(([term, amount]) => t(`onlineOrders.sumTerms.${term}`, { amount: formatMoney(amount) }))
    .join(' ');
}

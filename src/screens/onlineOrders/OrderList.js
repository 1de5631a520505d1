import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { List } from '../../components/List';
import { formatNumber } from '../../utils/formatNumber';
import { ImportNotices } from './ImportNotices';
import { ImportSummaryCard } from './ImportSummaryCard';
import { OrderRow } from './OrderRow';
import { OrderSheet } from './OrderSheet';
import { groupOrdersByStatus } from './orderGroups';

const ATTENTION_STATUSES = ['needsCorrection', 'faulty', 'voided'];

export function OrderList({ orderImport, selectedStatus, onSelectStatus, onRefresh }) {
  const { t } = useTranslation();
  const [openOrderKey, setOpenOrderKey] = useState(null);
  const openOrder = orderImport.orders.find((order) => order.orderKey === openOrderKey);
  const groups = groupOrdersByStatus(orderImport.orders);
  const statuses = Object.keys(groups).filter((status) => groups[status].length > 0);
  const activeStatus = statuses.includes(selectedStatus) ? selectedStatus : statuses[0];

  const header = (
    <>
      <ImportSummaryCard groups={groups} collectsShipping={orderImport.collectsShipping} />
      <ImportNotices orderImport={orderImport} />
      <ChipRow mode="wrap">
        {statuses.map((status) => (
          <Chip
            key={status}
            label={`${t(`onlineOrders.statuses.${status}`)} ${formatNumber(groups[status].length)}`}
            icon={ATTENTION_STATUSES.includes(status) ? 'alert-circle' : undefined}
            selected={status === activeStatus}
            onPress={() => onSelectStatus(status)}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <>
      <List
        data={groups[activeStatus]}
        keyExtractor={(order) => order.orderKey}
        header={header}
        renderItem={({ item }) => (
          <OrderRow order={item} onPress={() => setOpenOrderKey(item.orderKey)} />
        )}
        onRefresh={onRefresh}
      />
      {openOrder && (
        <OrderSheet
          importId={orderImport.id}
          order={openOrder}
          onClose={() => setOpenOrderKey(null)}
        />
      )}
    </>
  );
}

import { normalizeTypedCode } from '@palmtill/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { SearchField } from '../../components/SearchField';
import { formatNumber } from '../../utils/formatNumber';
import { ImportNotices } from './ImportNotices';
import { ImportSummaryCard } from './ImportSummaryCard';
import { OrderRow } from './OrderRow';
import { OrderSheet } from './OrderSheet';
import { groupOrdersByStatus } from './orderGroups';

const MIN_SEARCHABLE_ORDER_COUNT = 10;
const ATTENTION_STATUSES = ['needsCorrection', 'faulty', 'voided'];

export function OrderList({ orderImport, selectedStatus, onSelectStatus, onRefresh }) {
  const { t } = useTranslation();
  const [openOrderKey, setOpenOrderKey] = useState(null);
  const [searchText, setSearchText] = useState('');
  const { orders } = orderImport;
  const openOrder = orders.find((order) => order.orderKey === openOrderKey);
  const searchCode = normalizeTypedCode(searchText);
  const groups = groupOrdersByStatus(
    orders.filter((order) => order.orderNumber.toUpperCase().includes(searchCode)),
  );
  const statuses = Object.keys(groups).filter((status) => groups[status].length > 0);
  const activeStatus = statuses.includes(selectedStatus) ? selectedStatus : statuses[0];

  const header = (
    <>
      <ImportSummaryCard orders={orders} collectsShipping={orderImport.collectsShipping} />
      <ImportNotices orderImport={orderImport} />
      {orders.length >= MIN_SEARCHABLE_ORDER_COUNT && (
        <SearchField
          value={searchText}
          placeholder={t('onlineOrders.search')}
          onChangeText={setSearchText}
        />
      )}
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
        data={groups[activeStatus] ?? []}
        keyExtractor={(order) => order.orderKey}
        header={header}
        empty={<EmptyState icon="search-outline" title={t('onlineOrders.noMatch')} />}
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

import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useActiveStoreId } from '../../hooks/useActiveStore';
import { useHasDraft } from '../../hooks/useSavedDraft';
import { useStockTransfers } from '../../hooks/useStockTransfers';
import { DocumentRow } from '../stock/DocumentRow';
import { TransferStatusBadge } from './TransferStatusBadge';

export function StockTransfersScreen({ navigation }) {
  const { t } = useTranslation();
  const transfersQuery = useStockTransfers();
  const hasDraft = useHasDraft('transfer');

  return (
    <Screen
      title={t('stockTransfers.title')}
      scroll={false}
      footer={
        <Button
          icon={hasDraft ? 'create-outline' : 'add'}
          title={t(hasDraft ? 'stockTransfers.resume' : 'stockTransfers.new')}
          onPress={() => navigation.navigate('StockTransferForm')}
        />
      }
    >
      <PagedList
        query={transfersQuery}
        renderItem={({ item }) => (
          <TransferRow
            transfer={item}
            onPress={() => navigation.navigate('StockTransferDetail', { transferId: item.id })}
          />
        )}
        empty={
          <EmptyState
            icon="swap-horizontal-outline"
            title={t('stockTransfers.emptyTitle')}
            message={t('stockTransfers.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function TransferRow({ transfer, onPress }) {
  const { t } = useTranslation();
  const isIncoming = transfer.destinationStoreId === useActiveStoreId();
  const title = isIncoming
    ? t('stockTransfers.from', { store: transfer.sourceStoreName })
    : t('stockTransfers.to', { store: transfer.destinationStoreName });

  return (
    <DocumentRow
      document={transfer}
      title={title}
      trailing={<TransferStatusBadge status={transfer.status} />}
      onPress={onPress}
    />
  );
}

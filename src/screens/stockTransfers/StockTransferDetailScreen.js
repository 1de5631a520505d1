import { sumStockLines } from '@palmtill/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Column } from '../../components/Column';
import { List } from '../../components/List';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useActiveStoreId } from '../../hooks/useActiveStore';
import { useStockTransfer } from '../../hooks/useStockTransfers';
import { describeCost } from '../stock/describeCost';
import { DocumentCard } from '../stock/DocumentCard';
import { formatDocumentTitle } from '../stock/formatDocumentTitle';
import { CancelTransferDialog } from './CancelTransferDialog';
import { TransferLineRow } from './TransferLineRow';
import { TransferStatusBadge } from './TransferStatusBadge';

export function StockTransferDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { transferId } = route.params;
  const storeId = useActiveStoreId();
  const transferQuery = useStockTransfer(transferId);
  const [isCancelling, setIsCancelling] = useState(false);
  const { number, status, destinationStoreId } = transferQuery.data ?? {};

  const footer = (
    <ButtonRow>
      <Button
        variant="destructiveTint"
        title={t('stockTransfers.cancel')}
        onPress={() => setIsCancelling(true)}
      />
      <Button
        variant={destinationStoreId === storeId ? 'primary' : 'secondary'}
        title={t('stockTransfers.receive')}
        onPress={() => navigation.navigate('StockTransferReceive', { transferId })}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title={formatDocumentTitle(t('stockTransfers.document'), number)}
      scroll={false}
      footer={status === 'inTransit' && footer}
    >
      <QueryState query={transferQuery}>
        {(transfer) => (
          <List
            data={transfer.lines}
            keyExtractor={(line) => line.productId}
            renderItem={({ item }) => <TransferLineRow line={item} />}
            header={<TransferCard transfer={transfer} />}
            onRefresh={transferQuery.refetch}
          />
        )}
      </QueryState>
      {isCancelling && (
        <CancelTransferDialog
          transfer={transferQuery.data}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Screen>
  );
}

function TransferCard({ transfer }) {
  const { t } = useTranslation();
  const { qty, cost } = sumStockLines(transfer.lines);

  return (
    <DocumentCard
      document={transfer}
      closedLabel={t(`stockTransfers.statuses.${transfer.status}`)}
      closedAt={transfer.closedAt}
      badge={<TransferStatusBadge status={transfer.status} />}
    >
      <Column gap="none">
        <Text color="textSecondary">
          {t('stockTransfers.from', { store: transfer.sourceStoreName })}
        </Text>
        <Text variant="title">
          {t('stockTransfers.to', { store: transfer.destinationStoreName })}
        </Text>
        <Text variant="small" color="textSecondary">
          {t('stock.itemCount', { count: qty })} · {describeCost(t, { cost: cost || null })}
        </Text>
      </Column>
    </DocumentCard>
  );
}

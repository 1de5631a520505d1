import { createReceivedLineSchema, sumBy } from '@palmtill/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { List } from '../../components/List';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useActiveStoreId } from '../../hooks/useActiveStore';
import { useRecentCount } from '../../hooks/useRecentCount';
import { useStockTransfer, useTransferReceipt } from '../../hooks/useStockTransfers';
import { formatNumber } from '../../utils/formatNumber';
import { AlreadyCountedRow } from '../stock/AlreadyCountedRow';
import { LineEditorSheet } from '../stock/LineEditorSheet';
import { PostingDialog } from '../stock/PostingDialog';
import { TransferLineRow } from './TransferLineRow';

export function StockTransferReceiveScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { transferId } = route.params;
  const transferQuery = useStockTransfer(transferId);
  const { lines, setReceivedQty, receiveTransfer } = useTransferReceipt(
    transferId,
    transferQuery.data?.lines ?? [],
  );
  const recentCount = useRecentCount();
  const [receivedAt, setReceivedAt] = useState(null);
  const [editedLine, setEditedLine] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const isIncoming = transferQuery.data?.destinationStoreId === useActiveStoreId();
  const storeName = transferQuery.data?.destinationStoreName;
  const receivedQty = sumBy(lines, (line) => line.receivedQty);
  const missingQty = sumBy(lines, (line) => line.qty) - receivedQty;

  return (
    <Screen
      title={t('stockTransfers.receiveTransfer')}
      subtitle={storeName}
      scroll={false}
      footer={
        lines.length > 0 && (
          <Button
            title={t('stockTransfers.receiveItems', { count: receivedQty })}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <QueryState query={transferQuery}>
        {() => (
          <List
            data={lines}
            keyExtractor={(line) => line.productId}
            renderItem={({ item }) => (
              <TransferLineRow line={item} onPress={() => setEditedLine(item)} />
            )}
            header={<Banner message={t('stockTransfers.receiveHint')} />}
          />
        )}
      </QueryState>
      {editedLine && (
        <LineEditorSheet
          name={editedLine.name}
          line={{ qty: editedLine.receivedQty }}
          schema={createReceivedLineSchema(editedLine.qty)}
          qtyLabel={t('stockTransfers.receivedQty')}
          qtyHint={t('stockTransfers.sentQty', { qty: formatNumber(editedLine.qty) })}
          onSave={({ qty }) => setReceivedQty(editedLine.productId, qty)}
          onClose={() => setEditedLine(null)}
        />
      )}
      <PostingDialog
        visible={isConfirming}
        icon="download-outline"
        title={t('stockTransfers.receiveTitle', { count: receivedQty, store: storeName })}
        message={t('stockTransfers.receiveMessage')}
        mutation={receiveTransfer}
        variables={{ receivedAt }}
        successText={t('stockTransfers.received')}
        onPosted={() => navigation.goBack()}
        onClose={() => setIsConfirming(false)}
      >
        {missingQty > 0 && (
          <Banner
            tone="warning"
            message={t('stockTransfers.missingWarning', { count: missingQty })}
          />
        )}
        {isIncoming && (
          <AlreadyCountedRow
            recentCount={recentCount}
            receivedAt={receivedAt}
            onChange={setReceivedAt}
          />
        )}
      </PostingDialog>
    </Screen>
  );
}

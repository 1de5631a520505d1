import { sumStockLines } from '@palmtill/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { HeroAmount } from '../../components/HeroAmount';
import { List } from '../../components/List';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePurchase, useReversePurchase } from '../../hooks/usePurchases';
import { formatMoney, formatNumber } from '../../utils/formatNumber';
import { DocumentCard, DocumentLineRow, formatDocumentTitle } from '../stock/DocumentParts';
import { PostingDialog } from '../stock/PostingDialog';

export function PurchaseDetailScreen({ route }) {
  const { t } = useTranslation();
  const { purchaseId } = route.params;
  const purchaseQuery = usePurchase(purchaseId);
  const reversePurchase = useReversePurchase(purchaseId);
  const [isReversing, setIsReversing] = useState(false);
  const number = purchaseQuery.data?.number;
  const canReverse = purchaseQuery.data?.reversedAt === null;

  return (
    <Screen
      title={formatDocumentTitle(t('purchases.document'), number)}
      scroll={false}
      footer={
        canReverse && (
          <Button
            variant="destructiveTint"
            icon="arrow-undo-outline"
            title={t('purchases.reverse')}
            onPress={() => setIsReversing(true)}
          />
        )
      }
    >
      <QueryState query={purchaseQuery}>
        {(purchase) => (
          <>
            <PurchaseLines purchase={purchase} onRefresh={purchaseQuery.refetch} />
            <PostingDialog
              visible={isReversing}
              destructive
              icon="arrow-undo-outline"
              title={t('purchases.reverseTitle', { number })}
              message={t('purchases.reverseMessage', { count: sumStockLines(purchase.lines).qty })}
              confirmLabel={t('purchases.confirmReverse')}
              mutation={reversePurchase}
              successText={t('purchases.reversalPosted')}
              onClose={() => setIsReversing(false)}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function PurchaseLines({ purchase, onRefresh }) {
  const { t } = useTranslation();
  const badge = purchase.reversedAt ? (
    <Badge tone="error" icon="arrow-undo" label={t('purchases.reversed')} />
  ) : (
    <Badge tone="success" icon="checkmark-circle" label={t('purchases.received')} />
  );

  return (
    <List
      data={purchase.lines}
      keyExtractor={(line) => line.productId}
      onRefresh={onRefresh}
      header={
        <DocumentCard document={purchase} badge={badge}>
          <HeroAmount
            label={purchase.supplierName}
            amount={purchase.total}
            caption={t('stock.itemCount', { count: sumStockLines(purchase.lines).qty })}
          />
        </DocumentCard>
      }
      renderItem={({ item: line }) => (
        <DocumentLineRow
          line={line}
          subtitle={`${formatNumber(line.qty)} × ${formatMoney(line.unitCost)}`}
          trailing={<Text variant="figure">{formatMoney(line.qty * line.unitCost)}</Text>}
        />
      )}
    />
  );
}

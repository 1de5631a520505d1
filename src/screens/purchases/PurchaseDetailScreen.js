import { sumStockLines } from '@palmtill/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroAmount } from '../../components/HeroAmount';
import { List } from '../../components/List';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePurchase, useReversePurchase } from '../../hooks/usePurchases';
import { formatMoney, formatNumber } from '../../utils/formatNumber';
import { DocumentCard } from '../stock/DocumentCard';
import { DocumentLineRow } from '../stock/DocumentLineRow';
import { formatDocumentTitle } from '../stock/formatDocumentTitle';
import { PostingDialog } from '../stock/PostingDialog';
import { PurchaseActions } from './PurchaseActions';
import { PurchaseStatusBadge } from './PurchaseStatusBadge';

export function PurchaseDetailScreen({ route }) {
  const { t } = useTranslation();
  const { purchaseId } = route.params;
  const purchaseQuery = usePurchase(purchaseId);
  const reversePurchase = useReversePurchase(purchaseId);
  const [isReversing, setIsReversing] = useState(false);
  const number = purchaseQuery.data?.number;
  const canCorrect = purchaseQuery.data?.isReplaced === false;

  return (
    <Screen
      title={formatDocumentTitle(t('purchases.document'), number)}
      scroll={false}
      footer={
        canCorrect && (
          <PurchaseActions purchase={purchaseQuery.data} onReverse={() => setIsReversing(true)} />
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
              confirmLabel={t('purchases.reverse')}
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

  return (
    <List
      data={purchase.lines}
      keyExtractor={(line) => line.productId}
      onRefresh={onRefresh}
      header={
        <DocumentCard
          document={purchase}
          closedLabel={t('purchases.reversed')}
          closedAt={purchase.reversedAt}
          badge={<PurchaseStatusBadge purchase={purchase} />}
        >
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

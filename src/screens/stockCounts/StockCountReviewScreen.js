import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import {
  usePostStockCount,
  useStockCountPreview,
  useUncountedProducts,
} from '../../hooks/useStockCounts';
import { useStockDraft } from '../../hooks/useStockDraft';
import { DraftLineSheet } from '../stock/DraftLineSheet';
import { PostingDialog } from '../stock/PostingDialog';
import { CountLineList } from './CountLineList';
import { CountTotals } from './CountTotals';

export function StockCountReviewScreen({ navigation }) {
  const { t } = useTranslation();
  const draft = useStockDraft('count');
  const previewQuery = useStockCountPreview();
  const postCount = usePostStockCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const [editedProductId, setEditedProductId] = useState(null);

  return (
    <Screen
      title={t('stockCounts.reviewTitle')}
      subtitle={draft.categoryName ?? t('stockCounts.allProducts')}
      scroll={false}
      footer={
        previewQuery.data && (
          <Button title={t('stockCounts.post')} onPress={() => setIsConfirming(true)} />
        )
      }
    >
      {draft.lines.length === 0 ? (
        <EmptyState icon="clipboard-outline" title={t('stockCounts.emptyFilters.counted')} />
      ) : (
        <QueryState query={previewQuery}>
          {({ lines }) => (
            <CountLineList
              lines={lines}
              onPressLine={(line) => setEditedProductId(line.productId)}
              onRefresh={previewQuery.refetch}
              header={
                <>
                  <Card>
                    <CountTotals lines={lines} />
                  </Card>
                  <UncountedBanner draft={draft} />
                </>
              }
            />
          )}
        </QueryState>
      )}
      <DraftLineSheet
        draft={draft}
        product={draft.linesByProductId.get(editedProductId)?.product}
        onClose={() => setEditedProductId(null)}
      />
      <PostingDialog
        visible={isConfirming}
        icon="clipboard-outline"
        title={t('stockCounts.confirmTitle', { count: draft.lines.length })}
        message={t('stockCounts.confirmMessage')}
        mutation={postCount}
        successText={t('stockCounts.posted')}
        onPosted={() => navigation.popTo('StockCounts')}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

/** Products that were not counted keep their stock, unless the owner counts them all as 0. */
function UncountedBanner({ draft }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const products = useUncountedProducts(draft).filter((product) => product.stock !== 0);
  const count = products.length;
  const canAddLines = draft.lines.length + count <= draft.maxLineCount;

  function countAsZero() {
    setIsConfirming(false);
    draft.enterLines(products.map((product) => ({ productId: product.id, qty: 0 })));
  }

  if (count === 0) return null;
  return (
    <>
      <Banner
        tone="warning"
        message={t('stockCounts.uncounted', { count })}
        action={
          canAddLines && {
            label: t('stockCounts.countAsZero'),
            onPress: () => setIsConfirming(true),
          }
        }
      />
      <Dialog
        visible={isConfirming}
        destructive
        icon="warning-outline"
        title={t('stockCounts.countAsZeroTitle', { count })}
        message={t('stockCounts.countAsZeroMessage')}
        onConfirm={countAsZero}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

import { sumStockLines } from '@palmtill/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { HeroAmount } from '../../components/HeroAmount';
import { ListCard } from '../../components/ListCard';
import { usePostPurchase } from '../../hooks/usePurchases';
import { useRecentCount } from '../../hooks/useRecentCount';
import { useStockDraft } from '../../hooks/useStockDraft';
import { formatMoney } from '../../utils/formatNumber';
import { AddProductButtons } from '../stock/AddProductButtons';
import { AlreadyCountedRow } from '../stock/AlreadyCountedRow';
import { DraftLineList } from '../stock/DraftLineList';
import { DraftLineSheet } from '../stock/DraftLineSheet';
import { DraftScreen } from '../stock/DraftScreen';
import { NoteRow } from '../stock/NoteRow';
import { PostingDialog } from '../stock/PostingDialog';
import { SupplierRow } from './SupplierRow';

export function PurchaseFormScreen({ navigation }) {
  const { t } = useTranslation();
  const draft = useStockDraft('purchase');
  const postPurchase = usePostPurchase();
  const recentCount = useRecentCount();
  const [receivedAt, setReceivedAt] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const [uncostedProduct, setUncostedProduct] = useState(null);
  const { qty, cost } = sumStockLines(draft.lines);
  const textPrefix = draft.replacedPurchaseId ? 'purchases.correction' : 'purchases.form';

  function reviewPurchase() {
    const uncostedLine = draft.lines.find((line) => line.unitCost === null);
    if (uncostedLine) setUncostedProduct(uncostedLine.product);
    else setIsConfirming(true);
  }

  const footer = (
    <>
      <AddProductButtons kind="purchase" />
      {qty > 0 && (
        <Button
          title={t(`${textPrefix}.post`)}
          detail={formatMoney(cost)}
          onPress={reviewPurchase}
        />
      )}
    </>
  );

  return (
    <DraftScreen
      draft={draft}
      title={t(`${textPrefix}.title`)}
      subtitle={qty > 0 && t('stock.itemCount', { count: qty })}
      footer={footer}
    >
      <DraftLineList
        draft={draft}
        header={
          <ListCard>
            <SupplierRow
              supplierId={draft.supplierId ?? null}
              onChange={(supplierId) => draft.setFields({ supplierId })}
            />
            <NoteRow draft={draft} />
          </ListCard>
        }
      />
      <DraftLineSheet
        draft={draft}
        product={uncostedProduct}
        onClose={() => setUncostedProduct(null)}
      />
      <PostingDialog
        visible={isConfirming}
        icon="download-outline"
        title={t(`${textPrefix}.confirmTitle`, { count: qty })}
        message={t(`${textPrefix}.confirmMessage`)}
        mutation={postPurchase}
        variables={{ receivedAt }}
        successText={t(`${textPrefix}.posted`)}
        onPosted={(purchase) => navigation.replace('PurchaseDetail', { purchaseId: purchase.id })}
        onClose={() => setIsConfirming(false)}
      >
        <HeroAmount amount={cost} align="center" />
        {!draft.replacedPurchaseId && (
          <AlreadyCountedRow
            recentCount={recentCount}
            receivedAt={receivedAt}
            onChange={setReceivedAt}
          />
        )}
      </PostingDialog>
    </DraftScreen>
  );
}

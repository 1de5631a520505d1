import { sumStockLines } from '@palmtill/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ChoiceList, toChoiceOption } from '../../components/ChoiceList';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useOtherOwnedStores } from '../../hooks/useChainCatalog';
import { useStockDraft } from '../../hooks/useStockDraft';
import { useSendTransfer } from '../../hooks/useStockTransfers';
import { AddProductButtons } from '../stock/AddProductButtons';
import { DraftLineList } from '../stock/DraftLineList';
import { DraftScreen } from '../stock/DraftScreen';
import { NoteRow } from '../stock/NoteRow';
import { PostingDialog } from '../stock/PostingDialog';

export function StockTransferFormScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useActiveStore();
  const draft = useStockDraft('transfer');
  const stores = useOtherOwnedStores();
  const destination =
    stores.length === 1 ? stores[0] : stores.find(({ id }) => id === draft.destinationStoreId);
  const sendTransfer = useSendTransfer(destination?.id);
  const [isChoosing, setIsChoosing] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const { qty } = sumStockLines(draft.lines);
  const overdrawnCount = draft.lines.filter((line) => line.qty > line.product.stock).length;

  function chooseDestination(destinationStoreId) {
    draft.setFields({ destinationStoreId });
    setIsChoosing(false);
  }

  const header = (
    <ListCard>
      <ListRow
        chevron
        icon="storefront-outline"
        title={
          destination
            ? t('stockTransfers.to', { store: destination.name })
            : t('stockTransfers.chooseDestination')
        }
        onPress={() => setIsChoosing(true)}
      />
      <NoteRow draft={draft} />
    </ListCard>
  );
  const footer = (
    <>
      <AddProductButtons kind="transfer" />
      {qty > 0 && (
        <Button
          title={t('stockTransfers.sendItems', { count: qty })}
          onPress={() => (destination ? setIsConfirming(true) : setIsChoosing(true))}
        />
      )}
    </>
  );

  return (
    <DraftScreen
      draft={draft}
      title={t('stockTransfers.new')}
      subtitle={t('stockTransfers.from', { store: store.name })}
      footer={footer}
    >
      <DraftLineList draft={draft} header={header} />
      <BottomSheet
        visible={isChoosing}
        title={t('stockTransfers.chooseDestination')}
        onClose={() => setIsChoosing(false)}
      >
        <ChoiceList
          options={stores.map(toChoiceOption)}
          value={destination?.id}
          onChange={chooseDestination}
        />
      </BottomSheet>
      <PostingDialog
        visible={isConfirming}
        icon="swap-horizontal-outline"
        title={t('stockTransfers.sendTitle', { count: qty, store: destination?.name })}
        message={t('stockTransfers.sendMessage')}
        mutation={sendTransfer}
        successText={t('stockTransfers.sent')}
        onPosted={({ id }) => navigation.replace('StockTransferDetail', { transferId: id })}
        onClose={() => setIsConfirming(false)}
      >
        {overdrawnCount > 0 && !sendTransfer.isPending && (
          <Banner
            tone="warning"
            message={t('stockTransfers.exceedsStock', { count: overdrawnCount })}
          />
        )}
      </PostingDialog>
    </DraftScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useStockDraft } from '../../hooks/useStockDraft';
import { useToast } from '../../hooks/useToast';

export function PurchaseActions({ purchase, onReverse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const draft = useStockDraft('purchase');

  function openCorrection() {
    const { id, supplierId, note, lines } = purchase;
    if (draft.lines.length === 0) {
      draft.renewId({ replacedPurchaseId: id, supplierId, note, lines });
    } else if (draft.replacedPurchaseId !== id) {
      toast.showWarning(t('purchases.finishDraftFirst'));
    }
    navigation.replace('PurchaseForm');
  }

  return (
    <ButtonRow>
      {purchase.reversedAt === null && (
        <Button
          variant="destructiveTint"
          icon="arrow-undo-outline"
          title={t('purchases.reverse')}
          onPress={onReverse}
        />
      )}
      <Button
        variant="secondary"
        icon="create-outline"
        title={t('purchases.correct')}
        loading={!draft.isLoaded}
        onPress={openCorrection}
      />
    </ButtonRow>
  );
}

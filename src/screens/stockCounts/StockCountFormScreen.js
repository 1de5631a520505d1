import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useStockDraft } from '../../hooks/useStockDraft';
import { DraftLineSheet } from '../stock/DraftLineSheet';
import { DraftScreen } from '../stock/DraftScreen';
import { CountProductList } from './CountProductList';

export function StockCountFormScreen({ navigation }) {
  const { t } = useTranslation();
  const draft = useStockDraft('count');
  const [editedProduct, setEditedProduct] = useState(null);

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="barcode-outline"
        title={t('common.scan')}
        onPress={() => navigation.navigate('StockScanner', { kind: 'count' })}
      />
      {draft.lines.length > 0 && (
        <Button
          title={t('stockCounts.review')}
          onPress={() => navigation.navigate('StockCountReview')}
        />
      )}
    </ButtonRow>
  );

  return (
    <DraftScreen
      draft={draft}
      title={t('stockCounts.document')}
      subtitle={draft.categoryName ?? t('stockCounts.allProducts')}
      footer={footer}
    >
      <CountProductList draft={draft} onPressProduct={setEditedProduct} />
      <DraftLineSheet
        draft={draft}
        product={editedProduct}
        onClose={() => setEditedProduct(null)}
      />
    </DraftScreen>
  );
}

import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useStockDraft } from '../../hooks/useStockDraft';
import { ProductGrid } from '../products/ProductGrid';
import { DraftSummaryBar } from './DraftSummaryBar';

export function StockPickerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { kind } = route.params;
  const { haptics } = useServices();
  const draft = useStockDraft(kind);

  function addProduct(product) {
    haptics.playLight();
    draft.addProduct(product);
  }

  return (
    <Screen
      title={t('checkout.pickProducts')}
      scroll={false}
      overlay={<DraftSummaryBar draft={draft} />}
    >
      <ProductGrid
        trackedOnly
        amountField="cost"
        quantities={draft.quantities}
        onPressProduct={addProduct}
        onScan={() => navigation.replace('StockScanner', { kind })}
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useStockDraft } from '../../hooks/useStockDraft';
import { useToast } from '../../hooks/useToast';
import { ProductGrid } from '../products/ProductGrid';
import { DraftSummaryBar } from './DraftSummaryBar';

export function StockPickerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { kind } = route.params;
  const { haptics } = useServices();
  const toast = useToast();
  const draft = useStockDraft(kind);
  const quantities = Object.fromEntries(draft.lines.map((line) => [line.productId, line.qty]));

  function addProduct(product) {
    try {
      draft.addProduct(product);
      haptics.playLight();
    } catch (error) {
      haptics.playError();
      toast.showError(error);
    }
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
        quantities={quantities}
        onPressProduct={addProduct}
        onScan={() => navigation.replace('StockScanner', { kind })}
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useCatalogQuery } from '../../hooks/useCatalog';
import { useLowStockCount } from '../../hooks/useLowStockCount';
import { useAddSuggestedLines } from '../../hooks/usePurchases';
import { useToast } from '../../hooks/useToast';
import { StockDocumentLinks } from './StockDocumentLinks';
import { StockLevelList } from './StockLevelList';
import { StockValueCard } from './StockValueCard';

export function StockScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useActiveStore();
  const catalogQuery = useCatalogQuery();

  return (
    <Screen
      title={t('stock.title')}
      subtitle={store.name}
      leading="menu"
      scroll={false}
      footer={<PurchaseButton />}
    >
      <QueryState query={catalogQuery}>
        {() => (
          <StockLevelList
            onRefresh={catalogQuery.refetch}
            onPressProduct={(product) =>
              navigation.navigate('StockHistory', { productId: product.id })
            }
          >
            <StockValueCard />
            <StockDocumentLinks />
          </StockLevelList>
        )}
      </QueryState>
    </Screen>
  );
}

/** Opens a purchase, filled with the suggested quantities when products need restocking. */
function PurchaseButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const lowStockCount = useLowStockCount();
  const addSuggestedLines = useAddSuggestedLines();
  const openPurchase = () => navigation.navigate('PurchaseForm');

  if (lowStockCount === 0) {
    return <Button icon="add" title={t('purchases.new')} onPress={openPurchase} />;
  }
  return (
    <Button
      icon="download-outline"
      title={t('stock.restock', { count: lowStockCount })}
      loading={addSuggestedLines.isPending}
      onPress={() =>
        addSuggestedLines.mutate(undefined, { onSuccess: openPurchase, onError: toast.showError })
      }
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useCatalogQuery } from '../../hooks/useCatalog';
import { useLowStockCount } from '../../hooks/useLowStockCount';
import { useStartRestock } from '../../hooks/usePurchases';
import { useHasDraft } from '../../hooks/useSavedDraft';
import { useToast } from '../../hooks/useToast';
import { StockDocumentLinks } from './StockDocumentLinks';
import { StockLevelList } from './StockLevelList';
import { StockValueCard } from './StockValueCard';

export function StockScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useActiveStore();
  const catalogQuery = useCatalogQuery();
  const hasProducts = catalogQuery.data?.productCount > 0;

  const emptyState = (
    <EmptyState
      icon="cube-outline"
      title={t('stock.emptyTitle')}
      message={t('stock.emptyMessage')}
      action={{
        icon: 'add',
        label: t('stock.addProduct'),
        onPress: () => navigation.navigate('ProductForm', {}),
      }}
    />
  );
  const stockLevels = (
    <StockLevelList
      onRefresh={catalogQuery.refetch}
      onPressProduct={(product) => navigation.navigate('StockHistory', { productId: product.id })}
    >
      <StockValueCard />
      <StockDocumentLinks />
    </StockLevelList>
  );

  return (
    <Screen
      title={t('stock.title')}
      subtitle={store.name}
      leading="menu"
      scroll={false}
      footer={hasProducts && <PurchaseButton />}
    >
      <QueryState query={catalogQuery}>{() => (hasProducts ? stockLevels : emptyState)}</QueryState>
    </Screen>
  );
}

/** Opens a purchase, filled with the suggested quantities when products need restocking. */
function PurchaseButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const lowStockCount = useLowStockCount();
  const hasDraft = useHasDraft('purchase');
  const startRestock = useStartRestock();
  const openPurchase = () => navigation.navigate('PurchaseForm');

  if (hasDraft) {
    return <Button icon="create-outline" title={t('purchases.resume')} onPress={openPurchase} />;
  }
  if (lowStockCount === 0) {
    return <Button icon="add" title={t('purchases.new')} onPress={openPurchase} />;
  }
  return (
    <Button
      icon="download-outline"
      title={t('stock.restock', { count: lowStockCount })}
      loading={startRestock.isPending}
      onPress={() =>
        startRestock.mutate(undefined, { onSuccess: openPurchase, onError: toast.showError })
      }
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useOtherOwnedStores } from '../../hooks/useChainCatalog';
import { useHasDraft } from '../../hooks/useSavedDraft';
import { useStockTransfers } from '../../hooks/useStockTransfers';

export function StockDocumentLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPurchaseDraft = useHasDraft('purchase');
  const hasCountDraft = useHasDraft('count');
  const hasTransferDraft = useHasDraft('transfer');
  const hasOtherStores = useOtherOwnedStores().length > 0;
  const draftBadge = <Badge tone="info" label={t('stock.inProgress')} />;

  return (
    <ListCard>
      <ListRow
        chevron
        icon="download-outline"
        title={t('purchases.title')}
        trailing={hasPurchaseDraft && draftBadge}
        onPress={() => navigation.navigate('Purchases')}
      />
      <ListRow
        chevron
        icon="clipboard-outline"
        title={t('stockCounts.title')}
        trailing={hasCountDraft && draftBadge}
        onPress={() => navigation.navigate('StockCounts')}
      />
      {hasOtherStores && (
        <ListRow
          chevron
          icon="swap-horizontal-outline"
          title={t('stockTransfers.title')}
          trailing={hasTransferDraft ? draftBadge : <InTransitBadge />}
          onPress={() => navigation.navigate('StockTransfers')}
        />
      )}
      <ListRow
        chevron
        icon="business-outline"
        title={t('suppliers.title')}
        onPress={() => navigation.navigate('Suppliers')}
      />
    </ListCard>
  );
}

function InTransitBadge() {
  const { t } = useTranslation();
  const { data: transfers = [] } = useStockTransfers();
  const count = transfers.filter((transfer) => transfer.status === 'inTransit').length;
  return (
    count > 0 && <Badge tone="warning" label={t('stockTransfers.inTransitCount', { count })} />
  );
}

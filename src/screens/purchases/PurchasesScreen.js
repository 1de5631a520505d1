import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { usePurchases } from '../../hooks/usePurchases';
import { useHasDraft } from '../../hooks/useSavedDraft';
import { formatMoney } from '../../utils/formatNumber';
import { DocumentRow } from '../stock/DocumentRow';
import { FigureColumn } from '../stock/FigureColumn';
import { PurchaseStatusBadge } from './PurchaseStatusBadge';

export function PurchasesScreen({ navigation }) {
  const { t } = useTranslation();
  const purchasesQuery = usePurchases();
  const hasDraft = useHasDraft('purchase');

  return (
    <Screen
      title={t('purchases.title')}
      scroll={false}
      footer={
        <Button
          icon={hasDraft ? 'create-outline' : 'add'}
          title={t(hasDraft ? 'purchases.resume' : 'purchases.new')}
          onPress={() => navigation.navigate('PurchaseForm')}
        />
      }
    >
      <PagedList
        query={purchasesQuery}
        renderItem={({ item }) => (
          <PurchaseRow
            purchase={item}
            onPress={() => navigation.navigate('PurchaseDetail', { purchaseId: item.id })}
          />
        )}
        empty={
          <EmptyState
            icon="download-outline"
            title={t('purchases.emptyTitle')}
            message={t('purchases.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function PurchaseRow({ purchase, onPress }) {
  const { t } = useTranslation();
  const isReversed = purchase.reversedAt !== null;

  return (
    <DocumentRow
      document={purchase}
      title={purchase.supplierName ?? t('suppliers.none')}
      trailing={
        <FigureColumn
          figure={formatMoney(purchase.total)}
          color={isReversed ? 'textSecondary' : 'text'}
        >
          {isReversed && <PurchaseStatusBadge purchase={purchase} />}
        </FigureColumn>
      }
      onPress={onPress}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useCategories } from '../../hooks/useCatalog';
import { useHasDraft } from '../../hooks/useSavedDraft';
import { useStockCounts } from '../../hooks/useStockCounts';
import { useStockDraft } from '../../hooks/useStockDraft';
import { formatMoney } from '../../utils/formatNumber';
import { DocumentRow } from '../stock/DocumentRow';
import { FigureColumn, getDifferenceColor } from '../stock/FigureColumn';

export function StockCountsScreen({ navigation }) {
  const { t } = useTranslation();
  const countsQuery = useStockCounts();
  const hasDraft = useHasDraft('count');
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  const openCount = () => navigation.navigate('StockCountForm');

  const footer = hasDraft ? (
    <Button icon="create-outline" title={t('stockCounts.resume')} onPress={openCount} />
  ) : (
    <Button icon="add" title={t('stockCounts.start')} onPress={() => setIsChoosingScope(true)} />
  );

  return (
    <Screen title={t('stockCounts.title')} scroll={false} footer={footer}>
      <PagedList
        query={countsQuery}
        renderItem={({ item: count }) => (
          <DocumentRow
            document={count}
            title={count.categoryName ?? t('stockCounts.allProducts')}
            trailing={
              <FigureColumn
                figure={formatMoney(count.differenceCost)}
                color={getDifferenceColor(count.differenceCost)}
              />
            }
            onPress={() => navigation.navigate('StockCountDetail', { stockCountId: count.id })}
          />
        )}
        empty={
          <EmptyState
            icon="clipboard-outline"
            title={t('stockCounts.emptyTitle')}
            message={t('stockCounts.emptyMessage')}
          />
        }
      />
      {isChoosingScope && (
        <ScopeSheet onStarted={openCount} onClose={() => setIsChoosingScope(false)} />
      )}
    </Screen>
  );
}

function ScopeSheet({ onStarted, onClose }) {
  const { t } = useTranslation();
  const categories = useCategories().filter((category) => category.productCount > 0);
  const draft = useStockDraft('count');

  function startCount(category) {
    draft.setFields({ categoryId: category?.id, categoryName: category?.name });
    onStarted();
  }

  const actions = [
    {
      icon: 'storefront-outline',
      label: t('stockCounts.allProducts'),
      onPress: () => startCount(null),
    },
    ...categories.map((category) => ({
      icon: 'pricetag-outline',
      label: category.name,
      onPress: () => startCount(category),
    })),
  ];

  return (
    <ActionSheet visible title={t('stockCounts.chooseScope')} actions={actions} onClose={onClose} />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useCategories } from '../../hooks/useCatalog';
import { useStockCounts } from '../../hooks/useStockCounts';
import { useStockDraft } from '../../hooks/useStockDraft';
import { formatMoney } from '../../utils/formatNumber';
import { DocumentRow } from '../stock/DocumentParts';
import { FigureColumn, getDifferenceColor } from '../stock/FigureColumn';
import { PagedList } from '../../components/PagedList';

export function StockCountsScreen({ navigation }) {
  const { t } = useTranslation();
  const countsQuery = useStockCounts();
  const draft = useStockDraft('count');
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  const openCount = () => navigation.navigate('StockCountForm');

  function startCount(category) {
    draft.setFields({ categoryId: category?.id, categoryName: category?.name });
    openCount();
  }

  const footer = draft.id ? (
    <Button icon="create-outline" title={t('stockCounts.resume')} onPress={openCount} />
  ) : (
    <Button icon="add" title={t('stockCounts.start')} onPress={() => setIsChoosingScope(true)} />
  );

  return (
    <Screen title={t('stockCounts.title')} scroll={false} footer={draft.isLoaded && footer}>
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
      <ScopeSheet
        visible={isChoosingScope}
        onChoose={startCount}
        onClose={() => setIsChoosingScope(false)}
      />
    </Screen>
  );
}

function ScopeSheet({ visible, onChoose, onClose }) {
  const { t } = useTranslation();
  const categories = useCategories().filter((category) => category.productCount > 0);
  const actions = [
    {
      icon: 'storefront-outline',
      label: t('stockCounts.allProducts'),
      onPress: () => onChoose(null),
    },
    ...categories.map((category) => ({
      icon: 'pricetag-outline',
      label: category.name,
      onPress: () => onChoose(category),
    })),
  ];

  return (
    <ActionSheet
      visible={visible}
      title={t('stockCounts.chooseScope')}
      actions={actions}
      onClose={onClose}
    />
  );
}

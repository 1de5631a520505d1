import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useStockCount } from '../../hooks/useStockCounts';
import { DocumentCard } from '../stock/DocumentCard';
import { formatDocumentTitle } from '../stock/formatDocumentTitle';
import { CountLineList } from './CountLineList';
import { CountTotals } from './CountTotals';

export function StockCountDetailScreen({ route }) {
  const { t } = useTranslation();
  const countQuery = useStockCount(route.params.stockCountId);
  const badge = <Badge tone="success" label={t('stockCounts.postedStatus')} />;

  return (
    <Screen
      title={formatDocumentTitle(t('stockCounts.document'), countQuery.data?.number)}
      subtitle={countQuery.data?.categoryName}
      scroll={false}
    >
      <QueryState query={countQuery}>
        {(count) => (
          <CountLineList
            lines={count.lines}
            onRefresh={countQuery.refetch}
            header={
              <DocumentCard document={count} badge={badge}>
                <CountTotals lines={count.lines} />
              </DocumentCard>
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

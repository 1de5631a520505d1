import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Badge } from '../../components/Badge';
import { formatNumber } from '../../utils/formatNumber';

export function LowStockSection({ products, totalCount, showsStore }) {
  const { t } = useTranslation();
  const detail =
    totalCount > products.length
      ? t('reports.lowestOfTotal', {
          shownCount: products.length,
          totalCount: formatNumber(totalCount),
        })
      : t('reports.stockNow');

  return (
    <Section title={t('reports.lowStock')} detail={detail}>
      {products.length === 0 ? (
        <Banner tone="success" message={t('reports.noLowStock')} />
      ) : (
        <ListCard>
          {products.map(({ id, name, storeName, stock }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={showsStore && storeName}
              trailing={
                <Badge
                  tone={stock > 0 ? 'warning' : 'error'}
                  label={t('reports.stockLeft', { stock: formatNumber(stock) })}
                />
              }
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}

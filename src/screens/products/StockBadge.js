import { getStockLevel } from '@palmtill/domain';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { useActiveStore } from '../../hooks/useActiveStore';

/** The look of the badge, for each stock level that has one. */
export const STOCK_BADGE_PROPS = {
  low: { tone: 'warning' },
  out: { tone: 'error' },
  negative: { tone: 'error', icon: 'warning' },
};

export function useStockLevel(product) {
  return getStockLevel(product, useActiveStore().lowStockThreshold);
}

export function StockBadge({ product }) {
  const { t } = useTranslation();
  const level = useStockLevel(product);
  const badgeProps = STOCK_BADGE_PROPS[level];
  return badgeProps ? <Badge label={t(`products.stockLevels.${level}`)} {...badgeProps} /> : null;
}

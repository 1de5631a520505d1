import { calculateStockValue } from '@palmtill/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { HeroAmount } from '../../components/HeroAmount';
import { Text } from '../../components/Text';
import { useProducts } from '../../hooks/useCatalog';
import { formatMoney } from '../../utils/formatNumber';

export function StockValueCard() {
  const { t } = useTranslation();
  const products = useProducts();
  const { costValue, retailValue, unitCount, uncostedProductCount } = useMemo(
    () => calculateStockValue(products),
    [products],
  );

  return (
    <Card gap="xs">
      <HeroAmount
        label={t('stock.valueAtCost')}
        amount={costValue}
        caption={`${t('stock.itemCount', { count: unitCount })} · ${t('stock.retailValue', { amount: formatMoney(retailValue) })}`}
      />
      {uncostedProductCount > 0 && (
        <Text variant="small" color="warning">
          {t('stock.uncostedProducts', { count: uncostedProductCount })}
        </Text>
      )}
    </Card>
  );
}

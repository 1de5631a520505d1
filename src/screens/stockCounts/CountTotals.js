import { sumCountDifferences } from '@palmtill/domain';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { HeroAmount } from '../../components/HeroAmount';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { formatMoney, formatNumber } from '../../utils/formatNumber';

export function CountTotals({ lines }) {
  const { t } = useTranslation();
  const { shortage, surplus } = sumCountDifferences(lines);
  const differingLines = lines.filter((line) => line.countedQty !== line.expectedQty);
  const uncostedCount = differingLines.filter((line) => line.unitCost === null).length;

  return (
    <Column gap="xs">
      <HeroAmount
        label={t('stockCounts.differenceAtCost')}
        amount={surplus.cost - shortage.cost}
        caption={t('stockCounts.differingProducts', {
          differing: formatNumber(differingLines.length),
          count: lines.length,
        })}
      />
      {shortage.qty > 0 && (
        <ValueRow
          label={t('stockCounts.shortage', { count: shortage.qty })}
          value={formatMoney(-shortage.cost)}
        />
      )}
      {surplus.qty > 0 && (
        <ValueRow
          label={t('stockCounts.surplus', { count: surplus.qty })}
          value={formatMoney(surplus.cost)}
        />
      )}
      {uncostedCount > 0 && (
        <Text variant="small" color="warning">
          {t('stock.uncostedProducts', { count: uncostedCount })}
        </Text>
      )}
    </Column>
  );
}

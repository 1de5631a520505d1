import { sumCountDifferences } from '@palmtill/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { HeroAmount } from '../../components/HeroAmount';
import { List } from '../../components/List';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { formatMoney, formatNumber, formatSignedNumber } from '../../utils/formatNumber';
import { DocumentLineRow } from '../stock/DocumentParts';
import { FigureColumn, getDifferenceColor } from '../stock/FigureColumn';

function getDifference({ countedQty, expectedQty }) {
  return countedQty - expectedQty;
}

function getDifferenceCost(line) {
  return getDifference(line) * (line.unitCost ?? 0);
}

function compareByDifference(left, right) {
  return (
    Math.abs(getDifferenceCost(right)) - Math.abs(getDifferenceCost(left)) ||
    Math.abs(getDifference(right)) - Math.abs(getDifference(left))
  );
}

/** A count's lines, the costliest difference first. */
export function CountLineList({ lines, header, onRefresh }) {
  const sortedLines = useMemo(() => [...lines].sort(compareByDifference), [lines]);

  return (
    <List
      data={sortedLines}
      keyExtractor={(line) => line.productId}
      renderItem={({ item }) => <CountLineRow line={item} />}
      header={header}
      onRefresh={onRefresh}
    />
  );
}

export function CountTotals({ lines }) {
  const { t } = useTranslation();
  const { shortage, surplus } = sumCountDifferences(lines);
  const differingLines = lines.filter((line) => getDifference(line) !== 0);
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

function CountLineRow({ line }) {
  const { t } = useTranslation();
  const difference = getDifference(line);
  const cost = getDifferenceCost(line);

  return (
    <DocumentLineRow
      line={line}
      subtitle={t('stockCounts.lineQuantities', {
        expected: formatNumber(line.expectedQty),
        counted: formatNumber(line.countedQty),
      })}
      trailing={
        <FigureColumn
          figure={formatSignedNumber(difference)}
          color={getDifferenceColor(difference)}
          caption={cost !== 0 && formatMoney(cost)}
        />
      }
    />
  );
}

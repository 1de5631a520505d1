import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '../../components/List';
import { formatMoney, formatNumber, formatSignedNumber } from '../../utils/formatNumber';
import { usePagedList } from '../products/usePagedList';
import { DocumentLineRow } from '../stock/DocumentLineRow';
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
export function CountLineList({ lines, header, onRefresh, onPressLine }) {
  const sortedLines = useMemo(() => [...lines].sort(compareByDifference), [lines]);
  const listProps = usePagedList(sortedLines);

  return (
    <List
      {...listProps}
      keyExtractor={(line) => line.productId}
      renderItem={({ item }) => (
        <CountLineRow line={item} onPress={onPressLine && (() => onPressLine(item))} />
      )}
      header={header}
      onRefresh={onRefresh}
    />
  );
}

function CountLineRow({ line, onPress }) {
  const { t } = useTranslation();
  const difference = getDifference(line);
  const cost = getDifferenceCost(line);

  return (
    <DocumentLineRow
      line={line}
      onPress={onPress}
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

import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { formatNumber } from '../../utils/formatNumber';
import { DocumentLineRow } from '../stock/DocumentLineRow';
import { FigureColumn } from '../stock/FigureColumn';

/** Shows the quantity sent or, once `line.receivedQty` is set, the quantity that arrived. */
export function TransferLineRow({ line, onPress }) {
  const { t } = useTranslation();
  const qty = line.receivedQty ?? line.qty;
  const missingQty = line.qty - qty;

  return (
    <DocumentLineRow
      line={line}
      subtitle={
        line.receivedQty !== null && t('stockTransfers.sentQty', { qty: formatNumber(line.qty) })
      }
      trailing={
        <FigureColumn figure={formatNumber(qty)}>
          {missingQty > 0 && (
            <Badge
              tone="error"
              label={t('stockTransfers.missingQty', { qty: formatNumber(missingQty) })}
            />
          )}
        </FigureColumn>
      }
      chevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}

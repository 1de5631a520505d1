import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { formatNumber } from '../../utils/formatNumber';
import { ReceiptLine } from './ReceiptLine';

export function AllowanceLines({ lines }) {
  const { t } = useTranslation();

  return (
    <Column gap="xs">
      {lines.map(({ lineId, name, qty, amount }) => (
        <ReceiptLine
          key={lineId}
          name={name}
          amount={amount}
          detail={t(qty === 0 ? 'allowances.priceReduction' : 'allowances.returnedQty', {
            qty: formatNumber(qty),
          })}
        />
      ))}
    </Column>
  );
}

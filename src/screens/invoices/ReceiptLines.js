import { getLineTaxType, hasExactUnitPrice } from '@palmtill/domain';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { ValueRow } from '../../components/ValueRow';
import { formatPayableRate } from '../../utils/formatPayableRate';
import { formatMoney, formatNumber } from '../../utils/formatNumber';
import { ReceiptLine } from './ReceiptLine';

function getLineDetail(t, line, taxType) {
  const qty = formatNumber(line.qty);
  const price = hasExactUnitPrice(line) ? `${qty} × ${formatNumber(line.unitPrice)}` : `× ${qty}`;
  const isExempt = getLineTaxType(line, taxType) === 'exempt';
  return isExempt ? `${t('invoices.taxExempt')} · ${price}` : price;
}

function getDiscountLabel(t, percent) {
  if (!percent) return t('invoices.discount');
  return t('invoices.percentDiscount', { percent, payableRate: formatPayableRate(percent) });
}

/** The lines, discount, tax and total of an invoice. */
export function ReceiptLines({ invoice }) {
  const { t } = useTranslation();
  const { lines, discount, discountPercent, taxType, taxAmount, total } = invoice;

  return (
    <Column>
      <Column gap="xs">
        {lines.map((line, index) => (
          <ReceiptLine
            key={index}
            name={line.name}
            detail={getLineDetail(t, line, taxType)}
            amount={line.amount}
          />
        ))}
      </Column>
      <Divider dashed />
      <Column gap="xs">
        {discount > 0 && (
          <ValueRow label={getDiscountLabel(t, discountPercent)} value={formatMoney(-discount)} />
        )}
        <ValueRow label={t(`invoices.taxLabels.${taxType}`)} value={formatMoney(taxAmount)} />
        <ValueRow strong label={t('invoices.total')} value={formatMoney(total)} />
      </Column>
    </Column>
  );
}

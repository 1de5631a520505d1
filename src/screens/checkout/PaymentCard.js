import { calculateChangeDue, listCashSuggestions, PAYMENT_METHODS } from '@palmtill/domain';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ValueRow } from '../../components/ValueRow';
import { useCartActions } from '../../hooks/useCart';
import { formatMoney } from '../../utils/formatNumber';
import { CartTextField } from './CartTextField';

export function PaymentCard({ cart, ...cashProps }) {
  const { t } = useTranslation();
  const { setFields } = useCartActions();

  return (
    <Card>
      <SegmentedControl
        label={t('checkout.payment')}
        options={PAYMENT_METHODS.map((value) => ({
          value,
          label: t(`invoices.paymentMethods.${value}`),
        }))}
        value={cart.paymentMethod}
        onChange={(paymentMethod) => setFields({ paymentMethod })}
      />
      {cart.paymentMethod === 'cash' && <CashFields cart={cart} {...cashProps} />}
    </Card>
  );
}

function CashFields({ cart, total, cashReceived, errorCodes }) {
  const { t } = useTranslation();
  const { setFields } = useCartActions();
  const changeDue = calculateChangeDue({ cashReceived, total });

  return (
    <>
      <CartTextField
        cart={cart}
        name="cashReceived"
        errorCodes={errorCodes}
        aria-label={t('checkout.cashReceived')}
        prefix={t('checkout.cashReceived')}
        placeholder={t('checkout.optional')}
        keyboardType="number-pad"
        textAlign="right"
        selectTextOnFocus
      />
      <ChipRow mode="fill">
        {[total, ...listCashSuggestions(total)].map((amount) => (
          <Chip
            key={amount}
            compact
            label={amount === total ? t('checkout.exactCash') : formatMoney(amount)}
            selected={amount === cashReceived}
            onPress={() => setFields({ cashReceived: formatMoney(amount) })}
          />
        ))}
      </ChipRow>
      {changeDue !== null && (
        <ValueRow
          strong
          label={t('checkout.change')}
          value={formatMoney(changeDue)}
          color="success"
        />
      )}
    </>
  );
}

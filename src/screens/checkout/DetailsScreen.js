import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { FooterHint } from '../../components/FooterHint';
import { HeroAmount } from '../../components/HeroAmount';
import { useCart, useCartEvaluation } from '../../hooks/useCart';
import { useTaxIdConfirmation } from '../../hooks/useTaxIdConfirmation';
import { formatMoney } from '../../utils/formatNumber';
import { BuyerCard } from './BuyerCard';
import { CheckoutStep } from './CheckoutStep';
import { DiscountCard } from './DiscountCard';
import { PaymentCard } from './PaymentCard';

export function DetailsScreen({ navigation }) {
  const { t } = useTranslation();
  const cart = useCart();
  const { sale, totals, itemCount, errorCodes, isValid } = useCartEvaluation(cart);
  const { confirmTaxId, dialogProps } = useTaxIdConfirmation();

  function handleNext() {
    confirmTaxId(sale.buyerTaxId, () => navigation.navigate('CheckoutConfirm'));
  }

  const caption =
    totals.discount > 0
      ? t('checkout.discountCaption', {
          subtotal: formatMoney(totals.subtotal),
          discount: formatMoney(totals.discount),
        })
      : t('checkout.itemCount', { count: itemCount });
  const footer = (
    <>
      {!isValid && <FooterHint text={t('checkout.checkFields')} />}
      <Button title={t('common.next')} disabled={!isValid} onPress={handleNext} />
    </>
  );

  return (
    <CheckoutStep index={2} title={t('checkout.detailsTitle')} footer={footer}>
      <HeroAmount amount={totals.total} caption={caption} align="center" />
      <DiscountCard cart={cart} discount={sale.discount} errorCodes={errorCodes} />
      <BuyerCard cart={cart} errorCodes={errorCodes} />
      <PaymentCard
        cart={cart}
        total={totals.total}
        cashReceived={sale.cashReceived}
        errorCodes={errorCodes}
      />
      <Dialog {...dialogProps} message={t('checkout.taxIdDoubtMessage')} />
    </CheckoutStep>
  );
}

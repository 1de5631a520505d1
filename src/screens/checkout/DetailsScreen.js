import { hasValidTaxIdChecksum } from '@palmtill/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { FooterHint } from '../../components/FooterHint';
import { HeroAmount } from '../../components/HeroAmount';
import { useCart, useCartEvaluation } from '../../hooks/useCart';
import { formatMoney } from '../../utils/formatNumber';
import { BuyerCard } from './BuyerCard';
import { CheckoutStep } from './CheckoutStep';
import { DiscountCard } from './DiscountCard';
import { PaymentCard } from './PaymentCard';

export function DetailsScreen({ navigation }) {
  const { t } = useTranslation();
  const cart = useCart();
  const { sale, totals, itemCount, errorCodes, isValid } = useCartEvaluation(cart);
  const [isTaxIdDialogVisible, setIsTaxIdDialogVisible] = useState(false);

  function openConfirmStep() {
    setIsTaxIdDialogVisible(false);
    navigation.navigate('CheckoutConfirm');
  }

  function handleNext() {
    if (sale.buyerTaxId && !hasValidTaxIdChecksum(sale.buyerTaxId)) {
      setIsTaxIdDialogVisible(true);
    } else {
      openConfirmStep();
    }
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
      <Dialog
        visible={isTaxIdDialogVisible}
        icon="help-circle-outline"
        tone="warning"
        title={t('checkout.taxIdDoubtTitle')}
        message={t('checkout.taxIdDoubtMessage', { taxId: sale.buyerTaxId })}
        confirmLabel={t('checkout.useAnyway')}
        cancelLabel={t('common.edit')}
        onConfirm={openConfirmStep}
        onCancel={() => setIsTaxIdDialogVisible(false)}
      />
    </CheckoutStep>
  );
}

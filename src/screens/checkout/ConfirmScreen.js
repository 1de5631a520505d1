import { BUYER_FIELDS, calculateChangeDue, hasProof } from '@palmtill/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { HeroAmount } from '../../components/HeroAmount';
import { ValueRow } from '../../components/ValueRow';
import { useCartActions, useCartEvaluation } from '../../hooks/useCart';
import { formatMoney } from '../../utils/formatNumber';
import { ReceiptLines } from '../invoices/ReceiptLines';
import { CheckoutStep } from './CheckoutStep';
import { HoldToConfirmButton } from './HoldToConfirmButton';
import { useConfirmSale } from './useConfirmSale';

export function ConfirmScreen() {
  const { t } = useTranslation();
  // A snapshot keeps the summary on screen while the issued cart is being cleared.
  const [cart] = useState(useCartActions().getCart);
  const { sale, totals } = useCartEvaluation(cart);
  const { confirmSale, error } = useConfirmSale();
  const discountPercent = sale.discount.type === 'percent' ? sale.discount.value : null;

  const footer = (
    <>
      <ErrorBanner error={error} />
      <HoldToConfirmButton
        dialogTitle={t('checkout.issueTitle', { total: formatMoney(totals.total) })}
        onConfirm={() => confirmSale(sale)}
      />
    </>
  );

  return (
    <CheckoutStep index={3} title={t('common.confirm')} footer={footer}>
      <HeroAmount label={t('checkout.total')} amount={totals.total} align="center" />
      <Card>
        <ReceiptLines invoice={{ ...sale, ...totals, discountPercent }} />
      </Card>
      <SaleDetails sale={sale} total={totals.total} />
      {!hasProof(sale) && (
        <Banner
          icon={sale.carrier ? 'phone-portrait-outline' : 'heart-outline'}
          message={t(sale.carrier ? 'checkout.carrierNotice' : 'checkout.donationNotice')}
        />
      )}
    </CheckoutStep>
  );
}

function SaleDetails({ sale, total }) {
  const { t } = useTranslation();
  const { cashReceived, paymentMethod } = sale;
  const changeDue = calculateChangeDue({ cashReceived, total });

  return (
    <Card gap="sm">
      {BUYER_FIELDS.filter((field) => sale[field]).map((field) => (
        <ValueRow
          key={field}
          label={t(`checkout.buyerFields.${field}.label`)}
          value={sale[field]}
        />
      ))}
      <ValueRow
        label={t('checkout.payment')}
        value={t(`invoices.paymentMethods.${paymentMethod}`)}
      />
      {changeDue !== null && (
        <>
          <ValueRow label={t('checkout.cashReceived')} value={formatMoney(cashReceived)} />
          <ValueRow label={t('checkout.change')} value={formatMoney(changeDue)} color="success" />
        </>
      )}
    </Card>
  );
}

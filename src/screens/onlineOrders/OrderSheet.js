import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { InvoicedOrderActions } from './InvoicedOrderActions';
import { OrderBuyerSheet } from './OrderBuyerSheet';
import { OrderLines } from './OrderLines';
import { useDescribeCause } from './useDescribeCause';

const TONES_BY_STATUS = { faulty: 'error', needsCorrection: 'warning', skipped: 'neutral' };

export function OrderSheet({ importId, order, onClose }) {
  const { t } = useTranslation();
  const describeCause = useDescribeCause();
  const [isEditingBuyer, setIsEditingBuyer] = useState(false);
  const { status, cause, correction, invoice } = order;
  const hasBuyerFault = correction === 'buyer';

  if (isEditingBuyer) {
    return (
      <OrderBuyerSheet importId={importId} order={order} onClose={() => setIsEditingBuyer(false)} />
    );
  }

  const editButton = (hasBuyerFault || status === 'ready') && (
    <Button
      variant={hasBuyerFault ? 'primary' : 'secondary'}
      title={t('onlineOrders.buyer.edit')}
      onPress={() => setIsEditingBuyer(true)}
    />
  );
  const footer = invoice ? <InvoicedOrderActions order={order} onNavigate={onClose} /> : editButton;

  return (
    <BottomSheet visible title={order.orderNumber} footer={footer} onClose={onClose}>
      {cause && <Banner tone={TONES_BY_STATUS[status]} message={describeCause(cause)} />}
      {status === 'voided' && (
        <Banner
          tone="warning"
          message={t('onlineOrders.voidedNotice', { number: invoice.number })}
        />
      )}
      {status === 'ready' && <Banner tone="success" message={t('onlineOrders.readyNotice')} />}
      {status === 'faulty' && !hasBuyerFault ? (
        <Banner tone="neutral" message={t('onlineOrders.faultyAdvice')} />
      ) : (
        <OrderLines order={order} />
      )}
    </BottomSheet>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { InvoicedOrderActions } from './InvoicedOrderActions';
import { OrderBuyerSheet } from './OrderBuyerSheet';
import { OrderLines } from './OrderLines';
import { OrderStatusBanner } from './OrderStatusBanner';

export function OrderSheet({ importId, order, onClose }) {
  const { t } = useTranslation();
  const [isEditingBuyer, setIsEditingBuyer] = useState(false);
  const { status, correction, invoice } = order;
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
      <OrderStatusBanner order={order} />
      {status === 'faulty' && !hasBuyerFault ? (
        <Banner tone="neutral" message={t('onlineOrders.faultyAdvice')} />
      ) : (
        <OrderLines order={order} />
      )}
    </BottomSheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { OrderLines } from './OrderLines';
import { useDescribeCause } from './useDescribeCause';

const TONES_BY_STATUS = { faulty: 'error', needsCorrection: 'warning', skipped: 'neutral' };
const ROUTES_BY_CORRECTION = { void: 'VoidInvoice', allowance: 'Allowance' };

export function OrderSheet({ order, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeCause = useDescribeCause();
  const { status, cause, correction, invoice } = order;

  function openInvoiceRoute(routeName) {
    onClose();
    navigation.navigate(routeName, { invoiceId: invoice.id });
  }

  const footer = invoice && (
    <ButtonRow>
      <Button
        variant="secondary"
        title={t('onlineOrders.viewInvoice')}
        onPress={() => openInvoiceRoute('InvoiceDetail')}
      />
      {Boolean(correction) && (
        <Button
          title={t(`onlineOrders.corrections.${correction}`)}
          onPress={() => openInvoiceRoute(ROUTES_BY_CORRECTION[correction])}
        />
      )}
    </ButtonRow>
  );

  return (
    <BottomSheet visible title={order.orderNumber} footer={footer} onClose={onClose}>
      {cause && <Banner tone={TONES_BY_STATUS[status]} message={describeCause(cause)} />}
      {status === 'faulty' ? (
        <Banner tone="neutral" message={t('onlineOrders.faultyAdvice')} />
      ) : (
        <OrderLines order={order} />
      )}
    </BottomSheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useReissueInvoice } from './useReissueInvoice';

export function ReissueButton({ invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reissueInvoice = useReissueInvoice();

  // A cart has no order number, so an order reissued at checkout could be invoiced twice.
  if (invoice.orderNumber) {
    return (
      <Button
        icon="globe-outline"
        variant="secondary"
        title={t('invoices.reissueOrder')}
        onPress={() => navigation.navigate('OnlineOrders')}
      />
    );
  }
  return (
    <Button
      icon="cart-outline"
      variant="secondary"
      title={t('invoices.reissue')}
      onPress={() => reissueInvoice(invoice)}
    />
  );
}

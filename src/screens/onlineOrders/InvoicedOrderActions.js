import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useDetachOrderInvoice } from '../../hooks/useOnlineOrders';

const ROUTES_BY_CORRECTION = { void: 'VoidInvoice', allowance: 'Allowance' };

export function InvoicedOrderActions({ order: { status, correction, invoice }, onNavigate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const detaching = useDetachOrderInvoice();

  function openInvoiceRoute(routeName) {
    onNavigate();
    navigation.navigate(routeName, { invoiceId: invoice.id });
  }

  return (
    <>
      <ErrorBanner error={detaching.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          title={t('onlineOrders.viewInvoice')}
          onPress={() => openInvoiceRoute('InvoiceDetail')}
        />
        {status === 'needsCorrection' && (
          <Button
            title={t(`onlineOrders.corrections.${correction}`)}
            onPress={() => openInvoiceRoute(ROUTES_BY_CORRECTION[correction])}
          />
        )}
        {status === 'voided' && (
          <Button
            title={t('onlineOrders.invoiceAgain')}
            loading={detaching.isPending}
            onPress={() => detaching.mutate(invoice.id)}
          />
        )}
      </ButtonRow>
    </>
  );
}

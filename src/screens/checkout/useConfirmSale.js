import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useCartActions, useOpenShiftId } from '../../hooks/useCart';
import { useIssueInvoice } from '../../hooks/useIssueInvoice';
import { usePrintAfterSale } from '../../hooks/usePrintAfterSale';
import { useToast } from '../../hooks/useToast';

/** Issues a sale, returns to Step 1 and starts printing. Nothing here waits for the printer. */
export function useConfirmSale() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { recordSale } = useCartActions();
  const issueInvoice = useIssueInvoice();
  const printAfterSale = usePrintAfterSale();
  const toast = useToast();
  const openShiftId = useOpenShiftId();
  const [error, setError] = useState(null);
  const isConfirmed = useRef(false);

  function finishSale(invoice) {
    const message = t('checkout.issuedToast', { number: invoice.number });
    recordSale(invoice);
    haptics.playSuccess();
    toast.showSuccess(message);
    navigation.popTo('Checkout');
    printAfterSale(invoice, { onDeferred: (detail) => toast.showSuccess(message, detail) });
  }

  function failSale(issueError) {
    isConfirmed.current = false;
    haptics.playError();
    setError(issueError);
  }

  function confirmSale(sale) {
    // Issuing is idempotent, but a second call would print a second copy.
    if (!isConfirmed.current) {
      isConfirmed.current = true;
      issueInvoice({ ...sale, shiftId: sale.shiftId ?? openShiftId }).then(finishSale, failSale);
    }
  }

  return { confirmSale, error };
}

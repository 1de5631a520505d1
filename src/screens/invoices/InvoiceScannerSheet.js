import {
  getCarrierType,
  isRightQrCode,
  parseInvoiceCode,
  parseSellerTaxId,
} from '@palmtill/domain';
import { useTranslation } from 'react-i18next';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useFindInvoiceByCode } from '../../hooks/useInvoices';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { ScannerSheet } from '../scanner/ScannerSheet';

function rejectCode(message) {
  return { status: 'rejected', message };
}

/** Scans a proof's barcode or left QR code, or the carrier of a customer who has no paper. */
export function InvoiceScannerSheet({ visible, onInvoice, onCarrier, onClose }) {
  const { t } = useTranslation();
  const store = useActiveStore();
  const getErrorMessage = useErrorMessage();
  const findInvoiceByCode = useFindInvoiceByCode();

  function acceptCode(onResult, result) {
    onClose();
    onResult(result);
    return { status: 'accepted' };
  }

  async function handleCode(text) {
    if (isRightQrCode(text)) return { status: 'ignored' };
    if (getCarrierType(text)) return acceptCode(onCarrier, text);

    const code = parseInvoiceCode(text);
    if (!code) return rejectCode(t('lookup.notInvoiceCode'));
    const sellerTaxId = parseSellerTaxId(text);
    if (sellerTaxId && sellerTaxId !== store.taxId) return rejectCode(t('lookup.otherSeller'));

    try {
      const invoice = await findInvoiceByCode(code);
      if (invoice) return acceptCode(onInvoice, invoice);
      return rejectCode(t('lookup.notIssuedHere', { number: code.number }));
    } catch (error) {
      return rejectCode(getErrorMessage(error));
    }
  }

  return (
    <ScannerSheet
      visible={visible}
      title={t('lookup.scan')}
      hint={t('lookup.scanHint')}
      onCode={handleCode}
      onClose={onClose}
    />
  );
}

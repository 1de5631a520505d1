import {
  getCarrierType,
  isInvoiceNumber,
  isRightQrCode,
  normalizeTypedCode,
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

/**
 * Scans a proof's barcode or left QR code. The carrier of a customer who has no paper, and a typed
 * invoice number, go to `onSearch`.
 */
export function InvoiceScannerSheet({ visible, onInvoice, onSearch, onClose }) {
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
    const search = normalizeTypedCode(text);
    if (getCarrierType(search) || isInvoiceNumber(search)) return acceptCode(onSearch, search);

    const code = parseInvoiceCode(text);
    if (!code) return rejectCode(t('lookup.notInvoiceCode'));
    const sellerTaxId = parseSellerTaxId(text);
    if (sellerTaxId && sellerTaxId !== store.taxId) return rejectCode(t('lookup.otherSeller'));

    try {
      const invoice = await findInvoiceByCode(code);
      if (invoice) return acceptCode(onInvoice, invoice);
      return rejectCode(t('lookup.notIssuedHere', { number: code.number }));
    } catch (error) {
      const isOffline = error.kind === 'network';
      return rejectCode(isOffline ? t('lookup.offlineNoMatch') : getErrorMessage(error));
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

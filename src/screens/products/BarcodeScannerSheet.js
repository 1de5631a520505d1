import { useTranslation } from 'react-i18next';
import { ScannerSheet } from '../scanner/ScannerSheet';

/** Reads one barcode, passes it to `onScan` and closes. */
export function BarcodeScannerSheet({ visible, onScan, onClose }) {
  const { t } = useTranslation();

  function handleCode(text) {
    onScan(text);
    onClose();
    return { status: 'accepted' };
  }

  return (
    <ScannerSheet
      visible={visible}
      title={t('products.scanBarcode')}
      hint={t('products.scanHint')}
      onCode={handleCode}
      onClose={onClose}
    />
  );
}

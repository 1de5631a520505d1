import { hasValidTaxIdChecksum } from '@palmtill/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Puts a confirmation before `saveValues(values)` when `values.taxId` is new and fails the
 * checksum. Returns the form's submit handler and the props of the `Dialog` to render.
 */
export function useTaxIdConfirmation(saveValues, savedTaxId) {
  const { t } = useTranslation();
  const [unconfirmedValues, setUnconfirmedValues] = useState(null);

  function submitValues(values) {
    if (values.taxId === savedTaxId || hasValidTaxIdChecksum(values.taxId)) {
      saveValues(values);
    } else {
      setUnconfirmedValues(values);
    }
  }

  function confirmValues() {
    setUnconfirmedValues(null);
    saveValues(unconfirmedValues);
  }

  const dialogProps = {
    visible: unconfirmedValues !== null,
    icon: 'help-outline',
    tone: 'warning',
    title: t('stores.checksumTitle', { taxId: unconfirmedValues?.taxId }),
    message: t('stores.checksumMessage'),
    confirmLabel: t('stores.checksumConfirm'),
    cancelLabel: t('common.edit'),
    onConfirm: confirmValues,
    onCancel: () => setUnconfirmedValues(null),
  };
  return { submitValues, dialogProps };
}

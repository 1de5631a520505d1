import { hasValidTaxIdChecksum } from '@palmtill/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * `confirmTaxId(taxId, onConfirmed)` asks first if `taxId` fails the checksum, and otherwise, or
 * without a `taxId`, continues at once. Render a `Dialog` with `dialogProps` and a `message`.
 */
export function useTaxIdConfirmation() {
  const { t } = useTranslation();
  const [pendingRequest, setPendingRequest] = useState(null);

  function confirmTaxId(taxId, onConfirmed) {
    if (!taxId || hasValidTaxIdChecksum(taxId)) {
      onConfirmed();
    } else {
      setPendingRequest({ taxId, onConfirmed });
    }
  }

  function handleConfirm() {
    setPendingRequest(null);
    pendingRequest.onConfirmed();
  }

  const dialogProps = {
    visible: pendingRequest !== null,
    icon: 'help-circle-outline',
    tone: 'warning',
    title: t('stores.checksumTitle', { taxId: pendingRequest?.taxId }),
    confirmLabel: t('stores.checksumConfirm'),
    cancelLabel: t('common.edit'),
    onConfirm: handleConfirm,
    onCancel: () => setPendingRequest(null),
  };
  return { confirmTaxId, dialogProps };
}

import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { usePrinter } from '../../hooks/usePrinter';
import { useForgetPrinter } from '../../hooks/usePrinterMutations';

export function ForgetPrinterDialog({ visible, onClose }) {
  const { t } = useTranslation();
  const { pairedPrinter } = usePrinter();
  const forgetting = useForgetPrinter();

  return (
    <Dialog
      destructive
      visible={visible && Boolean(pairedPrinter)}
      icon="print-outline"
      title={t('printer.forget.title', { name: pairedPrinter?.name })}
      message={t('printer.forget.message')}
      confirmLabel={t('printer.forget.action')}
      loading={forgetting.isPending}
      onConfirm={() => forgetting.mutate(undefined, { onSettled: onClose })}
      onCancel={onClose}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { useVoidAllowance } from '../../hooks/useInvoiceMutations';
import { useSuccessEffect } from '../../hooks/useSuccessEffect';
import { useToast } from '../../hooks/useToast';
import { formatMoney } from '../../utils/formatNumber';
import { useVoidReasonForm, VoidReasonField } from './VoidReasonField';

const PRESET_KEYS = ['wrongAmount', 'returnCancelled'];

export function VoidAllowanceDialog({ invoice, allowance, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useVoidReasonForm();
  const mutation = useVoidAllowance(invoice, allowance.id);

  useSuccessEffect(mutation, () => {
    toast.showSuccess(t('allowances.voided'));
    onClose();
  });

  return (
    <Dialog
      visible
      destructive
      icon="ban-outline"
      title={t('allowances.voidTitle', { amount: formatMoney(allowance.amount) })}
      message={t('allowances.voidMessage')}
      confirmLabel={t('invoices.void')}
      loading={mutation.isPending}
      error={mutation.error}
      onConfirm={form.handleSubmit((fields) => mutation.mutate(fields))}
      onCancel={onClose}
    >
      <VoidReasonField form={form} presetKeys={PRESET_KEYS} />
    </Dialog>
  );
}

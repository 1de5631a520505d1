import { buildAllowance, getAllowableAmount, sumBy, toInvoiceSummary } from '@palmtill/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { FooterHint } from '../../components/FooterHint';
import { Screen } from '../../components/Screen';
import { ValueRow } from '../../components/ValueRow';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSuccessEffect } from '../../hooks/useSuccessEffect';
import { useToast } from '../../hooks/useToast';
import { formatMoney } from '../../utils/formatNumber';
import { AllowanceLineList } from './AllowanceLineList';
import { AllowanceLines } from './AllowanceLines';
import { InvoiceSummaryCard } from './InvoiceSummaryCard';
import { useAllowanceForm } from './useAllowanceForm';

export function AllowanceForm({ invoice, mutation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { form, allowableLines, lines, errorCode, selectAllLines } = useAllowanceForm(invoice);
  const [isConfirming, setIsConfirming] = useState(false);

  const amount = formatMoney(sumBy(lines, (line) => line.amount));
  const ruleMessage = errorCode && t(`errors.${errorCode}`);
  const disabledReason = isOnline ? ruleMessage : t('allowances.needsConnection');

  useSuccessEffect(mutation, (allowance) => {
    toast.showSuccess(t('allowances.issued', { amount: formatMoney(allowance.amount) }));
    navigation.goBack();
  });

  function closeDialog() {
    setIsConfirming(false);
    mutation.reset();
  }

  const footer = (
    <>
      <FooterHint text={disabledReason} />
      <ValueRow
        label={t('allowances.remaining')}
        value={formatMoney(getAllowableAmount(invoice))}
      />
      <Button
        title={t('allowances.issue')}
        detail={amount}
        disabled={Boolean(disabledReason)}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <Screen title={t('invoices.allowance')} footer={footer}>
      <InvoiceSummaryCard summary={toInvoiceSummary(invoice)} />
      <AllowanceLineList
        control={form.control}
        lines={allowableLines}
        onSelectAll={selectAllLines}
      />
      <Dialog
        visible={isConfirming && !mutation.isSuccess}
        icon="return-down-back-outline"
        title={t('allowances.confirmTitle', { amount })}
        message={t('allowances.confirmMessage', { number: invoice.number })}
        loading={mutation.isPending}
        error={mutation.error}
        onConfirm={() => mutation.mutate({ lines })}
        onCancel={closeDialog}
      >
        <AllowanceLines lines={buildAllowance(invoice, lines).lines} />
      </Dialog>
      <DiscardChangesDialog when={form.formState.isDirty && !mutation.isSuccess} />
    </Screen>
  );
}

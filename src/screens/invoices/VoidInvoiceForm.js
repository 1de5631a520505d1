import { requiresProofReturn, toInvoiceSummary } from '@palmtill/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Dialog } from '../../components/Dialog';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { FooterHint } from '../../components/FooterHint';
import { Screen } from '../../components/Screen';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePrintStatus } from '../../hooks/usePrinter';
import { useSuccessEffect } from '../../hooks/useSuccessEffect';
import { useToast } from '../../hooks/useToast';
import { formatMoney } from '../../utils/formatNumber';
import { InvoiceSummaryCard } from './InvoiceSummaryCard';
import { useReissueInvoice } from './useReissueInvoice';
import { useVoidReasonForm, VoidReasonField } from './VoidReasonField';

const PRESET_KEYS = ['saleCancelled', 'wrongItems', 'goodsReturned', 'wrongAmount', 'wrongTaxId'];

function getDisabledReasonKey({ isOnline, hasReason, isProofMissing }) {
  if (!isOnline) return 'voids.needsConnection';
  if (!hasReason) return 'voids.reasonRequired';
  return isProofMissing ? 'errors.PROOF_NOT_RETURNED' : null;
}

export function VoidInvoiceForm({ invoice, mutation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const reissueInvoice = useReissueInvoice();
  const { printCount } = usePrintStatus(invoice);
  const form = useVoidReasonForm();
  const { isDirty, isValid: hasReason } = form.formState;
  const [isProofReturned, setIsProofReturned] = useState(false);
  // 'void' or 'reissue' while the dialog is open.
  const [action, setAction] = useState(null);

  const isProofPrinted = requiresProofReturn({ ...invoice, printCount });
  const isProofMissing = isProofPrinted && !isProofReturned;
  const disabledReasonKey = getDisabledReasonKey({ isOnline, hasReason, isProofMissing });

  useSuccessEffect(mutation, (voidRecord) => {
    toast.showSuccess(t('voids.voided', { number: invoice.number }));
    if (action === 'reissue') reissueInvoice({ ...invoice, voidRecord });
    else navigation.goBack();
  });

  function closeDialog() {
    setAction(null);
    mutation.reset();
  }

  return (
    <Screen
      title={t('voids.title')}
      footer={
        <VoidButtons
          canReissue={!invoice.orderNumber}
          disabledReasonKey={disabledReasonKey}
          onAction={setAction}
        />
      }
    >
      <InvoiceSummaryCard summary={toInvoiceSummary(invoice)} />
      {isProofPrinted && (
        <Card padded={false}>
          <ChoiceRow
            role="checkbox"
            title={t('voids.proofReturned')}
            subtitle={t('voids.proofReturnedHint')}
            selected={isProofReturned}
            onPress={() => setIsProofReturned(!isProofReturned)}
          />
        </Card>
      )}
      <Card>
        <VoidReasonField form={form} presetKeys={PRESET_KEYS} />
      </Card>
      <Dialog
        destructive
        visible={action !== null && !mutation.isSuccess}
        icon="ban-outline"
        title={t('voids.confirmTitle', { number: invoice.number })}
        message={t(action === 'reissue' ? 'voids.reissueMessage' : 'voids.confirmMessage', {
          amount: formatMoney(invoice.total),
        })}
        confirmLabel={t('voids.title')}
        loading={mutation.isPending}
        error={mutation.error}
        onConfirm={form.handleSubmit(({ reason }) => mutation.mutate({ reason, isProofReturned }))}
        onCancel={closeDialog}
      />
      <DiscardChangesDialog when={isDirty && !mutation.isSuccess} />
    </Screen>
  );
}

function VoidButtons({ canReissue, disabledReasonKey, onAction }) {
  const { t } = useTranslation();
  const isDisabled = disabledReasonKey !== null;

  return (
    <>
      <FooterHint text={isDisabled && t(disabledReasonKey)} />
      <ButtonRow>
        {canReissue && (
          <Button
            variant="secondary"
            title={t('voids.voidAndReissue')}
            disabled={isDisabled}
            onPress={() => onAction('reissue')}
          />
        )}
        <Button
          variant="destructive"
          title={t('invoices.void')}
          disabled={isDisabled}
          onPress={() => onAction('void')}
        />
      </ButtonRow>
    </>
  );
}

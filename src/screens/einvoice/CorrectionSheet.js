import { zodResolver } from '@hookform/resolvers/zod';
import { buyerSchema, hasProof } from '@palmtill/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormTextField';
import { Text } from '../../components/Text';
import { useToast } from '../../hooks/useToast';
import { useCorrectInvoice } from '../../hooks/useUploads';

/** Corrects a rejected invoice. `onProofRequired` fires when that makes it a paper invoice. */
export function CorrectionSheet({ upload, onClose, onProofRequired }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { invoiceId, number, buyerTaxId } = upload;
  const mutation = useCorrectInvoice();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(buyerSchema),
    defaultValues: { buyerTaxId, carrier: upload.carrier, donationCode: upload.donationCode },
  });

  function submitCorrection(buyer) {
    function finishCorrection() {
      toast.showSuccess(t('einvoice.correction.resent', { number }));
      onClose();
      if (hasProof(buyer) && !hasProof(upload)) onProofRequired(invoiceId);
    }
    const { carrier, donationCode } = buyer;
    mutation.mutate({ invoiceId, carrier, donationCode }, { onSuccess: finishCorrection });
  }

  return (
    <BottomSheet
      visible
      title={t('einvoice.correction.title', { number })}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={mutation.error} />
          <Button
            title={t('einvoice.correction.submit')}
            loading={mutation.isPending}
            onPress={handleSubmit(submitCorrection)}
          />
        </>
      }
    >
      <Text variant="small" color="textSecondary">
        {t('einvoice.correction.hint')}
      </Text>
      <FormTextField
        control={control}
        name="carrier"
        label={t('einvoice.correction.carrier')}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="ascii-capable"
      />
      {!buyerTaxId && (
        <FormTextField
          control={control}
          name="donationCode"
          label={t('einvoice.correction.donationCode')}
          keyboardType="number-pad"
        />
      )}
    </BottomSheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { BUYER_FIELDS, buyerSchema } from '@palmtill/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormTextField';
import { useSetOrderBuyer } from '../../hooks/useOnlineOrders';
import { useTaxIdConfirmation } from '../../hooks/useTaxIdConfirmation';

export function OrderBuyerSheet({ importId, order: { orderKey, orderNumber, buyer }, onClose }) {
  const { t } = useTranslation();
  const saving = useSetOrderBuyer(importId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(buyerSchema),
    defaultValues: buyer,
  });
  const { confirmTaxId, dialogProps } = useTaxIdConfirmation();

  function submitBuyer(fields) {
    const saveBuyer = () => saving.mutate({ orderKey, ...fields }, { onSuccess: onClose });
    confirmTaxId(fields.buyerTaxId, saveBuyer);
  }

  const footer = (
    <>
      <ErrorBanner error={saving.error} />
      <Button
        title={t('common.save')}
        loading={saving.isPending}
        onPress={handleSubmit(submitBuyer)}
      />
    </>
  );

  return (
    <BottomSheet
      visible
      title={t('onlineOrders.buyer.title', { orderNumber })}
      footer={footer}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      {BUYER_FIELDS.map((field) => (
        <FormTextField
          key={field}
          control={control}
          name={field}
          label={t(`onlineOrders.fields.${field}`)}
          placeholder={t(`checkout.buyerFields.${field}.placeholder`)}
          keyboardType={field === 'carrier' ? 'ascii-capable' : 'number-pad'}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      ))}
      <Dialog {...dialogProps} message={t('checkout.taxIdDoubtMessage')} />
    </BottomSheet>
  );
}

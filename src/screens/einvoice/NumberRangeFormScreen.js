import { zodResolver } from '@hookform/resolvers/zod';
import { formatInvoiceNumber, getPeriod, numberRangeSchema } from '@palmtill/domain';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useClockValue } from '../../hooks/useClockValue';
import {
  useCreateNumberRange,
  useNumberRanges,
  useUpdateNumberRange,
} from '../../hooks/useNumberRanges';
import { useToast } from '../../hooks/useToast';
import { DeleteRangeButton } from './DeleteRangeButton';
import { RangeFields } from './RangeFields';
import { SellerApprovalBanner } from './SellerApprovalBanner';
import { SellerSection } from './SellerSection';
import { SplitNewRangeButton } from './SplitNewRangeButton';
import { useSellerForm } from './useSellerForm';

function toFormValues({ period, prefix, start, end }) {
  return {
    period,
    prefix,
    start: formatInvoiceNumber('', start),
    end: formatInvoiceNumber('', end),
  };
}

export function NumberRangeFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { random } = useServices();
  const store = useActiveStore();
  const toast = useToast();
  const currentPeriod = useClockValue(getPeriod);
  const { rangeId, period = currentPeriod } = route.params ?? {};
  const { data: ranges } = useNumberRanges();
  const [storedRange] = useState(() => ranges?.find((range) => range.id === rangeId));
  const [id] = useState(() => storedRange?.id ?? random.createId());
  const [isFinished, setIsFinished] = useState(false);
  const createRange = useCreateNumberRange();
  const updateRange = useUpdateNumberRange();
  const mutation = storedRange ? updateRange : createRange;

  const sellerForm = useSellerForm();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(numberRangeSchema),
    defaultValues: storedRange
      ? toFormValues(storedRange)
      : { period, prefix: '', start: '', end: '' },
  });
  const validRange = numberRangeSchema.safeParse(useWatch({ control })).data;

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function finishForm(messageKey) {
    toast.showSuccess(t(`einvoice.rangeForm.${messageKey}`));
    setIsFinished(true);
  }

  function saveRange(range) {
    const onSuccess = () => finishForm(storedRange ? 'corrected' : 'added');
    return sellerForm.submitSeller((seller) =>
      mutation.mutate({ id, ...range, seller }, { onSuccess }),
    );
  }

  const footer = (
    <>
      <ErrorBanner error={mutation.error} />
      <ButtonRow>
        {!storedRange && (
          <Button
            variant="secondary"
            title={t('einvoice.importFile')}
            onPress={() => navigation.replace('RangeImport')}
          />
        )}
        <Button
          title={t('common.save')}
          loading={mutation.isPending}
          onPress={handleSubmit(saveRange, sellerForm.showErrors)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      title={t(storedRange ? 'einvoice.rangeForm.editTitle' : 'einvoice.rangeForm.addTitle')}
      subtitle={store.name}
      footer={footer}
    >
      <SellerApprovalBanner />
      <RangeFields control={control} currentPeriod={currentPeriod} validRange={validRange} />
      <SellerSection form={sellerForm} />
      {storedRange ? (
        <DeleteRangeButton range={storedRange} onDeleted={() => finishForm('deleted')} />
      ) : (
        <SplitNewRangeButton
          range={validRange}
          sellerForm={sellerForm}
          onSaved={() => finishForm('added')}
        />
      )}
      <DiscardChangesDialog when={(formState.isDirty || sellerForm.isDirty) && !isFinished} />
    </Screen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { sellerDetailsSchema, storeDetailsSchema } from '@palmtill/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useUpdateStore } from '../../hooks/useStores';
import { useSuccessEffect } from '../../hooks/useSuccessEffect';
import { useTaxIdConfirmation } from '../../hooks/useTaxIdConfirmation';
import { useToast } from '../../hooks/useToast';
import { BusinessFields } from '../stores/BusinessFields';
import { StoreFields } from '../stores/StoreFields';

function getFormValues(store) {
  const fieldNames = Object.keys(storeDetailsSchema.shape);
  return Object.fromEntries(fieldNames.map((name) => [name, store[name] ?? '']));
}

export function StoreDetailsScreen({ navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const store = useActiveStore();
  const updateStore = useUpdateStore();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(store.isTaxIdLocked ? sellerDetailsSchema : storeDetailsSchema),
    defaultValues: getFormValues(store),
  });
  const taxType = useWatch({ control, name: 'taxType' });
  const { confirmTaxId, dialogProps } = useTaxIdConfirmation();

  const submitDetails = handleSubmit((details) => {
    const changedTaxId = details.taxId === store.taxId ? null : details.taxId;
    confirmTaxId(changedTaxId, () => updateStore.mutate(details));
  });

  useSuccessEffect(updateStore, () => {
    toast.showSuccess(t('settings.saved'));
    navigation.goBack();
  });

  const footer = (
    <>
      {!formState.isValid && formState.isSubmitted && (
        <Banner tone="error" message={t('settings.invalidFields')} />
      )}
      <ErrorBanner error={updateStore.error} />
      <Button title={t('common.save')} loading={updateStore.isPending} onPress={submitDetails} />
    </>
  );

  return (
    <Screen title={t('settings.storeDetails')} subtitle={store.name} footer={footer}>
      <Card gap="lg">
        <StoreFields control={control} isTaxIdLocked={store.isTaxIdLocked} />
        {taxType !== store.taxType && <Banner message={t('settings.taxTypeChange')} />}
      </Card>
      <Section title={t('settings.sellerSection')} detail={t('settings.sellerSectionDetail')}>
        <Card gap="lg">
          <BusinessFields control={control} taxType={taxType} />
          <FormTextField
            control={control}
            name="personInCharge"
            label={t('stores.personInCharge')}
          />
          <FormTextField
            control={control}
            name="telephone"
            label={t('stores.telephone')}
            keyboardType="phone-pad"
          />
        </Card>
      </Section>
      <Dialog {...dialogProps} message={t('stores.checksumMessage')} />
      <DiscardChangesDialog when={formState.isDirty && !updateStore.isSuccess} />
    </Screen>
  );
}

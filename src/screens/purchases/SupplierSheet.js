import { zodResolver } from '@hookform/resolvers/zod';
import { supplierSchema } from '@palmtill/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormTextField';
import { useServices } from '../../context/ServicesContext';
import { useSaveSupplier } from '../../hooks/useSuppliers';

const FIELD_NAMES = Object.keys(supplierSchema.shape);

/** Edits `supplier`, or adds one without it. Mount it to open it. */
export function SupplierSheet({ supplier, onSaved, onDelete, onClose }) {
  const { t } = useTranslation();
  const { random } = useServices();
  const saveSupplier = useSaveSupplier();
  const [id] = useState(() => supplier?.id ?? random.createId());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(supplierSchema),
    defaultValues: Object.fromEntries(FIELD_NAMES.map((name) => [name, supplier?.[name] ?? ''])),
  });
  const submitForm = handleSubmit((fields) =>
    saveSupplier.mutate({ id, ...fields }, { onSuccess: onSaved }),
  );

  const footer = (
    <>
      <ErrorBanner error={saveSupplier.error} />
      <ButtonRow>
        {Boolean(supplier) && (
          <Button variant="destructiveTint" title={t('common.delete')} onPress={onDelete} />
        )}
        <Button title={t('common.save')} loading={saveSupplier.isPending} onPress={submitForm} />
      </ButtonRow>
    </>
  );

  return (
    <BottomSheet
      visible
      title={t(supplier ? 'suppliers.edit' : 'suppliers.add')}
      footer={footer}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('suppliers.name')}
        autoFocus={!supplier}
      />
      <FormTextField control={control} name="contactName" label={t('suppliers.contactName')} />
      <FormTextField
        control={control}
        name="phone"
        label={t('suppliers.phone')}
        keyboardType="phone-pad"
      />
      <FormTextField control={control} name="note" label={t('suppliers.note')} />
    </BottomSheet>
  );
}

import { TAX_TYPES } from '@palmtill/domain';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/FormTextField';
import { FormSegmentedField } from './FormSegmentedField';

/** The store's name, tax ID and tax type. */
export function StoreFields({ control, isTaxIdLocked = false }) {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('stores.name')}
        hint={t('stores.nameHint')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="taxId"
        label={t('stores.taxId')}
        hint={t(isTaxIdLocked ? 'stores.taxIdLockedHint' : 'stores.taxIdHint')}
        keyboardType="number-pad"
        editable={!isTaxIdLocked}
      />
      <FormSegmentedField
        control={control}
        name="taxType"
        label={t('stores.taxType')}
        options={TAX_TYPES.map((value) => ({
          value,
          label: t(`stores.taxTypes.${value}.label`),
          hint: t(`stores.taxTypes.${value}.hint`),
        }))}
      />
    </>
  );
}

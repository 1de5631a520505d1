import { CUSTOMS_CLEARANCE_MARKS, ZERO_TAX_RATE_REASONS } from '@palmtill/domain';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '../../components/FormSelectField';
import { FormTextField } from '../../components/FormTextField';

/** The seller's fields that the government requires for `taxType`. */
export function BusinessFields({ control, taxType }) {
  const { t } = useTranslation();

  function renderSelectField(name, values) {
    const options = values.map((value) => ({ value, label: t(`stores.${name}.options.${value}`) }));
    return (
      <FormSelectField
        control={control}
        name={name}
        label={t(`stores.${name}.label`)}
        placeholder={t('stores.choose')}
        options={options}
      />
    );
  }

  return (
    <>
      <FormTextField
        control={control}
        name="registeredName"
        label={t('stores.registeredName')}
        hint={t('stores.registeredNameHint')}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('stores.address')}
        autoComplete="street-address"
      />
      {taxType === 'zero' && renderSelectField('customsClearanceMark', CUSTOMS_CLEARANCE_MARKS)}
      {taxType === 'zero' && renderSelectField('zeroTaxRateReason', ZERO_TAX_RATE_REASONS)}
    </>
  );
}

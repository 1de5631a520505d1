import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SwitchRow';

/** The switch of a product's boolean field. */
export function FormSwitchRow({ control, name }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  return (
    <SwitchRow
      title={t(`products.fields.${name}`)}
      subtitle={t(`products.hints.${name}`)}
      value={value}
      onChange={onChange}
    />
  );
}

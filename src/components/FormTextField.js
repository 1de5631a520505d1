import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from './TextField';

/** A `TextField` bound to react-hook-form. The field's error message is an error code. */
export function FormTextField({ control, name, ...fieldProps }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      error={
        error && t([`errors.${error.message}`, 'common.invalidValue'], { replace: error.details })
      }
      onChangeText={onChange}
      onBlur={onBlur}
      {...fieldProps}
    />
  );
}

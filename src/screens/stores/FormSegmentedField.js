import { useController } from 'react-hook-form';
import { SegmentedField } from '../../components/SegmentedField';

/** A `SegmentedField` bound to react-hook-form. It shows the selected option's `hint`. */
export function FormSegmentedField({ control, name, label, options }) {
  const { field } = useController({ control, name });
  const { hint } = options.find((option) => option.value === field.value);

  return (
    <SegmentedField
      label={label}
      hint={hint}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

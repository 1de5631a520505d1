import { useController } from 'react-hook-form';
import { Column } from '../../components/Column';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';

/** A labelled `SegmentedControl` bound to react-hook-form. It shows the selected option's `hint`. */
export function FormSegmentedField({ control, name, label, options }) {
  const { field } = useController({ control, name });
  const { hint } = options.find((option) => option.value === field.value);

  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      <Text variant="small" color="textSecondary">
        {hint}
      </Text>
    </Column>
  );
}

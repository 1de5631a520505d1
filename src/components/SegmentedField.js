import { Column } from './Column';
import { SegmentedControl } from './SegmentedControl';
import { Text } from './Text';

/** A `SegmentedControl` with a visible `label` above it and an optional `hint` below. */
export function SegmentedField({ label, hint, ...controlProps }) {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <SegmentedControl label={label} {...controlProps} />
      {Boolean(hint) && (
        <Text variant="small" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

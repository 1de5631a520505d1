import { StyleSheet } from 'react-native-unistyles';
import { sizes } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_LABEL_WIDTH = 200;

/** A `compact` chip has little padding, for a `ChipRow` that stretches it. */
export function Chip({ label, icon, selected, compact = false, ...touchableProps }) {
  const color = selected ? 'onSolid' : 'textOnFill';

  return (
    <Touchable
      aria-selected={selected}
      style={styles.chip(Boolean(selected), compact)}
      {...touchableProps}
    >
      {Boolean(icon) && <Icon name={icon} size={sizes.iconSmall} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: (selected, compact) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xs,
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: compact ? theme.spacing.xs : theme.spacing.lg,
    borderRadius: theme.radius.pill,
    backgroundColor: selected ? theme.colors.primary : theme.colors.fill,
  }),
  label: { flexShrink: 1, maxWidth: MAX_LABEL_WIDTH },
}));

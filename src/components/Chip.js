import { StyleSheet } from 'react-native-unistyles';
import { sizes } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_CHIP_WIDTH = 240;

export function Chip({ label, icon, selected, ...touchableProps }) {
  const color = selected ? 'onSolid' : 'textOnFill';

  return (
    <Touchable aria-selected={selected} style={styles.chip(Boolean(selected))} {...touchableProps}>
      {Boolean(icon) && <Icon name={icon} size={sizes.iconSmall} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: (selected) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xs,
    maxWidth: MAX_CHIP_WIDTH,
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: theme.spacing.lg,
    borderRadius: theme.radius.pill,
    backgroundColor: selected ? theme.colors.primary : theme.colors.fill,
  }),
  label: { flexShrink: 1 },
}));

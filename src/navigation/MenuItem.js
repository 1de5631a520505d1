import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { sizes } from '../styles/tokens';

export function MenuItem({ icon, label, selected = false, trailing, onPress }) {
  const color = selected ? 'info' : 'text';

  return (
    <Touchable
      aria-label={label}
      aria-selected={selected}
      onPress={onPress}
      style={styles.item(selected)}
    >
      <Icon name={selected ? icon : `${icon}-outline`} size={sizes.iconLarge} color={color} />
      <Text variant={selected ? 'bodyStrong' : 'body'} color={color} style={styles.label}>
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  item: (selected) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    minHeight: theme.sizes.input,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radius.card,
    backgroundColor: selected ? theme.tones.info.tint : theme.colors.transparent,
  }),
  label: { flex: 1 },
}));

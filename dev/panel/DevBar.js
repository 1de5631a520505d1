import { Pressable } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Icon } from '../../src/components/Icon';
import { Text } from '../../src/components/Text';
import { openDevPanel } from './DevPanel';

/** Opens the dev panel, and names the switches that are on. */
export function DevBar({ devContext }) {
  const switches = useStore(devContext.store, (state) => state.switches);
  const activeLabels = Object.values(switches)
    .filter(({ isOn }) => isOn)
    .map(({ label }) => label);
  const color = activeLabels.length > 0 ? 'warning' : 'textSecondary';

  return (
    <Pressable
      role="button"
      aria-label="Dev panel"
      style={styles.bar}
      onPress={() => openDevPanel(devContext)}
    >
      <Icon name="construct-outline" size={12} color={color} />
      <Text variant="caption" color={color} numberOfLines={1}>
        {['Dev panel', ...activeLabels].join(' · ')}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    height: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.xl,
    backgroundColor: theme.colors.surface,
  },
}));

import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export function Divider({ dashed = false }) {
  if (!dashed) {
    return <View style={styles.solid} />;
  }
  // iOS dashes a border only when all four sides are equal, so the other three are clipped.
  return (
    <View style={styles.clip}>
      <View style={styles.dashed} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  solid: {
    alignSelf: 'stretch',
    height: theme.sizes.border,
    backgroundColor: theme.colors.divider,
  },
  clip: { alignSelf: 'stretch', height: theme.sizes.border, overflow: 'hidden' },
  dashed: {
    height: theme.spacing.xs,
    borderWidth: theme.sizes.border,
    borderStyle: 'dashed',
    borderColor: theme.colors.inputBorder,
  },
}));

import { StyleSheet } from 'react-native-unistyles';
import { Card } from './Card';
import { Text } from './Text';

// Longer figures overflow half of a 320-point screen at the large size.
const MAX_LARGE_FIGURE_LENGTH = 9;

/** One labelled figure. Cards in a `Row` share its width equally. */
export function StatCard({ label, value, color }) {
  return (
    <Card accessible gap="none" style={styles.card}>
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
      <Text
        variant={value.length > MAX_LARGE_FIGURE_LENGTH ? 'figure' : 'figureLarge'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flex: 1, paddingVertical: theme.spacing.md, paddingRight: theme.spacing.xs },
}));

import { StyleSheet } from 'react-native-unistyles';
import { Card } from './Card';
import { Text } from './Text';

/** One labelled figure. Cards in a `Row` share its width equally. */
export function StatCard({ label, value, color }) {
  return (
    <Card accessible gap="none" style={styles.card}>
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
      <Text variant="figureLarge" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flex: 1, paddingVertical: theme.spacing.md, paddingRight: theme.spacing.xs },
}));

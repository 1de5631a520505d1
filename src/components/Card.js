import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { shadows } from '../styles/tokens';

export function Card({ padded = true, gap = padded ? 'md' : 'none', style, ...viewProps }) {
  return <View style={[styles.card(padded, gap), style]} {...viewProps} />;
}

const styles = StyleSheet.create((theme) => ({
  card: (padded, gap) => ({
    gap: theme.spacing[gap],
    padding: padded ? theme.spacing.lg : 0,
    overflow: 'hidden',
    borderWidth: theme.sizes.border,
    borderColor: theme.colors.divider,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
    boxShadow: shadows.card,
  }),
}));

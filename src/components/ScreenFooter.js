import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

export function ScreenFooter({ children, onLayout }) {
  const insets = useSafeAreaInsets();

  // Without content, it only keeps the body clear of the home indicator.
  const style = children ? styles.footer(insets.bottom) : styles.spacer(insets.bottom);

  return (
    <View onLayout={onLayout} style={style}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  footer: (bottomInset) => ({
    gap: theme.spacing.sm,
    paddingTop: theme.spacing.md,
    paddingHorizontal: theme.spacing.xl,
    paddingBottom: theme.spacing.md + bottomInset,
    borderTopWidth: theme.sizes.border,
    borderTopColor: theme.colors.divider,
    backgroundColor: theme.colors.surface,
  }),
  spacer: (bottomInset) => ({ height: bottomInset }),
}));

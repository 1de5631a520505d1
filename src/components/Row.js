import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export function Row({
  gap = 'md',
  justify = 'flex-start',
  align = 'center',
  wrap = false,
  flex = false,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[styles.row(gap, justify, align), wrap && styles.wrap, flex && styles.flex, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (gap, justify, align) => ({
    flexDirection: 'row',
    gap: theme.spacing[gap],
    justifyContent: justify,
    alignItems: align,
  }),
  wrap: { flexWrap: 'wrap' },
  flex: { flex: 1 },
}));

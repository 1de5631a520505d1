import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** One row of a virtualized list. Consecutive segments look like a single `ListCard`. */
export function CardSegment({ isFirst, isLast, children }) {
  return <View style={styles.segment(isFirst, isLast)}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  segment: (isFirst, isLast) => ({
    overflow: 'hidden',
    borderWidth: theme.sizes.border,
    borderTopWidth: isFirst ? theme.sizes.border : 0,
    borderColor: theme.colors.divider,
    borderTopLeftRadius: isFirst ? theme.radius.card : 0,
    borderTopRightRadius: isFirst ? theme.radius.card : 0,
    borderBottomLeftRadius: isLast ? theme.radius.card : 0,
    borderBottomRightRadius: isLast ? theme.radius.card : 0,
    backgroundColor: theme.colors.surface,
  }),
}));

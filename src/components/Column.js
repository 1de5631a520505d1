import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export function Column({ gap = 'md', align = 'stretch', flex = false, style, ...viewProps }) {
  return <View style={[styles.column(gap, align), flex && styles.flex, style]} {...viewProps} />;
}

const styles = StyleSheet.create((theme) => ({
  column: (gap, align) => ({ gap: theme.spacing[gap], alignItems: align }),
  flex: { flex: 1 },
}));

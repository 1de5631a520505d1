import { Children } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Row } from './Row';

/** `mode` is 'scroll' (extends into the screen gutter), 'fill' (chips stretch) or 'wrap'. */
export function ChipRow({ mode = 'scroll', children }) {
  if (mode === 'scroll') {
    return (
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
      >
        <Row gap="sm" style={styles.scrollContent}>
          {children}
        </Row>
      </ScrollView>
    );
  }

  return (
    <Row gap="sm" wrap>
      {Children.toArray(children).map((chip) => (
        <View key={chip.key} style={styles.cell(mode)}>
          {chip}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -theme.spacing.xl },
  scrollContent: { paddingHorizontal: theme.spacing.xl },
  cell: (mode) => ({ flexGrow: mode === 'fill' ? 1 : 0 }),
}));

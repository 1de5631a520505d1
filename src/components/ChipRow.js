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

  const chips = Children.toArray(children);
  return (
    <Row gap="sm" wrap>
      {chips.map((chip) => (
        <View key={chip.key} style={mode === 'fill' && styles.fillCell(chips.length)}>
          {chip}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -theme.spacing.xl },
  scrollContent: { paddingHorizontal: theme.spacing.xl },
  // Chips with short labels come out equally wide. The rest of the width is for the gaps.
  fillCell: (chipCount) => ({ flexGrow: 1, minWidth: `${Math.floor(84 / chipCount)}%` }),
}));

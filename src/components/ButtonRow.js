import { Children } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** Buttons side by side. A button whose title does not fit moves to the next line whole. */
export function ButtonRow({ children }) {
  const buttons = Children.toArray(children);

  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <View key={button.key} style={[styles.cell, buttons.length === 2 && styles.pairCell]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
  // A pair is equally wide, except on a narrow screen, where that would make it wrap.
  pairCell: { minWidth: runtime.screen.width < theme.sizes.regularScreenWidth ? '35%' : '47%' },
}));

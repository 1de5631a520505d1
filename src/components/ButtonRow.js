import { Children } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** Buttons side by side. A button whose title does not fit moves to the next line whole. */
export function ButtonRow({ children }) {
  const buttons = Children.toArray(children);

  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <View key={button.key} style={styles.cell(buttons.length)}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  // The minimum width makes a pair equally wide, unless one title needs more.
  cell: (buttonCount) => ({
    flexGrow: 1,
    minWidth: buttonCount === 2 ? '38%' : 0,
    maxWidth: '100%',
  }),
}));

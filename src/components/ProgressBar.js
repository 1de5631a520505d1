import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const BAR_HEIGHT = 6;

/** `value` is a fraction from 0 to 1. */
export function ProgressBar({ value, label }) {
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={styles.bar(percent)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.fill,
  },
  bar: (percent) => ({
    width: `${percent}%`,
    height: BAR_HEIGHT,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.accent,
  }),
}));

import { Pressable } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** A `Pressable` that dims while pressed. */
export function Touchable({ role = 'button', style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed].flat()}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
